"""Parses CDC's ICD-10-CM codes file and the order file that ships in the same archive."""

import re
from collections.abc import Iterator
from typing import TextIO

from aminote.importing.errors import ImportFileError
from aminote.importing.import_file import read_lines

CODES_LINE_PATTERN = re.compile(r"(?P<code>[A-Z][0-9A-Z]{2,6})\s+(?P<label>\S.{0,399})")
ORDER_LINE_PATTERN = re.compile(
    r"[0-9]{5} (?P<code>[A-Z][0-9A-Z]{2,6}) +[01] .{60} (?P<label>\S.{0,399})"
)


def read_codes(text: TextIO) -> Iterator[tuple[str, str]]:
    """Yield each code, without its dot, and its label."""
    line_numbers_by_code: dict[str, int] = {}
    for line_number, line in read_lines(text):
        match = CODES_LINE_PATTERN.fullmatch(line) or ORDER_LINE_PATTERN.fullmatch(line)
        if not match or match["code"].isalpha():
            raise ImportFileError(
                f"expected a code without a dot and then its label, found {line!r:.80}", line_number
            )
        first_line_number = line_numbers_by_code.setdefault(match["code"], line_number)
        if first_line_number != line_number:
            raise ImportFileError(
                f"code {match['code']} is already on line {first_line_number}", line_number
            )
        yield match["code"], match["label"]
    if not line_numbers_by_code:
        raise ImportFileError("the file has no codes")
