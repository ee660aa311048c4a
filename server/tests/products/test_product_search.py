import pytest

from aminote.products.search import MAX_RESULT_COUNT
from tests.support.imports import run_command, write_file
from tests.support.products import search_products, write_usda_directory

pytestmark = pytest.mark.usefixtures("command_environment")


@pytest.fixture
def import_names(tmp_path):
    def run_usda_import(*names):
        products = ({"description": name} for name in names)
        run_command("products", "import-usda", write_usda_directory(tmp_path, *products))

    return run_usda_import


def find_names(user, query):
    return [product["name"] for product in search_products(user, query)]


@pytest.mark.parametrize(
    "query",
    ["apple juice", "JUICE apples", "apple j", "sample app", "0100000 00000", "00010000000000"],
)
def test_product_is_found_by_words_or_barcode(import_names, user, query):
    import_names("Apple juice", "Pear bar")
    assert find_names(user, query) == ["Apple juice"]


@pytest.mark.parametrize("query", ["apple bar", "aple", "a", "&|!:*", "99999999"])
def test_query_that_no_product_has_finds_nothing(import_names, user, query):
    import_names("Apple juice", "Pear bar")
    result = user.get("/products", params={"query": query}).json()
    assert result == {"products": [], "isCatalogEmpty": False}


def test_empty_catalog_says_so(user):
    assert user.get("/products?query=apple").json()["isCatalogEmpty"] is True


def test_whole_words_and_short_names_come_first(import_names, user):
    import_names("Applesauce", "Apple pie filling", "Dried apple")
    assert find_names(user, "apple") == ["Dried apple", "Apple pie filling", "Applesauce"]


def test_operators_product_leads_a_common_word(import_names, user, tmp_path):
    import_names(*(f"Pasta {index}" for index in range(50)))
    text = "name,per,protein,formula,source,date\nLow protein pasta,100 g,0.4,no,Label,2025-01-01"
    run_command("products", "import", write_file(tmp_path / "own.csv", text))

    names = find_names(user, "pasta")

    assert (names[0], len(names)) == ("Low protein pasta", MAX_RESULT_COUNT)
