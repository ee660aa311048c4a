from sqlalchemy import Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from aminote.database import Base
from aminote.word_search.models import SearchableRow, create_search_indexes


class DiagnosisCode(SearchableRow):
    """An ICD-10-CM code; `name` is its label."""

    __tablename__ = "diagnosis_codes"
    __table_args__ = create_search_indexes(__tablename__)

    code: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    """Without the dot."""


class Article(Base):
    __tablename__ = "diagnosis_articles"
    __table_args__ = (Index(None, "codes", postgresql_using="gin"),)

    is_official: Mapped[bool] = mapped_column(primary_key=True)
    title: Mapped[str] = mapped_column(primary_key=True)
    codes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    """The codes and categories that it describes, without dots."""
    blocks: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    source_name: Mapped[str]
    url: Mapped[str]
