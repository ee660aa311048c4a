"""The product catalog and the labels that families suggest for it."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from aminote.migration_operations import create_enum

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    origin_type = create_enum("productorigin", "usda", "operator", "family")
    op.create_table(
        "products",
        sa.Column("key", sa.Text(collation="C"), primary_key=True),
        sa.Column("origin", origin_type, primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text()),
        sa.Column("basis_grams", sa.Double(), nullable=False),
        sa.Column("basis_unit", sa.Text(), nullable=False),
        sa.Column("protein", sa.Double(), nullable=False),
        sa.Column("kcal", sa.Double()),
        sa.Column("amino_acids", postgresql.JSONB(), nullable=False),
        sa.Column("bounded_nutrients", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("zero_protein", sa.Text()),
        sa.Column("serving_label", sa.Text(), nullable=False),
        sa.Column("serving_grams", sa.Double()),
        sa.Column("is_formula", sa.Boolean(), nullable=False),
        sa.Column("contains_aspartame", sa.Boolean()),
        sa.Column("added_amino_acids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_prepared", sa.Boolean(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("source_date", sa.Date(), nullable=False),
        sa.Column("name_words", sa.Text(collation="C"), nullable=False, index=True),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
    )
    op.create_index("products_search_idx", "products", ["search_vector"], postgresql_using="gin")
    op.create_index(
        "products_curated_search_idx",
        "products",
        ["search_vector"],
        postgresql_using="gin",
        postgresql_where=sa.text("origin <> 'usda'"),
    )
    op.create_table(
        "product_suggestions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("data", postgresql.JSONB(), nullable=False),
    )
