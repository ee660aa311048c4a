"""Each record's edit history, and the date by which a first download orders it."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0012"
down_revision = "0011"

DATE_COLUMNS = {
    "food_log": ("food_logs", "local_date"),
    "mood_entry": ("mood_entries", "local_date"),
    "symptom_entry": ("symptom_entries", "local_date"),
    "med_dose": ("med_doses", "local_date"),
    "lab_result": ("lab_results", "collected_at"),
    "device_sample": ("device_samples", "local_date"),
}


def upgrade() -> None:
    op.add_column("record_versions", sa.Column("history", JSONB()))
    op.add_column(
        "record_versions",
        sa.Column("filed_on", sa.Date(), server_default="9999-12-31", nullable=False),
    )
    op.alter_column("record_versions", "filed_on", server_default=None)
    versions = sa.table(
        "record_versions", *map(sa.column, ("id", "profile_id", "entity", "filed_on"))
    )
    for entity, (table_name, date_column) in DATE_COLUMNS.items():
        records = sa.table(table_name, *map(sa.column, ("id", "profile_id", date_column)))
        record_date = (
            sa.select(records.c[date_column])
            .where(records.c.id == versions.c.id, records.c.profile_id == versions.c.profile_id)
            .scalar_subquery()
        )
        # A tombstone has no date, and is downloaded last.
        filed_on = sa.func.coalesce(record_date, sa.text("'1800-01-01'"))
        op.execute(versions.update().where(versions.c.entity == entity).values(filed_on=filed_on))
    op.create_index(
        op.f("record_versions_profile_id_filed_on_sequence_idx"),
        "record_versions",
        ["profile_id", "filed_on", "sequence"],
    )
