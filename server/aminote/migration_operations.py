"""Operations that the migrations share.

Applied migrations call these, so the DDL that they emit must never change.
"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.schema import SchemaItem


def create_enum(name: str, *values: str) -> sa.Enum:
    return sa.Enum(*values, name=name, native_enum=False, create_constraint=True, length=32)


def create_record_table(table_name: str, *items: SchemaItem) -> None:
    """Creates a synced entity's table, keyed by `profile_id` and `id`."""
    op.create_table(
        table_name,
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        *items,
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f(f"{table_name}_profile_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("profile_id", "id", name=op.f(f"{table_name}_pkey")),
    )
