from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from aminote.auth.dependencies import CurrentCaller
from aminote.database import DatabaseSession
from aminote.products import search, suggestions
from aminote.products.schemas import PendingProduct, ProductLabelInput, ProductSearchResult
from aminote.word_search.service import SearchQuery

router = APIRouter(prefix="/products", tags=["products"])


@router.get("")
def search_products(
    query: SearchQuery, session: DatabaseSession, _caller: CurrentCaller
) -> ProductSearchResult:
    """Finds products by the words of their name and brand, or by a barcode number."""
    return search.search_catalog(session, query)


@router.get("/suggestions")
def list_product_suggestions(
    session: DatabaseSession, caller: CurrentCaller
) -> list[PendingProduct]:
    """The caller's suggestions that await approval, oldest first."""
    return suggestions.list_suggestions(session, caller.user_id)


@router.post("/suggestions", status_code=201)
def suggest_product(
    data: ProductLabelInput, session: DatabaseSession, caller: CurrentCaller
) -> PendingProduct:
    """Replaces the caller's pending suggestion with the same brand and name."""
    return suggestions.create_suggestion(session, caller.user_id, data)


@router.delete("/suggestions/{suggestionId}", status_code=204)
def withdraw_product_suggestion(
    suggestion_id: Annotated[UUID, Path(alias="suggestionId")],
    session: DatabaseSession,
    caller: CurrentCaller,
) -> None:
    suggestions.withdraw_suggestion(session, caller.user_id, suggestion_id)
