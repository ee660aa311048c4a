import re
import unicodedata

# Letters that Unicode does not decompose into a base letter and an accent.
BASE_LETTERS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ð": "d", "þ": "th", "æ": "ae", "œ": "oe", "\u0131": "i"}
)


def normalize_city(city: str) -> str:
    """Return `city` without case, accents, spaces or punctuation: "St. Pölten" is "stpolten"."""
    decomposed_city = unicodedata.normalize("NFKD", city).casefold().translate(BASE_LETTERS)
    return re.sub(r"[\W_]", "", decomposed_city)


def list_leading_city_keys(query: str) -> list[str]:
    """Return the keys of `query` without its last words: "San Jose, CA" gives "san", "sanjose"."""
    return [normalize_city(query[: match.start()]) for match in re.finditer(r"\b[,\s]+", query)]
