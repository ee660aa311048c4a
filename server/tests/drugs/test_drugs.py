import json
from pathlib import Path

import pytest

from aminote.drugs.loading import load_starter_drugs
from aminote.limits import MAX_NAME_LENGTH
from tests.support.imports import run_command, write_file

HEADER = "SETID|SPL_VERSION|RXCUI|RXSTRING|RXTTY"
BRAND_LABEL = "00000000-0000-4000-8000-000000000001"
REVISED_LABEL = "00000000-0000-4000-8000-000000000002"
REPACKAGED_LABEL = "00000000-0000-4000-8000-000000000003"
ROWS = [
    f"{BRAND_LABEL}|3|10|EXAMPLON 100 MG Oral Tablet|PSN",
    f"{BRAND_LABEL}|3|10|Examplon 100 MG Tablet|SY",
    f"{BRAND_LABEL}|3|10|testamine 100 MG Oral Tablet [Examplon]|SBD",
    f"{REVISED_LABEL}|12|11|testamine 50 MG Oral Tablet|SCD",
    f"{REPACKAGED_LABEL}|2|11|testamine 50 MG Oral Tablet|SCD",
]


@pytest.fixture
def import_rows(command_environment, tmp_path):
    def import_rows(rows, header=HEADER):
        path = write_file(tmp_path / "mappings.txt", "\n".join([header, *rows]))
        return run_command("drugs", "import", path)

    return import_rows


def search_drugs(user, query):
    return user.get("/drugs", params={"query": query}).raise_for_status().json()


def search_names(user, query):
    return [drug["name"] for drug in search_drugs(user, query)]


def test_brand_has_its_prescribing_name_ingredient_and_label(import_rows, user):
    import_rows(ROWS)
    assert search_drugs(user, "examplon") == [
        {
            "name": "EXAMPLON 100 MG Oral Tablet",
            "genericName": "testamine 100 MG Oral Tablet",
            "labelSetId": BRAND_LABEL,
        }
    ]


def test_generic_name_finds_the_brand(import_rows, user):
    import_rows(ROWS)
    assert search_names(user, "testamine 100mg") == ["EXAMPLON 100 MG Oral Tablet"]


def test_product_with_several_labels_is_listed_once_with_the_most_revised(import_rows, user):
    import_rows(ROWS)
    assert [drug["labelSetId"] for drug in search_drugs(user, "testamine 50")] == [REVISED_LABEL]


def test_long_name_is_shortened_to_fit_a_medication(import_rows, user):
    import_rows([f"{BRAND_LABEL}|1|12|{'testamine 5 MG / ' * 100}Pack|GPCK"])
    assert len(search_names(user, "testamine")[0]) <= MAX_NAME_LENGTH


def test_second_import_replaces_the_first(import_rows, user):
    import_rows(ROWS)
    import_rows(ROWS[3:])
    assert search_names(user, "testamine") == ["testamine 50 MG Oral Tablet"]


def test_import_keeps_the_starter_list(import_rows, session, user):
    load_starter_drugs(session)
    session.commit()
    import_rows(ROWS)
    assert search_names(user, "sepiapterin") == ["Sepiapterin", "Sephience"]


def test_starter_list_keeps_an_import(import_rows, session, user):
    import_rows(ROWS)
    load_starter_drugs(session)
    session.commit()
    assert len(search_names(user, "testamine")) == 2


@pytest.mark.parametrize(
    ("header", "rows", "expected_message"),
    [
        (HEADER, [ROWS[0], "not-a-uuid|1|10|Name|PSN"], "line 3: expected the values"),
        ("SETID,NAME", ROWS, "line 1: expected the header"),
        (HEADER, [], "has no rows"),
    ],
)
def test_invalid_file_is_refused_with_its_cause(import_rows, header, rows, expected_message):
    result = import_rows(rows, header)
    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_failed_import_changes_nothing(import_rows, user):
    import_rows(ROWS)
    import_rows([ROWS[0], "truncated"])
    assert len(search_names(user, "testamine")) == 2


def test_app_has_the_current_ingredient_table():
    app_table_path = Path(__file__).parents[3] / "assets" / "drugIngredients.json"
    printed_table = json.loads(run_command("drugs", "ingredients").stdout)
    assert json.loads(app_table_path.read_text()) == printed_table
