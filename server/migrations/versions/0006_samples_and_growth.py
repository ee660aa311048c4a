"""The time and order of lab results, pending samples, the sample schedule and growth."""

import sqlalchemy as sa
from alembic import op

from aminote.migration_operations import create_enum, create_record_table

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("lab_results", sa.Column("collected_time", sa.Text(), nullable=True))
    op.add_column("lab_results", sa.Column("entered_at", sa.DateTime(timezone=True), nullable=True))
    create_record_table(
        "pending_samples",
        sa.Column("collected_at", sa.Date(), nullable=False),
        sa.Column("collected_time", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
    )
    create_record_table(
        "sample_schedules",
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("interval_days", sa.Integer(), nullable=False),
        sa.Column("time", sa.Text(), nullable=False),
        sa.CheckConstraint("interval_days > 0", name=op.f("sample_schedules_interval_days_check")),
    )
    create_record_table(
        "growth_measurements",
        sa.Column("kind", create_enum("growthkind", "weight", "length", "head"), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column("measured_on", sa.Date(), nullable=False),
        sa.CheckConstraint("value > 0", name=op.f("growth_measurements_value_check")),
    )
    create_record_table(
        "growth_references", sa.Column("sex", create_enum("sex", "female", "male"), nullable=False)
    )
