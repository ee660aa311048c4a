import pytest

from aminote.diagnoses.code_loading import load_bundled_codes
from tests.support.imports import run_command, write_file

CODES_FILE = "E700    Classical phenylketonuria\r\nE701    Other hyperphenylalaninemias\r\n"
ORDER_FILE = f"00001 E70     0 {'Short label':60} Disorders of aromatic amino-acid metabolism\r\n"


@pytest.fixture
def import_codes(command_environment, tmp_path):
    return lambda content: run_command(
        "diagnoses", "import-codes", write_file(tmp_path / "codes.txt", content)
    )


def search_labels(user, query):
    matches = user.get("/diagnoses", params={"query": query}).raise_for_status().json()
    return {match["code"]: match["label"] for match in matches}


def test_imported_code_is_found_by_its_common_name(import_codes, user):
    import_codes(CODES_FILE)
    assert next(iter(search_labels(user, "PKU").items())) == ("E70.0", "Classical phenylketonuria")


def test_order_file_gives_codes_and_long_labels(import_codes, user):
    import_codes(ORDER_FILE)
    assert search_labels(user, "E70") == {"E70": "Disorders of aromatic amino-acid metabolism"}


def test_import_drops_codes_that_the_file_lacks(import_codes, user):
    import_codes(CODES_FILE)
    import_codes("E700    Renamed")
    assert search_labels(user, "E70") == {"E70.0": "Renamed"}


def test_bundled_list_never_overwrites_an_import(import_codes, session, user):
    import_codes("E700    Renamed")
    load_bundled_codes(session)
    session.commit()
    assert search_labels(user, "E70") == {"E70.0": "Renamed"}


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (CODES_FILE + "E702", "line 3: expected a code"),
        ("CODE    LABEL\n" + CODES_FILE, "line 1: expected a code"),
        (CODES_FILE + "E700    Again", "line 3: code E700 is already on line 1"),
        ("\n", "has no codes"),
    ],
)
def test_invalid_file_is_refused_with_its_cause(import_codes, content, expected_message):
    result = import_codes(content)
    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_failed_import_changes_nothing(import_codes, user):
    import_codes(CODES_FILE)
    import_codes("E700    Renamed\ntruncated")
    assert search_labels(user, "E70.0") == {"E70.0": "Classical phenylketonuria"}
