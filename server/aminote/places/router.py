from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from aminote.auth.dependencies import CurrentCaller
from aminote.database import DatabaseSession
from aminote.places import search, suggestions
from aminote.places.models import PlaceType
from aminote.places.schemas import (
    NearbyPlace,
    NearbyQuery,
    PendingPlace,
    PlaceResult,
    PlaceSuggestionData,
)
from aminote.word_search.service import SearchQuery

router = APIRouter(prefix="/places", tags=["places"])


@router.get("")
def search_places_by_city(
    city: SearchQuery,
    session: DatabaseSession,
    _caller: CurrentCaller,
    place_type: Annotated[PlaceType | None, Query(alias="type")] = None,
) -> list[PlaceResult]:
    """Places whose city starts with `city`, ignoring case, accents and punctuation.

    Without such a city, trailing words such as a state or a postal code are ignored.
    """
    return search.find_city_places(session, city, place_type)


@router.post("/nearby")
def search_nearby_places(
    query: NearbyQuery, session: DatabaseSession, _caller: CurrentCaller
) -> list[NearbyPlace]:
    """Places within nearbyRadiusMeters, nearest first.

    The coordinates travel in the body because proxies log URLs.
    """
    return search.find_nearby_places(session, query)


@router.get("/suggestions")
def list_place_suggestions(session: DatabaseSession, caller: CurrentCaller) -> list[PendingPlace]:
    """The caller's suggestions that await approval, newest first."""
    rows = suggestions.list_user_suggestions(session, caller.user_id)
    return [PendingPlace.model_validate(row) for row in rows]


@router.post("/suggestions", status_code=201)
def suggest_place(
    data: PlaceSuggestionData, session: DatabaseSession, caller: CurrentCaller
) -> PendingPlace:
    return PendingPlace.model_validate(suggestions.create_suggestion(session, caller.user_id, data))


@router.delete("/suggestions/{suggestionId}", status_code=204)
def withdraw_place_suggestion(
    suggestion_id: Annotated[UUID, Path(alias="suggestionId")],
    session: DatabaseSession,
    caller: CurrentCaller,
) -> None:
    suggestions.withdraw_suggestion(session, caller.user_id, suggestion_id)
