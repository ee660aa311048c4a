"""Threonine, tryptophan and tyrosine as nutrients of targets and exchange units.

Stored compositions are not rewritten: the schemas read a missing amino acid as unknown.
"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

AMINO_ACIDS = ["ile", "leu", "lys", "met", "phe", "thr", "trp", "tyr", "val"]


def replace_nutrient_constraint(table_name: str, enum_name: str, values: list[str]) -> None:
    constraint_name = op.f(f"{table_name}_{enum_name}_check")
    op.drop_constraint(constraint_name, table_name)
    op.create_check_constraint(constraint_name, table_name, sa.column("nutrient").in_(values))


def upgrade() -> None:
    replace_nutrient_constraint("exchange_units", "aminoacid", AMINO_ACIDS)
    replace_nutrient_constraint(
        "targets", "targetnutrient", ["kcal", "protein", *AMINO_ACIDS, "formula_protein"]
    )
