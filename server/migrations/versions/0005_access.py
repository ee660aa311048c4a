"""The sitter role, ownership transfer, confirmation after a restore and remote sign-out."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

IS_KNOWN_ROLE = "role IN ('owner', 'caregiver', 'sitter')"


def upgrade() -> None:
    op.drop_constraint(op.f("memberships_role_check"), "memberships")
    op.create_check_constraint(op.f("memberships_role_check"), "memberships", IS_KNOWN_ROLE)
    op.add_column("memberships", sa.Column("access_ends_at", sa.DateTime(timezone=True)))
    op.add_column(
        "memberships",
        sa.Column("is_confirmed", sa.Boolean(), server_default=sa.true(), nullable=False),
    )
    op.add_column(
        "memberships",
        sa.Column("is_offered_ownership", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.add_column("profiles", sa.Column("transferred_at", sa.DateTime(timezone=True)))

    op.add_column(
        "invites", sa.Column("role", sa.String(32), server_default="caregiver", nullable=False)
    )
    op.alter_column("invites", "role", server_default=None)
    op.create_check_constraint(op.f("invites_role_check"), "invites", IS_KNOWN_ROLE)
    op.add_column("invites", sa.Column("access_ends_at", sa.DateTime(timezone=True)))

    op.add_column("user_sessions", sa.Column("device_name", sa.Text()))
    op.create_table(
        "revoked_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("revoked_sessions_pkey")),
    )
