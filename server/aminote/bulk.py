"""Statements that take many rows or IDs as one parameter.

The SQL then has one shape for any row count, so SQLAlchemy compiles it once.
"""

from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, bindparam, column, func, select
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, Insert, insert
from sqlalchemy.orm import InstrumentedAttribute, Session

from aminote.database import Base


@cache
def create_upsert(model: type[Base]) -> Insert:
    table = Base.metadata.tables[model.__tablename__]
    rows = (
        func.jsonb_to_recordset(bindparam("rows", type_=JSONB))
        .table_valued(*(column(name, source.type) for name, source in table.columns.items()))
        .render_derived(with_types=True)
    )
    statement = insert(table).from_select(table.columns.keys(), select(rows))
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
        session.connection().execute(create_upsert(model), {"rows": rows})


def match_any_id(column: InstrumentedAttribute[UUID]) -> ColumnElement[bool]:
    """Binds one array, `ids`, which is much cheaper than `IN` with a parameter for each ID."""
    return column == any_(bindparam("ids", type_=ARRAY(Uuid)))
