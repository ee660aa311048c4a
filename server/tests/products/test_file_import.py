import pytest

from tests.support.imports import run_command, write_file
from tests.support.products import search_products

HEADER = "Name,Brand,Per,Protein (g),Phe (mg),Formula,Aspartame,Source,Date"
ROW = "Test loaf,Sample Co,100 g,0.5,15,no,no,Package label,2025-03-14"

pytestmark = pytest.mark.usefixtures("command_environment")


@pytest.fixture
def import_text(tmp_path):
    return lambda text, *options: run_command(
        "products", "import", write_file(tmp_path / "products.csv", text), *options
    )


@pytest.mark.parametrize(
    "text",
    [
        f"{HEADER}\n{ROW}",
        f"\ufeffOur products,,\r\n\r\n{HEADER}\r\n,,,\r\n{ROW}\r\n{ROW}\r\n",
        f"{HEADER}\n".replace(",", ";")
        + "Test loaf;Sample Co;100g;0,5;15;FALSE;N;Package label;14.03.2025",
        "DATE\tSOURCE\tformula\taspartame\tPhenylalanine (g)\tprotein\tper\tbrand\tname\n"
        "14 Mar 2025\tPackage label\tNo\tNo\t0.015\t0.5 g\tper 100 g\tSample Co\t Test  loaf ",
        f"{HEADER}\n{ROW}".replace("2025-03-14", "3/14/25 0:00"),
    ],
    ids=["plain", "title and repeats", "semicolons", "reordered with units", "US date"],
)
def test_file_as_a_spreadsheet_saves_it_gives_the_same_product(import_text, user, text):
    import_text(text)
    [product] = search_products(user, "loaf")
    values = product["label"]["values"]
    assert (product["name"], product["sourceDate"]) == ("Test loaf", "2025-03-14")
    assert (product["label"]["basisGrams"], values["protein"], values["phe"]) == (100, 0.5, 15)


@pytest.mark.parametrize(
    ("old", "new", "message"),
    [
        ("Package label", "", "source is missing"),
        ("2025-03-14", "3/4/25", "date '3/4/25' is ambiguous"),
        ("2025-03-14", "2925-03-14", "date '2925-03-14' is in the future"),
        ("100 g", "100", "per '100' is not an amount"),
        (",15,", ',"1,200",', "phe '1,200' is ambiguous"),
        (",15,", ",-1,", "phe '-1' is not a number"),
        (",15,", ",600,", "The sum of the entered amino acids must not exceed protein"),
        (",0.5,", ",101,", "A value exceeds what that amount of any food can hold"),
        (",0.5,", ",0,5,", "10 values for 9 columns"),
        (",no,no,", ",maybe,no,", "formula 'maybe' is invalid"),
        (",15,", ",16,", "the product of line 2 is listed again with other values"),
    ],
)
def test_bad_row_names_its_line_and_changes_nothing(import_text, user, old, new, message):
    result = import_text(f"{HEADER}\n{ROW}\n{ROW.replace(old, new)}")
    assert f"line 3: {message}" in result.stderr
    assert search_products(user, "loaf") == []


def test_amino_acid_without_a_unit_is_refused(import_text):
    result = import_text(f"{HEADER.replace(' (mg)', '')}\n{ROW}")
    assert "line 2: phe '15' needs a unit" in result.stderr


@pytest.mark.parametrize("heading", ["Phe (mg/100 g)", "Phenylalanin (mg)", "Energy (kJ)"])
def test_unrecognized_nutrient_heading_is_refused(import_text, heading):
    result = import_text(f"{HEADER.replace('Phe (mg)', heading)}\n{ROW}")
    assert f"line 1: the heading '{heading}' is not recognized" in result.stderr


def test_kilojoules_are_converted(import_text, user):
    import_text(f"{HEADER},kcal,Energy (kJ)\n{ROW},418.4 kJ,418.4")
    assert search_products(user, "loaf")[0]["label"]["values"]["kcal"] == 100


def test_bound_is_stored_as_half_and_marked(import_text, user):
    import_text(f"{HEADER}\n{ROW.replace('0.5,15', 'trace,<10')}")
    label = search_products(user, "loaf")[0]["label"]
    assert (label["values"]["protein"], label["values"]["phe"]) == (0.25, 5)
    assert label["boundedNutrients"] == ["protein", "phe"]


def test_ingredients_override_a_denial_of_aspartame(import_text, user):
    import_text(f"{HEADER},Ingredients\n{ROW},starch; aspartame")
    assert search_products(user, "loaf")[0]["containsAspartame"] is True


def test_repeated_import_updates_the_product(import_text, user):
    import_text(f"{HEADER}\n{ROW}")
    import_text(f"{HEADER}\n{ROW.replace(',15,', ',20,')}")
    assert [item["label"]["values"]["phe"] for item in search_products(user, "loaf")] == [20]


def test_decomposed_accent_names_the_same_product(import_text, user):
    for name in ("Caf\u00e9", "Cafe\u0301"):
        import_text(f"{HEADER}\n{ROW.replace('Test', name)}")
    assert len(search_products(user, "loaf")) == 1


def test_replace_removes_the_products_of_earlier_files(import_text, user):
    import_text(f"{HEADER}\n{ROW}")
    import_text(f"{HEADER}\n{ROW.replace('loaf', 'roll')}", "--replace")
    assert [product["name"] for product in search_products(user, "test")] == ["Test roll"]


def test_unambiguous_date_sets_the_order_for_its_column(import_text, user):
    rows = [
        ROW.replace("2025-03-14", "05/11/2024"),
        ROW.replace("loaf", "roll").replace("2025-03-14", "14/03/2025"),
    ]
    import_text("\n".join([HEADER, *rows]))
    assert search_products(user, "loaf")[0]["sourceDate"] == "2024-11-05"


@pytest.mark.parametrize(
    "barcode", ["5012345678900", "5 012345 678900", '"5,012,345,678,900"', "5012345678900.0"]
)
def test_barcode_is_read_in_any_number_format(import_text, user, barcode):
    import_text(f"{HEADER},Barcode\n{ROW},{barcode}")
    assert len(search_products(user, "5012345678900")) == 1
