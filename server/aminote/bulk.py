"""Upserts many rows as one JSON parameter.

The SQL then has one shape for any row count, so SQLAlchemy compiles it once.
"""

from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any

from sqlalchemy import bindparam, column, func, select
from sqlalchemy.dialects.postgresql import JSONB, Insert, insert
from sqlalchemy.orm import Session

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
        session.execute(create_upsert(model), {"rows": rows})
