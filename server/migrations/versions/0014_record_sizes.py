"""The sizes that cap pages and storage, and a lower bound on stored quantities."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"

ENVELOPE_BYTES = 300
MIN_QUANTITY = "0.000001"
# The entities that a released database can hold, and their tables.
TABLE_NAMES = {
    "profile": "profile_details",
    "diagnosis": "diagnoses",
    "mood_entry": "mood_entries",
    "symptom_entry": "symptom_entries",
    **{
        entity: f"{entity}s"
        for entity in (
            "target",
            "exchange_unit",
            "custom_food",
            "favorite_food",
            "uncounted_food",
            "custom_serving",
            "saved_meal",
            "food_log",
            "medication",
            "prescription",
            "med_dose",
            "lab_result",
            "emergency_plan",
            "device_sample",
        )
    },
}
DIVISOR_COLUMNS = ("targets.daily_limit", "custom_servings.grams", "custom_foods.finished_grams")
JSON_COLUMNS = (
    "food_logs.serving",
    "saved_meals.portions",
    "custom_foods.servings",
    "custom_foods.label",
    "custom_foods.ingredients",
)
# JSONB prints a number without an exponent, and escapes the quotes inside a string.
TINY_DIVISOR_PATTERN = r'("(grams|quantity|basis_grams)": )0[.]0{6,}[1-9][0-9]*'


def raise_tiny_divisors() -> None:
    """A stored value that the schemas refuse would fail every pull of its profile."""
    for table, column in (name.split(".") for name in DIVISOR_COLUMNS):
        op.execute(
            f"UPDATE {table} SET {column} = {MIN_QUANTITY}"
            f" WHERE {column} > 0 AND {column} < {MIN_QUANTITY}"
        )
    for table, column in (name.split(".") for name in JSON_COLUMNS):
        statement = sa.text(
            f"UPDATE {table}"
            f" SET {column} = regexp_replace({column}::text, :pattern, :replacement, 'g')::jsonb"
            f" WHERE {column}::text ~ :pattern"
        )
        replacement = rf"\1 {MIN_QUANTITY}"
        op.execute(statement.bindparams(pattern=TINY_DIVISOR_PATTERN, replacement=replacement))


def upgrade() -> None:
    raise_tiny_divisors()
    op.add_column(
        "record_versions",
        sa.Column("byte_count", sa.Integer(), server_default=str(ENVELOPE_BYTES), nullable=False),
    )
    op.alter_column("record_versions", "byte_count", server_default=None)
    for entity, table in TABLE_NAMES.items():
        op.execute(
            "UPDATE record_versions AS version"
            f" SET byte_count = {ENVELOPE_BYTES} + octet_length(to_json(record)::text)"
            f" FROM {table} AS record WHERE version.entity = '{entity}'"
            " AND (version.profile_id, version.id) = (record.profile_id, record.id)"
        )

    op.add_column(
        "profiles", sa.Column("byte_count", sa.BigInteger(), server_default="0", nullable=False)
    )
    op.execute(
        "UPDATE profiles SET byte_count = (SELECT coalesce(sum(byte_count), 0)"
        " FROM record_versions WHERE profile_id = profiles.id)"
    )
