import re
import tomllib
import unicodedata
from collections.abc import Iterable
from functools import cache
from pathlib import Path

# Letters and digits are separate words, so "B12" matches "B 12" and "100mg" matches "100 MG".
WORD_PATTERN = re.compile(r"[a-z]{1,60}|[0-9]{1,12}(?:\.[0-9]{1,12})?")
STOP_WORDS = frozenset({"and", "the", "of", "in", "for", "to", "or", "with"}) | {
    # Each is in about half of all ICD-10-CM labels.
    "encounter",
    "unspecified",
}
MIN_PLURAL_LENGTH = 4
RELATED_WORDS_PATH = Path(__file__).parent / "data" / "related_words.toml"


def split_words(text: str) -> list[str]:
    """Return the words of `text` without case, accents, apostrophes or a plural "s"."""
    if not text.isascii():
        decomposed_text = unicodedata.normalize("NFKD", text.replace("\u2019", "'"))
        text = "".join(char for char in decomposed_text if not unicodedata.combining(char))
    return [
        word.removesuffix("s") if len(word) >= MIN_PLURAL_LENGTH else word
        for word in WORD_PATTERN.findall(text.lower().replace("'", ""))
        if word not in STOP_WORDS
    ]


@cache
def load_related_words() -> dict[str, list[str]]:
    table = tomllib.loads(RELATED_WORDS_PATH.read_text(encoding="utf-8"))
    return {split_words(word)[0]: split_words(related) for word, related in table.items()}


def build_search_vector(names: Iterable[str]) -> str:
    """Return the `tsvector` literal of every word in `names` and of its related words."""
    words = split_words(" ".join(names))
    related_words = load_related_words()
    return " ".join(words + [related for word in words for related in related_words.get(word, ())])
