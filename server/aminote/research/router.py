from typing import Annotated

from fastapi import APIRouter, Body

from aminote.database import DatabaseSession
from aminote.profiles.access import ProfileAccess, authorize_member_by_query, require_action
from aminote.profiles.permissions import Action
from aminote.research import consent, contributions, preview
from aminote.research.schemas import (
    CategoryPreview,
    Consent,
    ConsentActivation,
    ConsentWithdrawal,
    ContributionResult,
)
from aminote.sync.notifications import notify_profiles_changed

router = APIRouter(prefix="/research", tags=["research"])

ViewAccess = Annotated[
    ProfileAccess, require_action(Action.VIEW_RESEARCH, authorize_member_by_query)
]
ManageAccess = Annotated[
    ProfileAccess, require_action(Action.MANAGE_RESEARCH, authorize_member_by_query)
]


@router.get("/consent")
def get_consent(access: ViewAccess, session: DatabaseSession) -> Consent:
    return consent.get_consent(session, access.profile_id)


@router.put("/consent")
def update_consent(
    body: Annotated[ConsentActivation | ConsentWithdrawal, Body(discriminator="status")],
    access: ManageAccess,
    session: DatabaseSession,
) -> Consent:
    """Unselecting a category deletes its contributions. Withdrawing keeps all of them."""
    if isinstance(body, ConsentActivation):
        consent.activate_consent(session, access, body)
    else:
        consent.withdraw_consent(session, access.profile_id)
    notify_profiles_changed(session, [access.profile_id])
    return consent.get_consent(session, access.profile_id)


@router.get("/preview")
def preview_contribution(access: ManageAccess, session: DatabaseSession) -> list[CategoryPreview]:
    """Shows what each category would share and how much it has, whatever the status of consent."""
    return preview.preview_categories(session, access.profile_id)


@router.post("/contribute")
def contribute_entries(access: ManageAccess, session: DatabaseSession) -> ContributionResult:
    """De-identifies the synced entries that changed since the last call, in selected categories."""
    return contributions.contribute_entries(session, access.profile_id)


@router.delete("/data")
def delete_contributed_data(access: ManageAccess, session: DatabaseSession) -> Consent:
    """Deletes every contribution of the profile and withdraws consent."""
    consent.delete_contributed_data(session, access.profile_id)
    notify_profiles_changed(session, [access.profile_id])
    return consent.get_consent(session, access.profile_id)
