"""The records that each imported file added."""

import sqlalchemy as sa
from sqlalchemy.dialects import postgresql

from aminote.migration_operations import create_record_table

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    create_record_table(
        "import_parts",
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("record_entity", sa.Text(), nullable=False),
        sa.Column("record_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
    )
