from collections.abc import Sequence
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Row,
    Select,
    Text,
    TextClause,
    bindparam,
    cast,
    exists,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Session

from aminote.products.barcodes import normalize_barcode
from aminote.products.models import IS_CURATED, Product, ProductOrigin
from aminote.products.product_rows import convert_product_row
from aminote.products.schemas import ProductResult, ProductSearchResult
from aminote.word_search.service import MAX_WORD_COUNT, MIN_QUERY_LENGTH
from aminote.word_search.words import split_words

MAX_RESULT_COUNT = 20
MAX_CANDIDATE_COUNT = 30
# A shorter prefix matches so many words that the index gives no benefit.
MIN_PREFIX_LENGTH = 3
LAST_CHARACTER = "\U0010ffff"

SELECT_PRODUCTS = select(
    (cast(Product.origin, Text) + ":" + Product.key).label("id"),
    *(column for column in Product.__table__.columns if column.name != "search_vector"),
)
HAS_NAME_PREFIX = (Product.name_words >= bindparam("prefix")) & (
    Product.name_words < bindparam("prefix_end")
)


def match_words(parameter_name: str) -> ColumnElement[bool]:
    # The subquery hides the words from the planner, which would scan the table for common ones.
    text_query = select(cast(bindparam(parameter_name), TSQUERY)).scalar_subquery()
    return Product.search_vector.bool_op("@@")(text_query)


def select_candidates(*conditions: ColumnElement[bool] | TextClause) -> Select[Any]:
    return SELECT_PRODUCTS.where(*conditions).limit(MAX_CANDIDATE_COUNT)


# PostgreSQL runs the branches in order and stops at the limit. A common word begins enough names
# to fill it from the B-tree, so its tens of thousands of other matches are never collected.
# Whole words come before a last word's completions, which are several times slower to collect.
SELECT_BY_WORDS = union_all(
    select_candidates(IS_CURATED, match_words("prefix_query")),
    select_candidates(HAS_NAME_PREFIX).order_by(Product.name_words),
    select_candidates(match_words("word_query")),
    select_candidates(match_words("prefix_query")),
).limit(MAX_CANDIDATE_COUNT)
SELECT_BY_BARCODE = SELECT_PRODUCTS.where(Product.key == bindparam("barcode"))


def get_sort_key(row: Row[Any], words: Sequence[str]) -> tuple[object, ...]:
    """The operator's products first, then whole words, short names and recent labels."""
    name_words = row.name_words.split()
    return (
        row.origin == ProductOrigin.USDA,
        -sum(word in name_words for word in words),
        len(set(name_words)),
        -row.source_date.toordinal(),
        row.id,
    )


def find_products(session: Session, query: str) -> list[ProductResult]:
    """Typos are not corrected: among this many brands, a near miss is another product."""
    words = split_words(query)[:MAX_WORD_COUNT]
    if barcode := normalize_barcode(query):
        rows = session.execute(SELECT_BY_BARCODE, {"barcode": barcode}).all()
    elif len("".join(words)) >= MIN_QUERY_LENGTH:
        prefix = " ".join(words)
        suffix = ":*" if len(words[-1]) >= MIN_PREFIX_LENGTH else ""
        parameters = {
            "word_query": " & ".join(words),
            "prefix_query": " & ".join(words) + suffix,
            "prefix": prefix,
            "prefix_end": prefix + LAST_CHARACTER,
        }
        rows = session.execute(SELECT_BY_WORDS, parameters).all()
    else:
        return []
    unique_rows = {row.id: row for row in rows}.values()
    sorted_rows = sorted(unique_rows, key=lambda row: get_sort_key(row, words))
    return [convert_product_row(row._asdict()) for row in sorted_rows[:MAX_RESULT_COUNT]]


def search_catalog(session: Session, query: str) -> ProductSearchResult:
    products = find_products(session, query)
    is_catalog_empty = not products and not session.scalar(select(exists(Product)))
    return ProductSearchResult(products=products, is_catalog_empty=is_catalog_empty)
