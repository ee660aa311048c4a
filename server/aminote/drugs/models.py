import re
from collections.abc import Collection
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from aminote.word_search.models import SearchableRow, create_search_indexes
from aminote.word_search.words import split_words

# A name starts with its ingredient or brand. A strength, a form or a second name can follow.
NAME_SUFFIX_PATTERN = re.compile(
    r" (\d|\(|(oral|tablets?|capsules?|auto-injector)\b).*", re.IGNORECASE
)


class Drug(SearchableRow):
    __tablename__ = "drugs"
    __table_args__ = create_search_indexes(__tablename__)

    key: Mapped[str] = mapped_column(primary_key=True)
    """The name in lower case, so that a lookup never lists one name twice."""
    generic_name: Mapped[str | None]
    label_set_id: Mapped[UUID | None]
    is_starter: Mapped[bool]

    def is_named_in(self, words: Collection[str]) -> bool:
        """Every word of the ingredient or brand is required: "sodium" alone names no drug."""
        names = (NAME_SUFFIX_PATTERN.sub("", name) for name in (self.name, *self.synonyms))
        return any(name and set(name).issubset(words) for name in map(split_words, names))
