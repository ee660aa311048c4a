"""Parses places from CSV as spreadsheets save it."""

from collections.abc import Iterator
from typing import TextIO

from aminote.importing.csv_table import CsvTable
from aminote.places.place_rows import PlaceRow, parse_place_row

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
    for line_number, values in CsvTable(text, FIELDS_BY_HEADING, REQUIRED_FIELDS).read_records():
        for field in values.keys() & {"latitude", "longitude"}:
            # A coordinate never reaches 1,000, so a comma can only be a decimal separator.
            values[field] = values[field].replace(",", ".").replace("\N{MINUS SIGN}", "-")
        yield parse_place_row(values, line_number)
