"""Statements that take many rows or IDs as one parameter.

The SQL then has one shape for any row count, so SQLAlchemy compiles it once.
"""

from collections.abc import Iterable, Mapping, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    TableValuedAlias,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    column,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, Insert, insert
from sqlalchemy.orm import InstrumentedAttribute, Session

from aminote.database import Base, serialize_json


def read_json_rows(model: type[Base], column_names: Iterable[str]) -> TableValuedAlias:
    """A table of the rows in the parameter that `bind_json_rows` returns for `model`."""
    table = Base.metadata.tables[model.__tablename__]
    return (
        func.jsonb_to_recordset(cast(bindparam(f"{table.name}_rows", type_=Text), JSONB))
        .table_valued(*(column(name, table.columns[name].type) for name in column_names))
        .render_derived(with_types=True)
    )


def bind_json_rows(model: type[Base], rows: Iterable[bytes]) -> dict[str, str]:
    """Each row is a JSON object."""
    return {f"{model.__tablename__}_rows": f"[{b','.join(rows).decode()}]"}


@cache
def create_upsert(model: type[Base]) -> Insert:
    table = Base.metadata.tables[model.__tablename__]
    names = table.columns.keys()
    statement = insert(table).from_select(names, select(read_json_rows(model, names)))
    return statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={
            name: statement.excluded[name]
            for name, target in table.columns.items()
            if not target.primary_key
        },
    )


def upsert_rows(session: Session, model: type[Base], rows: Sequence[Mapping[str, Any]]) -> None:
    """Each row has a value for every column, and no two rows have the same primary key."""
    if rows:
        parameters = bind_json_rows(model, map(serialize_json, rows))
        session.connection().execute(create_upsert(model), parameters)


def match_any_id(id_column: InstrumentedAttribute[UUID]) -> ColumnElement[bool]:
    """Binds one array, `ids`, which is much cheaper than `IN` with a parameter for each ID."""
    return id_column == any_(bindparam("ids", type_=ARRAY(Uuid)))
