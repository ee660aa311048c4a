import io
import json

import pytest

from aminote.importing import json_stream
from aminote.importing.errors import ImportFileError
from aminote.importing.json_stream import read_json_members


def read_members(content):
    return list(read_json_members(io.StringIO(content), "items"))


def test_each_element_is_read_with_its_line_number():
    content = '{"before": [1],\n"items": [\n{"a":\n1},\n2\n],\n"after": null}'
    assert read_members(content) == [
        ("before", [1], 1),
        ("items", {"a": 1}, 3),
        ("items", 2, 5),
        ("after", None, 7),
    ]


def test_elements_are_read_across_buffer_refills(monkeypatch):
    monkeypatch.setattr(json_stream, "MAX_VALUE_LENGTH", 60)
    items = [{"index": index * 1.5} for index in range(500)]
    members = read_members(json.dumps({"items": items}, indent=2))
    assert [member.value for member in members] == items


@pytest.mark.parametrize(
    ("content", "expected_line_number"),
    [
        ("", 1),
        ("[]", 1),
        ('{"items": [\n1,\n{"a":\nundefined}]}', 4),
        ('{"items": [\n1\n2]}', 3),
        ('{"items": [\n1,', 2),
        ('{"items": []}\n{}', 2),
    ],
)
def test_invalid_json_names_its_line(content, expected_line_number):
    with pytest.raises(ImportFileError, match=f"line {expected_line_number}: invalid JSON"):
        read_members(content)
