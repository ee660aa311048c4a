"""Drugs, diagnosis codes, articles and their search vocabulary."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def create_search_indexes(table_name: str) -> None:
    for tier, condition in (("primary", "NOT is_secondary"), ("secondary", "is_secondary")):
        op.create_index(
            f"{table_name}_{tier}_search_idx",
            table_name,
            ["search_vector"],
            postgresql_using="gin",
            postgresql_where=sa.text(condition),
        )


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS fuzzystrmatch")
    op.create_table(
        "dataset_versions",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("bundle_checksum", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("name", name=op.f("dataset_versions_pkey")),
    )
    op.create_table(
        "diagnosis_articles",
        sa.Column("is_official", sa.Boolean(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("blocks", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("source_name", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("is_official", "title", name=op.f("diagnosis_articles_pkey")),
    )
    op.create_index(
        op.f("diagnosis_articles_codes_idx"),
        "diagnosis_articles",
        ["codes"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "diagnosis_codes",
        sa.Column("code", sa.Text(collation="C"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("synonyms", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("search_rank", sa.Integer(), nullable=False),
        sa.Column("is_secondary", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("diagnosis_codes_pkey")),
    )
    create_search_indexes("diagnosis_codes")
    op.create_table(
        "drugs",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("generic_name", sa.Text(), nullable=True),
        sa.Column("label_set_id", sa.Uuid(), nullable=True),
        sa.Column("is_starter", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("synonyms", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("search_rank", sa.Integer(), nullable=False),
        sa.Column("is_secondary", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("drugs_pkey")),
    )
    create_search_indexes("drugs")
    op.create_table(
        "search_words",
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("word", sa.Text(collation="C"), nullable=False),
        sa.Column("suffix", sa.Text(), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("table_name", "word", name=op.f("search_words_pkey")),
    )
    op.create_index(op.f("search_words_suffix_idx"), "search_words", ["suffix"], unique=False)
