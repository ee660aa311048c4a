from collections.abc import Sequence
from typing import Annotated, TypeVar

from fastapi import Query
from sqlalchemy import cast, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Session

from aminote.limits import MAX_NAME_LENGTH
from aminote.schemas import NO_NUL_PATTERN
from aminote.word_search.models import SearchableRow
from aminote.word_search.vocabulary import correct_word, count_prefix_matches
from aminote.word_search.words import split_words

MAX_RESULT_COUNT = 20
MAX_CANDIDATE_COUNT = 50
MAX_WORD_COUNT = 12
MIN_QUERY_LENGTH = 2
# A word in more rows than this says too little to be searched on its own.
MAX_SPECIFIC_ROW_COUNT = 1000

SearchQuery = Annotated[str, Query(max_length=MAX_NAME_LENGTH, pattern=NO_NUL_PATTERN)]
RowType = TypeVar("RowType", bound=SearchableRow)


def search_rows(session: Session, model: type[RowType], query: str) -> list[RowType]:
    """Return the best matches. Typos are corrected only when `query` as typed matches nothing."""
    words = split_words(query)[:MAX_WORD_COUNT]
    if len("".join(words)) < MIN_QUERY_LENGTH:
        return []
    return find_matches(session, model, words) or find_approximate_matches(session, model, words)


def find_approximate_matches(
    session: Session, model: type[RowType], words: Sequence[str]
) -> list[RowType]:
    corrected_words = [
        word if count_prefix_matches(session, model, word) else correct_word(session, model, word)
        for word in words
    ]
    known_words = [word for word in corrected_words if word]
    is_corrected = len(known_words) == len(words) and known_words != words
    if is_corrected and (rows := find_matches(session, model, known_words)):
        return rows
    return find_named_rows(session, model, known_words) if len(words) > 1 else []


def find_named_rows(session: Session, model: type[RowType], words: Sequence[str]) -> list[RowType]:
    """For "Kuvan syrup" or "bad eczema", where no row has every word.

    One shared word is not enough: "heart attack" must not find "panic attack".
    """
    long_words = [word for word in words if word.isalpha() and len(word) > MIN_QUERY_LENGTH]
    for word in sorted(long_words, key=len, reverse=True):
        if count_prefix_matches(session, model, word) <= MAX_SPECIFIC_ROW_COUNT:
            rows = [row for row in find_matches(session, model, [word]) if row.is_named_in(words)]
            if rows:
                return rows
    return []


def find_matches(session: Session, model: type[RowType], words: Sequence[str]) -> list[RowType]:
    statement = (
        select(model)
        .where(model.search_vector.op("@@")(cast(build_text_query(words), TSQUERY)))
        .order_by(model.search_rank)
        .limit(MAX_CANDIDATE_COUNT)
    )
    candidates = (
        session.scalars(statement.where(~model.is_secondary)).all()
        or session.scalars(statement.where(model.is_secondary)).all()
    )
    return sorted(candidates, key=lambda row: get_sort_key(row, words))[:MAX_RESULT_COUNT]


def build_text_query(words: Sequence[str]) -> str:
    """Every word is required, as a prefix unless it is one character, as in "type 1"."""
    # A final letter may be the start of a word still being typed, so it only affects the order.
    is_last_word_optional = len(words) > 1 and len(words[-1]) == 1 and words[-1].isalpha()
    required_words = words[:-1] if is_last_word_optional else words
    return " & ".join(word if len(word) == 1 else f"{word}:*" for word in required_words)


def get_sort_key(row: SearchableRow, words: Sequence[str]) -> tuple[int | str, ...]:
    """Exact names first, then curated rows, then whole words."""
    names = row.split_names()
    starts_with_query = any(name and name[0].startswith(words[0]) for name in names)
    return (
        list(words) not in names,
        not (starts_with_query and row.search_rank < 0),
        row.search_rank >= 0,
        -max(sum(word in name for word in words) for name in names),
        not starts_with_query,
        row.search_rank,
        row.name,
    )
