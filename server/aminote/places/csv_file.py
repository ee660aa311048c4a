"""Parses places from CSV as spreadsheets save it."""

import csv
import re
from collections.abc import Iterator
from typing import TextIO

from aminote.importing.errors import ImportFileError
from aminote.places.place_rows import PlaceRow, parse_place_row

DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 20
REQUIRED_FIELDS = ("name", "type", "latitude", "longitude")
FIELDS_BY_HEADING = {
    "name": "name",
    "type": "type",
    "latitude": "latitude",
    "lat": "latitude",
    "longitude": "longitude",
    "lng": "longitude",
    "lon": "longitude",
    "long": "longitude",
    "city": "city",
    "address": "address",
    "notes": "notes",
    "note": "notes",
}


def read_csv_places(text: TextIO) -> Iterator[PlaceRow]:
    header_line_number, delimiter, column_fields = find_header(text)
    reader = csv.reader(text, delimiter=delimiter, skipinitialspace=True, strict=True)
    line_number = header_line_number + 1
    try:
        for cells in reader:
            if any(cell.strip() for cell in cells):
                yield parse_cells(cells, column_fields, line_number)
            line_number = header_line_number + reader.line_num + 1
    except csv.Error as error:
        raise ImportFileError(f"invalid CSV: {error}", line_number) from error


def find_header(text: TextIO) -> tuple[int, str, list[str | None]]:
    """Skip title rows; return the header's line number, its delimiter and each column's field."""
    best_fields: list[str | None] = []
    for line_number in range(1, MAX_HEADER_LINE_NUMBER + 1):
        line = text.readline()
        for delimiter in DELIMITERS:
            fields = parse_headings(line, delimiter, line_number)
            if not list_missing_fields(fields):
                require_unique_fields(fields, line_number)
                return line_number, delimiter, fields
            best_fields = min(best_fields, fields, key=lambda row: len(list_missing_fields(row)))
    raise ImportFileError(
        f"the header row lacks the columns {', '.join(list_missing_fields(best_fields))}"
    )


def parse_headings(line: str, delimiter: str, line_number: int) -> list[str | None]:
    try:
        headings = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True), [])
    except csv.Error as error:
        raise ImportFileError(f"invalid CSV: {error}", line_number) from error
    return [FIELDS_BY_HEADING.get(re.sub(r"[\W_]", "", heading).lower()) for heading in headings]


def list_missing_fields(fields: list[str | None]) -> list[str]:
    return [field for field in REQUIRED_FIELDS if field not in fields]


def require_unique_fields(fields: list[str | None], line_number: int) -> None:
    for field in fields:
        if field and fields.count(field) > 1:
            raise ImportFileError(f"more than one column holds {field}", line_number)


def parse_cells(cells: list[str], column_fields: list[str | None], line_number: int) -> PlaceRow:
    if any(cell.strip() for cell in cells[len(column_fields) :]):
        raise ImportFileError(
            f"{len(cells)} values for {len(column_fields)} columns; "
            "quote each value that contains the delimiter",
            line_number,
        )
    values = {
        field: cell.strip() for field, cell in zip(column_fields, cells, strict=False) if field
    }
    for field in values.keys() & {"latitude", "longitude"}:
        # A coordinate never reaches 1,000, so a comma can only be a decimal separator.
        values[field] = values[field].replace(",", ".").replace("\N{MINUS SIGN}", "-")
    return parse_place_row(values, line_number)
