"""Reads CSV as spreadsheets save it: any common delimiter, title rows and blank rows."""

import csv
import re
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from typing import TextIO

from aminote.importing.errors import ImportFileError

DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 20


def normalize_heading(heading: str) -> str:
    return re.sub(r"[\W_]", "", heading).lower()


class CsvTable:
    """`fields_by_heading` has normalized headings as its keys. Other columns are ignored."""

    def __init__(
        self, text: TextIO, fields_by_heading: Mapping[str, str], required_fields: Sequence[str]
    ) -> None:
        self._fields_by_heading = fields_by_heading
        self._required_fields = required_fields
        self._header_line_number, self.delimiter, self.headings = self._find_header(text)
        self.fields = self._get_fields(self.headings)
        for field in self.fields:
            if field and self.fields.count(field) > 1:
                raise ImportFileError(
                    f"more than one column holds {field}", self._header_line_number
                )
        self.reader = csv.reader(text, delimiter=self.delimiter, skipinitialspace=True, strict=True)

    @property
    def line_number(self) -> int:
        """The last line that `reader` has read."""
        return self._header_line_number + self.reader.line_num

    @contextmanager
    def locate_errors(self) -> Iterator[None]:
        """Reports a `csv.Error` or a `ValueError` at the line that `reader` has reached."""
        try:
            yield
        except csv.Error as error:
            raise ImportFileError(f"invalid CSV: {error}", self.line_number) from error
        except UnicodeError:
            raise
        except ValueError as error:
            raise ImportFileError(str(error), self.line_number) from error

    def read_records(self) -> Iterator[tuple[int, dict[str, str]]]:
        """Yield the first line number and the trimmed values by field of each row with content."""
        line_number = self.line_number + 1
        try:
            for cells in self.reader:
                if any(cell.strip() for cell in cells):
                    yield line_number, self._name_cells(cells, line_number)
                line_number = self.line_number + 1
        except csv.Error as error:
            raise ImportFileError(f"invalid CSV: {error}", line_number) from error

    def _name_cells(self, cells: list[str], line_number: int) -> dict[str, str]:
        if any(cell.strip() for cell in cells[len(self.fields) :]):
            raise ImportFileError(
                f"{len(cells)} values for {len(self.fields)} columns; "
                "quote each value that contains the delimiter",
                line_number,
            )
        return {
            field: cell.strip() for field, cell in zip(self.fields, cells, strict=False) if field
        }

    def _get_fields(self, headings: list[str]) -> list[str | None]:
        return [self._fields_by_heading.get(normalize_heading(heading)) for heading in headings]

    def _find_header(self, text: TextIO) -> tuple[int, str, list[str]]:
        """Skip title rows; return the header's line number, its delimiter and its headings."""
        fewest_missing_fields = list(self._required_fields)
        for line_number in range(1, MAX_HEADER_LINE_NUMBER + 1):
            line = text.readline()
            for delimiter in DELIMITERS:
                try:
                    reader = csv.reader([line], delimiter=delimiter, skipinitialspace=True)
                    headings = next(reader, [])
                except csv.Error as error:
                    raise ImportFileError(f"invalid CSV: {error}", line_number) from error
                fields = self._get_fields(headings)
                missing_fields = [field for field in self._required_fields if field not in fields]
                if not missing_fields:
                    return line_number, delimiter, headings
                fewest_missing_fields = min(fewest_missing_fields, missing_fields, key=len)
        raise ImportFileError(
            f"the header row lacks the columns {', '.join(fewest_missing_fields)}"
        )
