from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from aminote.auth.dependencies import CurrentCaller
from aminote.care_team import invites, members, models
from aminote.care_team.schemas import (
    AcceptedInvite,
    AcceptInviteRequest,
    ConfirmMembersRequest,
    Invite,
    InviteRequest,
)
from aminote.database import DatabaseSession
from aminote.profiles import service
from aminote.profiles.access import ProfileAccess, require_action
from aminote.profiles.permissions import Action
from aminote.profiles.schemas import Member
from aminote.rate_limits import DAY, HOUR, ClientKey, RateLimit, RequestRateLimiter
from aminote.restore.receipts import MembershipEnded, Receipts
from aminote.settings import Settings

MAX_INVITE_EMAILS_PER_USER_PER_DAY = 50
MAX_INVITE_FAILURES_PER_USER_PER_HOUR = 10

router = APIRouter(tags=["care team"])

InviteId = Annotated[UUID, Path(alias="inviteId")]
ViewAccess = Annotated[ProfileAccess, require_action(Action.VIEW_TEAM)]
ManageAccess = Annotated[ProfileAccess, require_action(Action.MANAGE_TEAM)]


def limit_invite_emails(caller: CurrentCaller, rate_limiter: RequestRateLimiter) -> None:
    """A route-level dependency, so that it commits before the access check takes its lock."""
    rate_limiter.consume(
        [RateLimit(f"invite-email:{caller.user_id}", MAX_INVITE_EMAILS_PER_USER_PER_DAY, DAY)]
    )


def serialize_invite(invite: models.Invite) -> Invite:
    return Invite.model_validate(invite).model_copy(update={"status": invite.current_status})


@router.get("/profiles/{profileId}/members")
def list_members(access: ViewAccess, session: DatabaseSession) -> list[Member]:
    return service.list_members(session, access.profile_id)


@router.delete("/profiles/{profileId}/members/{userId}", status_code=204)
def remove_member(
    user_id: Annotated[UUID, Path(alias="userId")],
    access: ViewAccess,
    session: DatabaseSession,
    receipts: Receipts,
) -> None:
    """The owner removes a member, or a member leaves by passing their own ID."""
    members.remove_member(session, access, user_id)
    receipts.issue_receipt(MembershipEnded(profile_id=access.profile_id, user_id=user_id))


@router.post("/profiles/{profileId}/members/confirm", status_code=204)
def confirm_members(
    body: ConfirmMembersRequest, access: ManageAccess, session: DatabaseSession
) -> None:
    """After a restore, gives the listed members their access again. It adds nobody."""
    members.confirm_members(session, access.profile_id, body.members)


@router.get("/profiles/{profileId}/invites")
def list_invites(access: ManageAccess, session: DatabaseSession) -> list[Invite]:
    """Lists pending and expired invites."""
    return list(map(serialize_invite, invites.list_open_invites(session, access.profile_id)))


@router.post(
    "/profiles/{profileId}/invites", status_code=201, dependencies=[Depends(limit_invite_emails)]
)
def create_invite(body: InviteRequest, access: ManageAccess, session: DatabaseSession) -> Invite:
    return serialize_invite(invites.create_invite(session, access.profile_id, body))


@router.post(
    "/profiles/{profileId}/invites/{inviteId}/resend", dependencies=[Depends(limit_invite_emails)]
)
def resend_invite(invite_id: InviteId, access: ManageAccess, session: DatabaseSession) -> Invite:
    """Queues the email again and restarts the validity period. An expired code is replaced."""
    return serialize_invite(invites.resend_invite(session, access.profile_id, invite_id))


@router.delete("/profiles/{profileId}/invites/{inviteId}", status_code=204)
def revoke_invite(invite_id: InviteId, access: ManageAccess, session: DatabaseSession) -> None:
    invites.revoke_invite(session, access.profile_id, invite_id)


@router.post("/invites/accept")
def accept_invite(
    body: AcceptInviteRequest,
    caller: CurrentCaller,
    client_key: ClientKey,
    rate_limiter: RequestRateLimiter,
    session: DatabaseSession,
    settings: Settings,
) -> AcceptedInvite:
    """Joins the code's profile in its role. Any signed-in user who has the code can accept."""
    failure_limits = [
        RateLimit(f"invite-user:{caller.user_id}", MAX_INVITE_FAILURES_PER_USER_PER_HOUR, HOUR),
        RateLimit(
            f"invite-client:{client_key}", settings.invite_failures_per_client_per_hour, HOUR
        ),
    ]
    rate_limiter.consume(failure_limits)
    accepted_invite = members.accept_invite(session, caller.user_id, body.code)
    rate_limiter.revert_hits(failure_limits)
    return accepted_invite
