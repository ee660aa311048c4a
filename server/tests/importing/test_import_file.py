import gzip

import pytest

from aminote.importing import import_file
from aminote.importing.errors import ImportFileError
from aminote.importing.import_file import open_text, read_lines
from tests.support.imports import write_file


def read_all_lines(path, on_progress=None):
    with open_text(path, on_progress) as text:
        return list(read_lines(text))


@pytest.mark.parametrize("content", ["a\n\nb", "\ufeffa\r\n \r\nb\r\n", "a\r\rb\r"])
def test_lines_keep_their_numbers_with_any_line_ending(tmp_path, content):
    assert read_all_lines(write_file(tmp_path / "file.txt", content)) == [(1, "a"), (3, "b")]


def test_progress_adds_up_to_the_size_on_disk(tmp_path):
    path = write_file(tmp_path / "file.txt.gz", gzip.compress(b"line\n" * 10_000))
    byte_counts = []
    read_all_lines(path, byte_counts.append)
    assert sum(byte_counts) == path.stat().st_size


@pytest.mark.parametrize(
    ("name", "content", "expected_message"),
    [
        ("file.txt", b"a\nb\nCaf\xe9\nd\n", "line 3: the text is not valid utf-8"),
        ("file.txt", b"a\nb\x00\n", "line 2: NUL character"),
        ("file.zip", b"PK", "extract the file"),
        ("file.txt.gz", gzip.compress(b"line\n" * 100)[:-10], "invalid gzip data"),
    ],
    ids=["encoding", "nul", "zip", "truncated gzip"],
)
def test_unreadable_file_is_refused_with_its_cause(tmp_path, name, content, expected_message):
    with pytest.raises(ImportFileError, match=expected_message):
        read_all_lines(write_file(tmp_path / name, content))


def test_size_limit_applies_to_decompressed_content(tmp_path, monkeypatch):
    monkeypatch.setattr(import_file, "MAX_FILE_BYTES", 1000)
    with pytest.raises(ImportFileError, match="exceeds 1000 bytes"):
        read_all_lines(write_file(tmp_path / "file.txt.gz", gzip.compress(b"line\n" * 1000)))
