"""Prescription revisions and end dates, formula plans, skipped feeds and supplies."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from aminote.migration_operations import create_record_table

revision = "0010"
down_revision = "0009"


def create_revision_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("changed_terms", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.Column("basis_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("entered_at", sa.DateTime(timezone=True), nullable=True),
    ]


def upgrade() -> None:
    op.add_column("medications", sa.Column("generic_name", sa.Text(), nullable=True))
    for column in create_revision_columns():
        op.add_column("prescriptions", column)
    create_record_table(
        "formula_plans",
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("portion", postgresql.JSONB(), nullable=False),
        sa.Column("effective_from", sa.Date(), nullable=False),
        sa.Column("effective_time", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("schedule", postgresql.JSONB(), nullable=False),
        *create_revision_columns(),
    )
    create_record_table(
        "skipped_feeds",
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("local_time", sa.Text(), nullable=False),
    )
    create_record_table(
        "supplies",
        sa.Column("item_id", sa.Text(), nullable=False),
        sa.Column("package_count", sa.Double(), nullable=False),
        sa.Column("package_name", sa.Text(), nullable=False),
        sa.Column("package_amount", sa.Double(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("counted_on", sa.Date(), nullable=False),
        sa.Column("counted_time", sa.Text(), nullable=False),
        sa.Column("reorder_days", sa.Integer(), nullable=False),
    )
