import hashlib
from datetime import date

from aminote.products.models import ProductOrigin
from aminote.products.schemas import ProductLabel
from aminote.word_search.words import split_words

KEY_DIGEST_LENGTH = 16


def derive_key(product: ProductLabel) -> str:
    """The same brand and name is the same product, so a repeated import updates it."""
    identity = " ".join(f"{product.brand or ''} | {product.name}".casefold().split())
    return "n" + hashlib.sha256(identity.encode()).hexdigest()[:KEY_DIGEST_LENGTH]


def create_product_row(
    product: ProductLabel, origin: ProductOrigin, source: str, source_date: date
) -> dict[str, object]:
    name_words = " ".join(split_words(product.name))
    return product.model_dump(include=set(ProductLabel.model_fields)) | {
        "key": derive_key(product),
        "origin": origin,
        "added_amino_acids": [],
        "is_prepared": False,
        "source": source,
        "source_date": source_date,
        "name_words": name_words,
        "search_vector": " ".join([name_words, *split_words(product.brand or "")]),
    }
