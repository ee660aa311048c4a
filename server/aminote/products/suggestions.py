from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from aminote.auth.users import lock_user
from aminote.bulk import upsert_rows
from aminote.errors import NotFoundError
from aminote.limits import MAX_PENDING_SUGGESTIONS
from aminote.places.suggestions import SuggestionLimitReachedError
from aminote.products.models import Product, ProductOrigin, ProductSuggestion
from aminote.products.product_rows import create_product_row, derive_key
from aminote.products.schemas import PendingProduct, ProductLabelInput

SOURCE = "A family, from the label"


def convert_suggestion(suggestion: ProductSuggestion) -> PendingProduct:
    return PendingProduct(id=suggestion.id, **suggestion.data)


def list_suggestions(session: Session, user_id: UUID | None = None) -> list[PendingProduct]:
    """Oldest first. Without `user_id`, lists everyone's."""
    statement = select(ProductSuggestion).order_by(ProductSuggestion.created_at)
    if user_id is not None:
        statement = statement.where(ProductSuggestion.user_id == user_id)
    return [convert_suggestion(suggestion) for suggestion in session.scalars(statement)]


def withdraw_suggestion(session: Session, user_id: UUID, suggestion_id: UUID) -> None:
    session.execute(
        delete(ProductSuggestion).where(
            ProductSuggestion.id == suggestion_id, ProductSuggestion.user_id == user_id
        )
    )


def create_suggestion(session: Session, user_id: UUID, data: ProductLabelInput) -> PendingProduct:
    """Replaces the user's pending suggestion of the same product.

    The new one has a new ID, so the operator cannot approve values that changed after the review.
    """
    lock_user(session, user_id)
    pending_products = list_suggestions(session, user_id)
    earlier_ids = [other.id for other in pending_products if derive_key(other) == derive_key(data)]
    if len(pending_products) - len(earlier_ids) >= MAX_PENDING_SUGGESTIONS:
        raise SuggestionLimitReachedError
    for suggestion_id in earlier_ids:
        withdraw_suggestion(session, user_id, suggestion_id)
    suggestion = ProductSuggestion(user_id=user_id, data=data.model_dump())
    session.add(suggestion)
    session.flush()
    return convert_suggestion(suggestion)


def remove_suggestion(session: Session, suggestion_id: UUID) -> ProductSuggestion:
    suggestion = session.get(ProductSuggestion, suggestion_id, with_for_update=True)
    if suggestion is None:
        raise NotFoundError(f"No pending suggestion has the ID {suggestion_id}.")
    session.delete(suggestion)
    return suggestion


def approve_suggestion(session: Session, suggestion_id: UUID) -> PendingProduct:
    """Publish the suggestion. The product keeps no link to its author."""
    suggestion = remove_suggestion(session, suggestion_id)
    product = convert_suggestion(suggestion)
    row = create_product_row(product, ProductOrigin.FAMILY, SOURCE, suggestion.created_at.date())
    upsert_rows(session, Product, [row])
    return product
