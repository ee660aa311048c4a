"""Planned entries, diet settings, target ranges, and more nutrients for targets and exchanges."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from aminote.migration_operations import create_enum, create_record_table

revision = "0007"
down_revision = "0006"

EXCHANGE_NUTRIENTS = [
    *("protein", "ile", "leu", "lys", "met", "phe", "thr", "trp", "tyr", "val"),
    "phe_tyr",
]


def upgrade() -> None:
    op.add_column("targets", sa.Column("daily_minimum", sa.Double()))
    op.add_column("targets", sa.Column("is_initial", sa.Boolean()))
    op.drop_constraint(op.f("targets_targetnutrient_check"), "targets")
    op.create_check_constraint(
        "targetnutrient",
        "targets",
        sa.column("nutrient").in_(["kcal", "formula_protein", "fluid", *EXCHANGE_NUTRIENTS]),
    )

    op.drop_constraint(op.f("exchange_units_aminoacid_check"), "exchange_units")
    op.create_check_constraint(
        "exchangenutrient", "exchange_units", sa.column("nutrient").in_(EXCHANGE_NUTRIENTS)
    )
    op.execute("UPDATE exchange_units SET milligrams = 1 WHERE milligrams < 1")

    create_record_table("counted_foods", sa.Column("food_id", sa.Text(), nullable=False))
    create_record_table(
        "diet_settings",
        sa.Column("day_layout", create_enum("daylayout", "meals", "timeline")),
        sa.Column("free_food_rule", postgresql.JSONB()),
    )
    create_record_table(
        "planned_entries",
        sa.Column("portion", postgresql.JSONB(), nullable=False),
        sa.Column(
            "meal", create_enum("meal", "breakfast", "lunch", "dinner", "snack"), nullable=False
        ),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("planned_at", sa.DateTime(timezone=True), nullable=False),
    )
    create_record_table(
        "skipped_plans",
        sa.Column("planned_entry_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
    )
