"""The names of people who have left a care team, so that their entries stay attributed."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_table(
        "former_members",
        sa.Column("profile_id", sa.Uuid(), sa.ForeignKey("profiles.id", ondelete="CASCADE")),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE")),
        sa.Column("name", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("profile_id", "user_id", name=op.f("former_members_pkey")),
    )
    op.create_index(op.f("former_members_user_id_idx"), "former_members", ["user_id"])
    op.execute(
        """
        INSERT INTO former_members (profile_id, user_id, name)
        SELECT profile_id, entered_by, coalesce(display_name, email)
        FROM (
            SELECT profile_id, entered_by FROM record_versions
            EXCEPT SELECT profile_id, user_id FROM memberships
        ) AS authors
        JOIN users ON users.id = entered_by
        """
    )
