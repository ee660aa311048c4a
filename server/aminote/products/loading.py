from pathlib import Path

from sqlalchemy import delete
from sqlalchemy.orm import Session

from aminote.errors import NotFoundError
from aminote.importing.errors import ImportFileError
from aminote.importing.import_file import DEFAULT_ENCODING, ProgressCallback, open_text
from aminote.importing.loading import store_rows
from aminote.products.csv_file import read_csv_products
from aminote.products.models import Product, ProductOrigin


def read_product_rows(
    path: Path, encoding: str = DEFAULT_ENCODING, on_progress: ProgressCallback | None = None
) -> list[dict[str, object]]:
    """A row that is repeated unchanged counts once."""
    entries_by_key: dict[object, tuple[int, dict[str, object]]] = {}
    with open_text(path, on_progress, encoding) as text:
        for line_number, row in read_csv_products(text):
            first_line_number, first_row = entries_by_key.setdefault(row["key"], (line_number, row))
            if row != first_row:
                raise ImportFileError(
                    f"the product of line {first_line_number} is listed again with other values",
                    line_number,
                )
    if not entries_by_key:
        raise ImportFileError("the file has no products")
    return [row for _line_number, row in entries_by_key.values()]


def store_operator_products(
    session: Session, rows: list[dict[str, object]], *, replaces_all: bool
) -> None:
    if replaces_all:
        session.execute(delete(Product).where(Product.origin == ProductOrigin.OPERATOR))
    store_rows(session, Product, rows)


def remove_product(session: Session, product_id: str) -> str:
    """Return the product's name."""
    origin, _, key = product_id.partition(":")
    product = session.get(Product, (key, origin)) if origin in list(ProductOrigin) else None
    if product is None:
        raise NotFoundError(f"No product has the ID {product_id!r}.")
    session.delete(product)
    return product.name
