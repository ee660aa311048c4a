from collections.abc import Collection
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from aminote.word_search.models import SearchableRow, create_search_indexes


class Drug(SearchableRow):
    __tablename__ = "drugs"
    __table_args__ = create_search_indexes(__tablename__)

    key: Mapped[str] = mapped_column(primary_key=True)
    """The name in lower case, so that a lookup never lists one name twice."""
    generic_name: Mapped[str | None]
    label_set_id: Mapped[UUID | None]
    is_starter: Mapped[bool]

    def is_named_in(self, words: Collection[str]) -> bool:
        """A drug's name starts with its ingredient or brand, and the strength and form follow."""
        return any(name and name[0] in words for name in self.split_names())
