"""Statements over many rows that bind them as one JSON parameter.

The SQL then has one shape for any row count, so SQLAlchemy compiles it once.
"""

from collections.abc import Iterable, Mapping, Sequence
from functools import cache
from typing import Any

from pydantic_core import to_json
from sqlalchemy import Text, bindparam, cast, column, func, select
from sqlalchemy.dialects.postgresql import JSONB, Insert, insert
from sqlalchemy.orm import Session
from sqlalchemy.sql.selectable import TableValuedAlias

from aminote.database import Base


def create_row_source(model: type[Base], column_names: Iterable[str]) -> TableValuedAlias:
    """A table of the named columns of `model`, filled by the parameters from `bind_rows`."""
    columns = model.__table__.columns
    return (
        func.jsonb_to_recordset(cast(bindparam("rows", type_=Text), JSONB))
        .table_valued(*(column(name, columns[name].type) for name in column_names))
        .render_derived(with_types=True)
    )


def bind_rows(rows: Sequence[Mapping[str, Any]]) -> dict[str, str]:
    return {"rows": to_json(rows, by_alias=False).decode()}


@cache
def create_upsert(model: type[Base]) -> Insert:
    table = Base.metadata.tables[model.__tablename__]
    column_names = table.columns.keys()
    statement = insert(table).from_select(
        column_names, select(create_row_source(model, column_names))
    )
    return statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={
            name: statement.excluded[name]
            for name in column_names
            if not table.columns[name].primary_key
        },
    )


def upsert_rows(session: Session, model: type[Base], rows: Sequence[Mapping[str, Any]]) -> None:
    """Each row has a value for every column, and no two rows have the same primary key."""
    if rows:
        session.execute(create_upsert(model), bind_rows(rows))
