"""Parses an operator's own CSV of formulas and low-protein foods."""

import re
from collections.abc import Iterator, Mapping
from typing import TextIO

from pydantic import ValidationError

from aminote import limits
from aminote.clock import get_current_time
from aminote.health_records.enums import AminoAcid
from aminote.health_records.schemas.custom_food import MILLIGRAMS_PER_GRAM
from aminote.importing.cells import infer_day_first, parse_date, parse_decimal, parse_flag
from aminote.importing.csv_table import CsvTable, normalize_heading
from aminote.importing.errors import ImportFileError, describe_validation_error
from aminote.products.barcodes import parse_barcode_cell
from aminote.products.ingredients import scan_ingredients
from aminote.products.models import ProductOrigin
from aminote.products.product_rows import create_product_row
from aminote.products.schemas import ProductLabelInput

REQUIRED_FIELDS = ("name", "per", "protein", "formula", "source", "date")
HEADINGS_BY_FIELD = {
    "name": "name product productname",
    "brand": "brand manufacturer",
    "barcode": "barcode gtin upc ean",
    "per": "per valuesper basis",
    "protein": "protein proteing proteinequivalent proteinequivalentg",
    "kcal": "kcal calories energykcal calorieskcal",
    "serving": "serving",
    "serving_size": "servingsize",
    "formula": "formula medicalformula",
    "aspartame": "aspartame",
    "ingredients": "ingredients",
    "source": "source",
    "date": "date",
}
AMINO_ACID_NAMES = {
    **{"ile": "isoleucine", "leu": "leucine", "lys": "lysine", "met": "methionine"},
    **{"phe": "phenylalanine", "thr": "threonine", "trp": "tryptophan", "tyr": "tyrosine"},
    "val": "valine",
}
# An amino acid's heading names its unit, because labels use both.
UNITS_BY_HEADING = {
    name + unit: (code, unit)
    for code, full_name in AMINO_ACID_NAMES.items()
    for name in (code, full_name)
    for unit in ("mg", "g", "")
}
FIELDS_BY_HEADING = {
    heading: field for field, headings in HEADINGS_BY_FIELD.items() for heading in headings.split()
} | {heading: code for heading, (code, _unit) in UNITS_BY_HEADING.items()}
# The first word of a heading that is meant as a nutrient's column, by that nutrient.
NUTRIENT_WORD_PATTERNS = {"kcal": re.compile(r"(energ|calori|kcal|kj).*")} | {
    code: re.compile(rf"{code}|{name[:5]}.*") for code, name in AMINO_ACID_NAMES.items()
}
QUANTITY_PATTERN = re.compile(r"(?:per\s+)?(<)?\s*(.*?)\s*(mg|g|ml|kcal|kj)?", re.I | re.S)
KILOJOULES_PER_KILOCALORIE = 4.184
# By the unit typed and the unit stored.
UNIT_FACTORS = {
    ("g", "mg"): MILLIGRAMS_PER_GRAM,
    ("mg", "g"): 1 / MILLIGRAMS_PER_GRAM,
    ("kj", "kcal"): 1 / KILOJOULES_PER_KILOCALORIE,
}
STORED_UNITS = {"protein": "g", "kcal": "kcal"} | dict.fromkeys(AminoAcid, "mg")
BLANK_CELLS = {"", "-", "\N{EN DASH}", "n/a", "na", "#n/a", "null"}


def split_quantity(text: str) -> tuple[bool, str, str]:
    """Return whether `text` is an upper bound such as "<0.5 g", its number and its unit."""
    match = QUANTITY_PATTERN.fullmatch(text)
    return (bool(match[1]), match[2], (match[3] or "").lower()) if match else (False, text, "")


def check_nutrient_headings(table: CsvTable) -> None:
    """Refuse an unrecognized heading of a nutrient, whose values would be lost without notice."""
    for heading, field in zip(table.headings, table.fields, strict=True):
        first_word = re.split(r"[\W_]", heading.strip().lower())[0]
        for nutrient, pattern in NUTRIENT_WORD_PATTERNS.items():
            if field is None and nutrient not in table.fields and pattern.fullmatch(first_word):
                expected = "kcal" if nutrient == "kcal" else f"{nutrient} (mg)"
                raise ImportFileError(
                    f"the heading {heading!r:.80} is not recognized; write {expected!r}, "
                    "with values for the amount in the per column",
                    table.line_number,
                )


class ProductParser:
    def __init__(self, table: CsvTable, is_day_first: bool | None) -> None:
        self._is_day_first = is_day_first
        self._delimiter = table.delimiter
        self._column_units = {"protein": "g", "kcal": "kcal"} | dict(
            UNITS_BY_HEADING[heading]
            for heading in map(normalize_heading, table.headings)
            if heading in UNITS_BY_HEADING
        )

    def parse_row(self, cells: Mapping[str, str]) -> dict[str, object]:
        for field in REQUIRED_FIELDS:
            if field not in cells:
                raise ValueError(f"{field} is missing")
        barcode = parse_barcode_cell(cells.get("barcode", ""))
        if "barcode" in cells and barcode is None:
            raise ValueError(f"barcode {cells['barcode']!r:.80} is not 5 to 14 digits")
        source_date = parse_date(cells["date"], "date", self._is_day_first)
        if (source_date - get_current_time().date()).days > 1:
            raise ValueError(f"date {cells['date']!r} is in the future")
        if len(cells["source"]) > limits.MAX_NAME_LENGTH or not cells["source"].isprintable():
            raise ValueError(f"source is not up to {limits.MAX_NAME_LENGTH} printable characters")

        has_aspartame, added_amino_acids = scan_ingredients(cells.get("ingredients", ""))
        if "aspartame" in cells:
            has_aspartame = parse_flag(cells["aspartame"], "aspartame") or bool(has_aspartame)
        product = self._parse_product(cells, has_aspartame)
        row = create_product_row(product, ProductOrigin.OPERATOR, cells["source"], source_date)
        return row | {"key": barcode or row["key"], "added_amino_acids": added_amino_acids}

    def _parse_product(
        self, cells: Mapping[str, str], has_aspartame: bool | None
    ) -> ProductLabelInput:
        basis_size, basis_unit = self._parse_size(cells["per"], "per")
        amounts = {
            field: self._parse_amount(cells[field], field)
            for field in STORED_UNITS
            if field in cells
        }
        serving = None
        if "serving_size" in cells:
            size, unit = self._parse_size(cells["serving_size"], "serving size", basis_unit)
            if unit != basis_unit:
                raise ValueError(f"serving size is in {unit}, but per is in {basis_unit}")
            serving = {"label": cells.get("serving", ""), "grams": size}
        elif basis_size != 100:
            serving = {"label": cells.get("serving", ""), "grams": basis_size}
        label = {
            "basis_grams": basis_size,
            "basis_unit": basis_unit,
            "values": dict.fromkeys(STORED_UNITS) | {key: pair[0] for key, pair in amounts.items()},
            "bounded_nutrients": [
                key for key, pair in amounts.items() if pair[1] and key != "kcal"
            ],
            "zero_protein": None,
        }
        return ProductLabelInput(
            name=cells["name"],
            brand=cells.get("brand"),
            label=label,
            serving=serving,
            is_formula=parse_flag(cells["formula"], "formula"),
            contains_aspartame=has_aspartame,
        )

    def _parse_size(self, text: str, field: str, default_unit: str = "") -> tuple[float, str]:
        is_bound, number, unit = split_quantity(text)
        basis_unit = {"g": "g", "ml": "mL", "": default_unit}.get(unit)
        if is_bound or not basis_unit:
            raise ValueError(f"{field} {text!r:.80} is not an amount such as 100 g or 250 mL")
        size = parse_decimal(number, field, self._delimiter)
        if not limits.MIN_PORTION_GRAMS <= size <= limits.MAX_PORTION_GRAMS:
            bounds = f"{limits.MIN_PORTION_GRAMS} and {limits.MAX_PORTION_GRAMS}"
            raise ValueError(f"{field} {text!r} is not between {bounds}")
        return size, basis_unit

    def _parse_amount(self, text: str, field: str) -> tuple[float, bool]:
        """Return the amount in its stored unit, and whether it is half of a label's bound."""
        if field == "protein" and text.lower() == "trace":
            text = f"<{limits.LABEL_ROUNDED_PROTEIN_GRAMS}"
        is_bound, number, typed_unit = split_quantity(text)
        amount = parse_decimal(number, field, self._delimiter)
        unit, stored_unit = typed_unit or self._column_units[field], STORED_UNITS[field]
        factor = 1 if unit == stored_unit else UNIT_FACTORS.get((unit, stored_unit))
        if factor is None:
            raise ValueError(
                f"{field} {text!r} needs a unit such as {stored_unit}, in the cell or the heading"
            )
        return round(amount * factor / (2 if is_bound else 1), 6), is_bound


def read_csv_products(text: TextIO) -> Iterator[tuple[int, dict[str, object]]]:
    """Yield the line number and the row of each product."""
    table = CsvTable(text, FIELDS_BY_HEADING, REQUIRED_FIELDS)
    check_nutrient_headings(table)
    records = list(table.read_records())
    parser = ProductParser(table, infer_day_first(values.get("date", "") for _, values in records))
    for line_number, values in records:
        cells = {
            field: " ".join(cell.split())
            for field, cell in values.items()
            if cell.lower() not in BLANK_CELLS
        }
        try:
            yield line_number, parser.parse_row(cells)
        except ValidationError as error:
            detail = error.errors()[0]
            is_rule = isinstance(detail["input"], dict)
            reason = detail["msg"].rstrip(".") if is_rule else describe_validation_error(error)
            raise ImportFileError(
                reason.replace("basisGrams", "that amount"), line_number
            ) from error
        except ValueError as error:
            raise ImportFileError(str(error), line_number) from error
