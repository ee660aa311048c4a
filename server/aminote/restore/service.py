from uuid import UUID

from sqlalchemy import delete, true, update
from sqlalchemy.orm import Session

from aminote.auth.models import SignInChallenge
from aminote.auth.sessions import expire_sessions
from aminote.care_team.models import Invite
from aminote.installation import rotate_epoch
from aminote.profiles.models import Membership, Role
from aminote.research.consent import reset_all_consents


def prepare_restored_database(session: Session) -> UUID:
    """Ends every grant that may have been withdrawn since the backup. Returns the new epoch."""
    expire_sessions(session, true())
    for model in (SignInChallenge, Invite):
        session.execute(delete(model))
    session.execute(
        update(Membership)
        .where(Membership.role != Role.OWNER)
        .values(is_confirmed=False, is_offered_ownership=False)
    )
    reset_all_consents(session)
    return rotate_epoch(session)
