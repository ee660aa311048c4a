"""The sessions that expired, so that deleting an account also reaches their phones."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.create_table(
        "expired_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("expired_sessions_pkey")),
    )
    op.create_index(op.f("expired_sessions_user_id_idx"), "expired_sessions", ["user_id"])
