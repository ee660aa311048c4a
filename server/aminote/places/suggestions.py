from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from aminote.auth.users import lock_user
from aminote.errors import AminoteError, ErrorCode, NotFoundError
from aminote.limits import MAX_PENDING_SUGGESTIONS
from aminote.places.cities import normalize_city
from aminote.places.models import Place, PlaceSuggestion
from aminote.places.schemas import PlaceSuggestionData


class SuggestionLimitReachedError(AminoteError):
    status, code = 409, ErrorCode.SUGGESTION_LIMIT_REACHED
    default_message = "The user has reached maxPendingSuggestions."


def list_user_suggestions(session: Session, user_id: UUID) -> Sequence[PlaceSuggestion]:
    return session.scalars(
        select(PlaceSuggestion)
        .where(PlaceSuggestion.user_id == user_id)
        .order_by(PlaceSuggestion.created_at.desc())
    ).all()


def list_all_suggestions(session: Session) -> Sequence[PlaceSuggestion]:
    return session.scalars(select(PlaceSuggestion).order_by(PlaceSuggestion.created_at)).all()


def create_suggestion(
    session: Session, user_id: UUID, data: PlaceSuggestionData
) -> PlaceSuggestion:
    lock_user(session, user_id)
    pending_suggestions = list_user_suggestions(session, user_id)
    # A phone that missed the response sends the same suggestion again.
    for suggestion in pending_suggestions:
        if PlaceSuggestionData.model_validate(suggestion) == data:
            return suggestion
    if len(pending_suggestions) >= MAX_PENDING_SUGGESTIONS:
        raise SuggestionLimitReachedError
    suggestion = PlaceSuggestion(user_id=user_id, **data.model_dump())
    session.add(suggestion)
    session.flush()
    return suggestion


def withdraw_suggestion(session: Session, user_id: UUID, suggestion_id: UUID) -> None:
    session.execute(
        delete(PlaceSuggestion).where(
            PlaceSuggestion.id == suggestion_id, PlaceSuggestion.user_id == user_id
        )
    )


def remove_suggestion(session: Session, suggestion_id: UUID) -> PlaceSuggestionData:
    """Return what the removed suggestion held."""
    suggestion = session.get(PlaceSuggestion, suggestion_id, with_for_update=True)
    if suggestion is None:
        raise NotFoundError(f"No pending suggestion has the ID {suggestion_id}.")
    session.delete(suggestion)
    return PlaceSuggestionData.model_validate(suggestion)


def approve_suggestion(
    session: Session, suggestion_id: UUID, latitude: float, longitude: float
) -> Place:
    """Publish the suggestion. The place keeps no link to its author."""
    data = remove_suggestion(session, suggestion_id)
    place = Place(
        id=suggestion_id,
        latitude=latitude,
        longitude=longitude,
        city_key=normalize_city(data.city),
        is_imported=False,
        **data.model_dump(),
    )
    session.add(place)
    session.flush()
    return place
