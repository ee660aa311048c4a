"""Consent moves from none to active to withdrawn.

Functions that write require the profile's lock. Contribution takes the same lock, so nothing is
stored after a withdrawal or a change of categories has committed.
"""

import secrets
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from aminote.clock import get_current_time
from aminote.profiles.access import ProfileAccess
from aminote.research.deidentification import get_shared_entities
from aminote.research.errors import ConsentRequiredError
from aminote.research.models import ConsentStatus, ResearchCategory, ResearchConsent, ResearchLink
from aminote.research.schemas import Consent, ConsentActivation

PSEUDONYM_BYTES = 12
MAX_REFERENCE_SHIFT_DAYS = 3650


def generate_reference_date() -> date:
    return get_current_time().date() - timedelta(secrets.randbelow(MAX_REFERENCE_SHIFT_DAYS))


def assign_new_identity(consent: ResearchConsent) -> None:
    # The prefix stops a spreadsheet from reading the pseudonym as a number.
    consent.pseudonym = f"p{secrets.token_hex(PSEUDONYM_BYTES)}"
    consent.reference_date = generate_reference_date()


def get_consent(session: Session, profile_id: UUID) -> Consent:
    consent = session.get(ResearchConsent, profile_id)
    if consent is None:
        return Consent(
            status=ConsentStatus.NONE, categories=[], updated_at=None, contributed_count=0
        )
    return Consent(
        status=consent.status,
        categories=consent.categories,
        updated_at=consent.updated_at,
        contributed_count=session.scalar(
            select(func.count()).where(ResearchLink.profile_id == profile_id)
        ),
    )


def activate_consent(session: Session, access: ProfileAccess, request: ConsentActivation) -> None:
    consent = session.get(ResearchConsent, access.profile_id)
    is_active = consent is not None and consent.status is ConsentStatus.ACTIVE
    if not (is_active or request.is_confirmed):
        raise ConsentRequiredError
    if consent is None:
        consent = ResearchConsent(profile_id=access.profile_id)
        assign_new_identity(consent)

    consent.status = ConsentStatus.ACTIVE
    consent.categories = [
        category for category in ResearchCategory if category in request.categories
    ]
    consent.signed_by = access.user_id
    consent.updated_at = get_current_time()
    # A newly selected category includes past entries.
    consent.contributed_sequence = 0
    session.add(consent)
    session.execute(
        delete(ResearchLink).where(
            ResearchLink.profile_id == access.profile_id,
            ResearchLink.entity.not_in(get_shared_entities(consent.categories)),
        )
    )


def withdraw_consent(session: Session, profile_id: UUID) -> None:
    consent = session.get(ResearchConsent, profile_id)
    if consent is not None and consent.status is ConsentStatus.ACTIVE:
        consent.status = ConsentStatus.WITHDRAWN
        consent.updated_at = get_current_time()


def delete_contributed_data(session: Session, profile_id: UUID) -> None:
    """Also withdraws. Later contributions cannot be matched with earlier exports by pseudonym."""
    consent = session.get(ResearchConsent, profile_id)
    if consent is not None:
        withdraw_consent(session, profile_id)
        assign_new_identity(consent)
        session.execute(delete(ResearchLink).where(ResearchLink.profile_id == profile_id))


def reset_all_consents(session: Session) -> None:
    """A restore undoes later withdrawals and deletions, so every owner must confirm again."""
    for consent in session.scalars(select(ResearchConsent)).all():
        delete_contributed_data(session, consent.profile_id)
