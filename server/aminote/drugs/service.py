from collections.abc import Sequence
from itertools import pairwise

from sqlalchemy.orm import Session

from aminote.drugs.models import Drug
from aminote.word_search.service import search_rows
from aminote.word_search.words import split_words


def find_drugs(session: Session, query: str) -> list[Drug]:
    """Return the best matches. A different drug is a worse answer than none."""
    words = split_words(query)
    return [drug for drug in search_rows(session, Drug, query) if fits_last_letter(drug, words)]


def fits_last_letter(drug: Drug, words: Sequence[str]) -> bool:
    """The word search ignores a final letter, but "vitamin c" is not "vitamin B9"."""
    if len(words) == 1 or len(words[-1]) > 1 or not words[-1].isalpha() or drug.is_named_in(words):
        return True
    return any(
        first.startswith(words[-2]) and second.startswith(words[-1])
        for name in drug.split_names()
        for first, second in pairwise(name)
    )
