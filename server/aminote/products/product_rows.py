import hashlib
import unicodedata
from datetime import date
from typing import Any

from aminote.health_records.enums import AminoAcid
from aminote.products.models import ProductOrigin
from aminote.products.schemas import ProductLabel, ProductResult
from aminote.word_search.words import split_words

KEY_DIGEST_LENGTH = 16
BLANK_AMINO_ACIDS = {amino_acid.value: None for amino_acid in AminoAcid}


def derive_key(product: ProductLabel) -> str:
    """The same brand and name is the same product, so a repeated import updates it."""
    text = unicodedata.normalize("NFC", f"{product.brand or ''} | {product.name}")
    identity = " ".join(text.casefold().split())
    return "n" + hashlib.sha256(identity.encode()).hexdigest()[:KEY_DIGEST_LENGTH]


def create_product_row(
    product: ProductLabel, origin: ProductOrigin, source: str, source_date: date
) -> dict[str, object]:
    name_words = " ".join(split_words(product.name))
    label, serving = product.label, product.serving
    return {
        **product.model_dump(include={"name", "brand", "is_formula", "contains_aspartame"}),
        **label.model_dump(exclude={"values"}),
        **label.values.model_dump(include={"protein", "kcal"}),
        "amino_acids": label.values.model_dump(exclude={"protein", "kcal"}, exclude_none=True),
        "serving_label": serving.label if serving else "",
        "serving_grams": serving.grams if serving else None,
        "key": derive_key(product),
        "origin": origin,
        "added_amino_acids": [],
        "is_prepared": False,
        "source": source,
        "source_date": source_date,
        "name_words": name_words,
        "search_vector": " ".join([name_words, *split_words(product.brand or "")]),
    }


def convert_product_row(row: dict[str, Any]) -> ProductResult:
    values = (
        BLANK_AMINO_ACIDS | row["amino_acids"] | {"protein": row["protein"], "kcal": row["kcal"]}
    )
    serving = {"label": row["serving_label"], "grams": row["serving_grams"]}
    return ProductResult.model_validate(
        row | {"label": row | {"values": values}, "serving": serving if serving["grams"] else None}
    )
