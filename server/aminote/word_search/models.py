from collections.abc import Collection

from sqlalchemy import Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from aminote.database import Base
from aminote.word_search.words import split_words

SUFFIX_LENGTH = 4
TIER_CONDITIONS = {"primary": "NOT is_secondary", "secondary": "is_secondary"}


class SearchableRow(Base):
    """The columns of a table that `search_rows` can search."""

    __abstract__ = True

    name: Mapped[str]
    synonyms: Mapped[list[str]] = mapped_column(ARRAY(Text))
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    search_rank: Mapped[int]
    """Orders equally good matches, lowest first. Curated rows are negative.

    Not indexed: the planner would scan that index in place of the faster GIN index.
    """
    is_secondary: Mapped[bool]
    """A variant of another row. It is searched only when no primary row matches."""

    def split_names(self) -> list[list[str]]:
        return [split_words(name) for name in (self.name, *self.synonyms)]

    def is_named_in(self, words: Collection[str]) -> bool:
        """Return whether `words` identify the row, although some of them do not match it."""
        return any(name and set(name).issubset(words) for name in self.split_names())


class SearchWord(Base):
    """The vocabulary of each searchable table, from which typos are corrected."""

    __tablename__ = "search_words"

    table_name: Mapped[str] = mapped_column(primary_key=True)
    # The "C" collation makes a prefix a contiguous range of the index.
    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    suffix: Mapped[str] = mapped_column(index=True)
    """The last SUFFIX_LENGTH characters of the word."""
    row_count: Mapped[int]


def create_search_indexes(table_name: str) -> tuple[Index, ...]:
    return tuple(
        Index(
            f"{table_name}_{tier}_search_idx",
            "search_vector",
            postgresql_using="gin",
            postgresql_where=text(condition),
        )
        for tier, condition in TIER_CONDITIONS.items()
    )
