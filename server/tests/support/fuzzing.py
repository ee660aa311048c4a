"""Strategies for malformed and hostile input, and edits of JSON values by path."""

from hypothesis import settings
from hypothesis import strategies as st

settings.register_profile("seeded", derandomize=True, database=None, deadline=None)
settings.load_profile("seeded")

HOSTILE_TEXTS = [
    "",
    " ",
    "\0",
    "a\0b",
    "x" * 3000,
    "'; DROP TABLE users; --",
    "%_\\",
    "a:* & (b | !",
    "<script>alert(1)</script>",
    "=1+1",
    "../..",
    "a@example.org\r\nBcc: b@example.org",
    "ü@bücher.example.org",
    "\U0001f34c\u202e",
    "NaN",
    "1e999",
    "-1",
    "0000-00-00",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "2026-02-30",
    "24:00",
    "00000000-0000-0000-0000-000000000000",
]
HOSTILE_VALUES = [
    *HOSTILE_TEXTS,
    "\ud800",
    *(None, True, [], {}, [[]], [None], ["x"] * 600, {"\ud800": "\0"}),
    *(0, -1, 5e-324, 1e308, 2**31, 2**63, 10**400),
    *(float("nan"), float("inf"), float("-inf")),
]

hostile_texts = st.sampled_from(HOSTILE_TEXTS) | st.text() | st.floats().map(str)
hostile_values = st.sampled_from(HOSTILE_VALUES) | st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(),
    lambda children: (
        st.lists(children, max_size=3) | st.dictionaries(st.text(), children, max_size=3)
    ),
    max_leaves=5,
)


def list_paths(value):
    """Lists the key path of `value` itself and of everything nested in it."""
    match value:
        case dict():
            children = value.items()
        case list():
            children = enumerate(value)
        case _:
            children = []
    return [(), *((key, *path) for key, child in children for path in list_paths(child))]


def replace_at_path(value, path, replacement):
    if not path:
        return replacement
    copy = value.copy()
    copy[path[0]] = replace_at_path(value[path[0]], path[1:], replacement)
    return copy
