import sys

from sqlalchemy import ColumnElement
from sqlalchemy.orm import InstrumentedAttribute


def build_prefix_filter(column: InstrumentedAttribute[str], prefix: str) -> ColumnElement[bool]:
    """For a column with the "C" collation. Unlike LIKE, a prepared range still uses the index."""
    return (column >= prefix) & (column < prefix + chr(sys.maxunicode))
