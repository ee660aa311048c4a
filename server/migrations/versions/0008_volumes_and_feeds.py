"""Volumes, the time eaten, breastfeeds and typed amino acid values."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

from aminote.migration_operations import create_enum, create_record_table

revision = "0008"
down_revision = "0007"

AMINO_ACIDS = ("ile", "leu", "lys", "met", "phe", "thr", "trp", "tyr", "val")


def upgrade() -> None:
    op.add_column("food_logs", sa.Column("eaten_at", sa.DateTime(timezone=True)))
    op.add_column("food_logs", sa.Column("local_time", sa.Text()))
    op.add_column("food_logs", sa.Column("feed_occurrence", JSONB()))
    op.add_column("food_logs", sa.Column("planned_entry_id", sa.Uuid()))

    op.add_column("custom_foods", sa.Column("density", sa.Double()))
    op.add_column("custom_foods", sa.Column("finished_milliliters", sa.Double()))
    op.add_column(
        "custom_foods",
        sa.Column("is_weight_nominal", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.alter_column("custom_foods", "is_weight_nominal", server_default=None)

    create_record_table(
        "breastfeeds",
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("side", create_enum("breastside", "left", "right", "both")),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("local_time", sa.Text(), nullable=False),
        sa.CheckConstraint("minutes > 0", name=op.f("breastfeeds_minutes_check")),
    )
    create_record_table(
        "typed_values",
        sa.Column("food_id", sa.Text(), nullable=False),
        sa.Column("nutrient", create_enum("aminoacid", *AMINO_ACIDS), nullable=False),
        sa.Column("milligrams", sa.Double(), nullable=False),
        sa.Column("protein", sa.Double(), nullable=False),
        sa.Column("is_formula", sa.Boolean(), nullable=False),
        sa.Column("contains_aspartame", sa.Boolean(), nullable=False),
    )
