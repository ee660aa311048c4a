from difflib import SequenceMatcher

from sqlalchemy import delete, func, insert, literal, select, text
from sqlalchemy.orm import Session

from aminote.word_search.models import SUFFIX_LENGTH, TIER_CONDITIONS, SearchableRow, SearchWord
from aminote.word_search.prefixes import build_prefix_filter

MIN_CORRECTABLE_LENGTH = 4
LONG_WORD_LENGTH = 9
MIN_SIMILARITY = 0.74
MAX_CANDIDATE_COUNT = 30
# Makes a whole word win over the start of a longer word that is as similar.
PREFIX_PENALTY = 0.08


def refresh_search_index(session: Session, model: type[SearchableRow]) -> None:
    """Call after the table's rows change."""
    table_name = model.__tablename__
    statistics = func.ts_stat(str(select(model.search_vector))).table_valued("word", "ndoc")
    session.execute(delete(SearchWord).where(SearchWord.table_name == table_name))
    session.execute(
        insert(SearchWord).from_select(
            ["table_name", "word", "suffix", "row_count"],
            select(
                literal(table_name),
                statistics.c.word,
                func.right(statistics.c.word, SUFFIX_LENGTH),
                statistics.c.ndoc,
            ),
        )
    )
    # Until autovacuum runs, every search would scan the pending list and use a stale plan.
    for tier in TIER_CONDITIONS:
        session.execute(select(func.gin_clean_pending_list(f"{table_name}_{tier}_search_idx")))
    session.execute(text(f"ANALYZE {table_name}, {SearchWord.__tablename__}"))


def count_prefix_matches(session: Session, model: type[SearchableRow], prefix: str) -> int:
    """Return an upper bound on the number of rows with a word that starts with `prefix`."""
    return session.scalars(
        select(func.coalesce(func.sum(SearchWord.row_count), 0)).where(
            SearchWord.table_name == model.__tablename__,
            build_prefix_filter(SearchWord.word, prefix),
        )
    ).one()


def correct_word(session: Session, model: type[SearchableRow], word: str) -> str | None:
    """Return the vocabulary word that `word`, possibly unfinished, most likely misspells."""
    # A wrong strength must not become another one.
    if len(word) < MIN_CORRECTABLE_LENGTH or not word.isalpha():
        return None
    max_distance = 3 if len(word) >= LONG_WORD_LENGTH else 2
    distance = func.least(
        func.levenshtein_less_equal(SearchWord.word, word, max_distance),
        func.levenshtein_less_equal(func.left(SearchWord.word, len(word)), word, max_distance) + 1,
    )
    candidates = session.scalars(
        select(SearchWord.word)
        .where(
            SearchWord.table_name == model.__tablename__,
            # A typo rarely changes both ends of a word, and each end has an index.
            build_prefix_filter(SearchWord.word, word[0])
            | (SearchWord.suffix == word[-SUFFIX_LENGTH:]),
            # People omit letters far more often than they add them.
            func.length(SearchWord.word)
            >= max(MIN_CORRECTABLE_LENGTH, len(word) - max_distance + 1),
            distance <= max_distance,
        )
        .order_by(distance, SearchWord.row_count.desc(), SearchWord.word)
        .limit(MAX_CANDIDATE_COUNT)
    )
    best_word = max(candidates, key=lambda candidate: get_similarity(word, candidate), default=None)
    return best_word if best_word and get_similarity(word, best_word) >= MIN_SIMILARITY else None


def get_similarity(word: str, candidate: str) -> float:
    return max(
        SequenceMatcher(None, word, candidate).ratio(),
        SequenceMatcher(None, word, candidate[: len(word)]).ratio() - PREFIX_PENALTY,
    )
