import gzip
import io
import zlib
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import TYPE_CHECKING, TextIO

from aminote.importing.errors import ImportFileError

if TYPE_CHECKING:
    from _typeshed import WriteableBuffer

MAX_FILE_BYTES = 200 * 1024 * 1024
MAX_READ_BYTES = 64 * 1024
DEFAULT_ENCODING = "utf-8-sig"

ProgressCallback = Callable[[int], None]


class LineCountingReader(io.BufferedIOBase):
    """Returns at most one line per read, so `line_number` locates a consumer's failure."""

    def __init__(self, stream: io.BufferedIOBase, name: str) -> None:
        self.name = name
        self._stream = stream
        self._byte_count = 0
        self._newline_count = 0
        self.line_number = 1

    def readable(self) -> bool:
        return True

    def read1(self, size: int = -1) -> bytes:
        chunk = self._stream.readline(size if size >= 0 else MAX_READ_BYTES)
        self.line_number = self._newline_count + 1
        self._newline_count += chunk.endswith(b"\n")
        self._byte_count += len(chunk)
        # Counted here too because a compressed file's size says nothing about its content's.
        if self._byte_count > MAX_FILE_BYTES:
            raise ImportFileError(f"the content exceeds {MAX_FILE_BYTES} bytes")
        return chunk

    def read(self, size: int | None = -1) -> bytes:
        return self.read1(-1 if size is None else size)


class ProgressFile(io.FileIO):
    """Reports the number of bytes of each read from disk."""

    def __init__(self, path: Path, on_progress: ProgressCallback | None) -> None:
        super().__init__(path)
        self._on_progress = on_progress

    def readinto(self, buffer: "WriteableBuffer") -> int:
        byte_count = super().readinto(buffer) or 0
        if self._on_progress:
            self._on_progress(byte_count)
        return byte_count


@contextmanager
def open_binary(
    path: Path, on_progress: ProgressCallback | None = None
) -> Iterator[LineCountingReader]:
    """Open `path` as a stream, decompressing it if its name ends in `.gz`."""
    if path.suffix.lower() == ".zip":
        raise ImportFileError("ZIP archives are not read; extract the file and import that")
    if path.stat().st_size > MAX_FILE_BYTES:
        raise ImportFileError(f"the file exceeds {MAX_FILE_BYTES} bytes")
    with io.BufferedReader(ProgressFile(path, on_progress)) as file:
        try:
            stream = gzip.GzipFile(fileobj=file) if path.suffix == ".gz" else file
            yield LineCountingReader(stream, path.name)
        except (gzip.BadGzipFile, EOFError, zlib.error) as error:
            raise ImportFileError(f"invalid gzip data: {error}") from error


@contextmanager
def open_text(
    path: Path, on_progress: ProgressCallback | None = None, encoding: str = DEFAULT_ENCODING
) -> Iterator[TextIO]:
    with open_binary(path, on_progress) as reader:
        try:
            yield io.TextIOWrapper(reader, encoding=encoding)
        except UnicodeError as error:
            raise ImportFileError(
                f"the text is not valid {encoding.removesuffix('-sig')}; save the file as UTF-8",
                reader.line_number,
            ) from error


def read_lines(text: TextIO) -> Iterator[tuple[int, str]]:
    """Yield the line number and content of each line that is not blank."""
    for line_number, line in enumerate(text, start=1):
        if "\0" in line:
            raise ImportFileError("NUL character; save the file as UTF-8 text", line_number)
        if not line.isspace():
            yield line_number, line.rstrip()
