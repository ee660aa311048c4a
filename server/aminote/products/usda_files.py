"""Streams the three CSV files of USDA's Branded Foods download as rows for the staging tables."""

import gzip
import io
import zlib
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from functools import lru_cache
from operator import itemgetter
from pathlib import Path

from aminote.importing.cells import parse_date, parse_decimal
from aminote.importing.csv_table import CsvTable, normalize_heading
from aminote.importing.errors import ImportFileError
from aminote.importing.import_file import DEFAULT_ENCODING, ProgressCallback, ProgressFile
from aminote.limits import MAX_NAME_LENGTH, MAX_PORTION_GRAMS, MIN_PORTION_GRAMS
from aminote.products.barcodes import parse_barcode_cell
from aminote.products.ingredients import scan_ingredients
from aminote.word_search.words import split_words

MAX_ID_LENGTH = 9
READ_BUFFER_BYTES = 256 * 1024
FOOD_COLUMNS = ("fdc_id", "description", "publication_date")
NUTRIENT_COLUMNS = ("fdc_id", "nutrient_id", "amount")
BRANDED_COLUMNS = (
    *("fdc_id", "brand_owner", "brand_name", "gtin_upc", "ingredients", "serving_size"),
    *("serving_size_unit", "household_serving_fulltext", "discontinued_date"),
    "preparation_state_code",
)
NUTRIENTS_BY_ID = {
    **{"1003": "protein", "1008": "kcal", "1210": "trp", "1211": "thr", "1212": "ile"},
    **{"1213": "leu", "1214": "lys", "1215": "met", "1217": "phe", "1218": "tyr", "1219": "val"},
}
# Any other unit, such as "MG" or "IU", is an entry error, and leaves the serving unknown.
BASIS_UNITS = {"g": "g", "grm": "g", "gm": "g", "ml": "mL", "mlt": "mL"}

Row = tuple[object, ...]


def find_file(directory: Path, name: str) -> Path:
    for path in (directory / name, directory / f"{name}.gz"):
        if path.is_file():
            return path
    raise ImportFileError(f"{name} is missing")


@contextmanager
def open_table(
    path: Path, columns: Sequence[str], on_progress: ProgressCallback | None
) -> Iterator[CsvTable]:
    """Unlike `open_text`, has no size limit and no cost for each line: the files hold gigabytes."""
    fields_by_heading = {normalize_heading(column): column for column in columns}
    with io.BufferedReader(ProgressFile(path, on_progress), READ_BUFFER_BYTES) as file:
        stream = gzip.GzipFile(fileobj=file) if path.suffix == ".gz" else file
        try:
            text = io.TextIOWrapper(stream, DEFAULT_ENCODING, newline="")
            table = CsvTable(text, fields_by_heading, columns)
            with table.locate_errors():
                yield table
        except UnicodeError as error:
            raise ImportFileError(f"{path.name}: the text is not valid UTF-8") from error
        except (ImportFileError, gzip.BadGzipFile, EOFError, zlib.error) as error:
            raise ImportFileError(f"{path.name}: {error}") from error


def check_blank_row(cells: list[str], column_count: int) -> None:
    if any(cell.strip() for cell in cells):
        raise ValueError(f"{len(cells)} values for {column_count} columns")


def select_cells(table: CsvTable, columns: Sequence[str]) -> Iterator[tuple[str, ...]]:
    """`columns` starts with `fdc_id`."""
    get_cells = itemgetter(*map(table.fields.index, columns))
    column_count = len(table.fields)
    for cells in table.reader:
        if len(cells) != column_count:
            check_blank_row(cells, column_count)
        elif any(cells):
            yield get_cells(cells)


def parse_id(text: str) -> int:
    if not text.strip().isdecimal() or len(text) > MAX_ID_LENGTH:
        raise ValueError(
            f"fdc_id {text!r:.80} is not a whole number of up to {MAX_ID_LENGTH} digits"
        )
    return int(text)


def parse_amount(text: str, field: str, delimiter: str) -> float:
    """USDA has a few negative amounts, which the import counts as implausible."""
    if delimiter == ",":
        try:
            return float(text)
        except ValueError:
            pass
    return parse_decimal(text, field, delimiter)


@lru_cache(maxsize=4096)
def parse_serving(
    size: str, unit: str, text: str, delimiter: str
) -> tuple[str, float | None, str, bool]:
    """Return the unit, the size if it is usable, the label, and whether that says "prepared"."""
    basis_unit = BASIS_UNITS.get(unit.strip().lower())
    amount = parse_amount(size, "serving_size", delimiter) if size and basis_unit else 0
    usable_size = round(amount, 2) if MIN_PORTION_GRAMS <= amount <= MAX_PORTION_GRAMS else None
    return basis_unit or "g", usable_size, clean_text(text), "prepared" in text.lower().split()


def clean_text(text: str) -> str:
    return " ".join(text.replace("\0", "").split())[:MAX_NAME_LENGTH].rstrip()


@lru_cache(maxsize=32_768)
def parse_brand(name: str, owner: str) -> tuple[str | None, str]:
    """Return the brand to show and the words to search."""
    return clean_text(name) or clean_text(owner) or None, " ".join(split_words(f"{name} {owner}"))


def read_foods(table: CsvTable) -> Iterator[Row]:
    for fdc_id, description, publication_date in select_cells(table, FOOD_COLUMNS):
        name = clean_text(description)
        published_on = parse_date(publication_date, "publication_date")
        yield parse_id(fdc_id), name, " ".join(split_words(name)), published_on


def read_nutrients(table: CsvTable) -> Iterator[Row]:
    # Most rows are skipped, so this loop does without `select_cells`.
    id_index, nutrient_index, amount_index = map(table.fields.index, NUTRIENT_COLUMNS)
    column_count = len(table.fields)
    for cells in table.reader:
        if len(cells) != column_count:
            check_blank_row(cells, column_count)
        elif (nutrient := NUTRIENTS_BY_ID.get(cells[nutrient_index].rstrip())) and (
            amount := cells[amount_index]
        ):
            yield (
                parse_id(cells[id_index]),
                nutrient,
                parse_amount(amount, "amount", table.delimiter),
            )


def read_branded_foods(table: CsvTable) -> Iterator[Row]:
    for cells in select_cells(table, BRANDED_COLUMNS):
        fdc_id, owner, brand, gtin, ingredients, size, unit, household, end_date, state = cells
        *serving, is_prepared_serving = parse_serving(size, unit, household, table.delimiter)
        yield (
            parse_id(fdc_id),
            parse_barcode_cell(gtin) or f"fdc{parse_id(fdc_id)}",
            *parse_brand(brand, owner),
            *serving,
            *scan_ingredients(ingredients),
            is_prepared_serving or state.strip().upper() == "PREPARED",
            bool(end_date.strip()),
        )
