"""Sick-day stages and events, check-ins, the profile's subtype, and allergies."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from aminote.migration_operations import create_enum, create_record_table

revision = "0009"
down_revision = "0008"


def create_time_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("local_time", sa.Text(), nullable=False),
    ]


def upgrade() -> None:
    op.add_column("profile_details", sa.Column("subtype", sa.Text()))
    op.add_column(
        "emergency_plans", sa.Column("allergies", sa.Text(), nullable=False, server_default="")
    )
    create_record_table(
        "sick_day_stages",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("targets", postgresql.JSONB(), nullable=False),
        sa.Column("feeds", postgresql.JSONB(), nullable=False),
        sa.Column("instructions", sa.Text(), nullable=False),
    )
    event_kind = create_enum("sickdayeventkind", "start", "revise", "confirm", "end")
    create_record_table(
        "sick_day_events",
        sa.Column("kind", event_kind, nullable=False),
        sa.Column("stage", postgresql.JSONB()),
        *create_time_columns(),
    )
    urine_ketones = create_enum("urineketones", "negative", "trace", "small", "moderate", "large")
    alertness = create_enum("alertness", "alert", "drowsy", "confused", "hard_to_wake")
    create_record_table(
        "check_ins",
        sa.Column("temperature", postgresql.JSONB()),
        sa.Column("vomit_count", sa.Integer()),
        sa.Column("urine_ketones", urine_ketones),
        sa.Column("blood_ketones", sa.Double()),
        sa.Column("glucose", postgresql.JSONB()),
        sa.Column("alertness", alertness),
        sa.Column("note", sa.Text(), nullable=False),
        *create_time_columns(),
    )
