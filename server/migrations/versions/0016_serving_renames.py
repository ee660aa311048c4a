"""The former names of a custom food's servings."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.add_column(
        "custom_foods", sa.Column("serving_renames", JSONB(), nullable=False, server_default="[]")
    )
    op.alter_column("custom_foods", "serving_renames", server_default=None)
