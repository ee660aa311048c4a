"""Reads a JSON object whose one large array is decoded an element at a time."""

import json
import re
from collections.abc import Iterator
from typing import NamedTuple, TextIO

from aminote.importing.errors import ImportFileError

# The buffer holds at least this much unread text, which bounds the length of one element.
MAX_VALUE_LENGTH = 1_000_000
WHITESPACE_PATTERN = re.compile(r"\s*")


class JsonMember(NamedTuple):
    name: str
    value: object
    line_number: int


class JsonScanner:
    def __init__(self, text: TextIO) -> None:
        self._text = text
        self._decoder = json.JSONDecoder()
        self._buffer = ""
        self._position = 0
        self.line_number = 1

    def _advance_to(self, position: int) -> None:
        self.line_number += self._buffer.count("\n", self._position, position)
        self._position = position

    def skip_whitespace(self) -> None:
        if len(self._buffer) - self._position < MAX_VALUE_LENGTH and (
            chunk := self._text.read(2 * MAX_VALUE_LENGTH)
        ):
            self._buffer = self._buffer[self._position :] + chunk
            self._position = 0
        if match := WHITESPACE_PATTERN.match(self._buffer, self._position):
            self._advance_to(match.end())

    def accept_symbol(self, symbol: str) -> bool:
        self.skip_whitespace()
        is_present = self._buffer.startswith(symbol, self._position)
        self._position += is_present
        return is_present

    def require_symbol(self, symbol: str) -> None:
        if not self.accept_symbol(symbol):
            raise ImportFileError(f"invalid JSON: expected {symbol!r}", self.line_number)

    def require_end(self) -> None:
        self.skip_whitespace()
        if self._position < len(self._buffer):
            raise ImportFileError("invalid JSON: text after the root object", self.line_number)

    def read_value(self) -> object:
        self.skip_whitespace()
        try:
            value, end_position = self._decoder.raw_decode(self._buffer, self._position)
        except json.JSONDecodeError as error:
            self._advance_to(error.pos)
            raise ImportFileError(f"invalid JSON: {error.msg}", self.line_number) from error
        self._advance_to(end_position)
        return value

    def iterate_container(self, opening: str, closing: str) -> Iterator[int]:
        """Yield the line number of each comma-separated item, which the caller then reads."""
        self.require_symbol(opening)
        if self.accept_symbol(closing):
            return
        while True:
            self.skip_whitespace()
            yield self.line_number
            if self.accept_symbol(closing):
                return
            self.require_symbol(",")


def read_json_members(text: TextIO, array_name: str) -> Iterator[JsonMember]:
    """Yield each member of the root object; the member `array_name` once per element."""
    scanner = JsonScanner(text)
    for line_number in scanner.iterate_container("{", "}"):
        name = str(scanner.read_value())
        scanner.require_symbol(":")
        if name == array_name:
            for element_line_number in scanner.iterate_container("[", "]"):
                yield JsonMember(name, scanner.read_value(), element_line_number)
        else:
            yield JsonMember(name, scanner.read_value(), line_number)
    scanner.require_end()
