from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from aminote.auth.errors import UnauthenticatedError
from aminote.auth.models import User
from aminote.installation import Installation


def get_or_create_user(session: Session, email: str) -> tuple[User, bool]:
    """Returns the user and whether this call created it."""
    # The ID derives from the address and a secret namespace. A user who is missing from a restored
    # backup therefore gets the same ID again, and the phone uploads the data that it kept.
    namespace = session.scalars(select(Installation.user_id_namespace)).one()
    created_id = session.scalar(
        insert(User)
        .values(id=uuid5(namespace, email), email=email)
        .on_conflict_do_nothing()
        .returning(User.id)
    )
    return session.scalars(select(User).where(User.email == email)).one(), created_id is not None


def lock_user(session: Session, user_id: UUID) -> User:
    """Serializes changes to the user's account and set of profiles. Call before `lock_profiles`."""
    user = session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise UnauthenticatedError
    return user
