from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from aminote.account import service
from aminote.account.schemas import Account, AccountUpdate, SignedInPhone
from aminote.auth.dependencies import CurrentCaller
from aminote.auth.sessions import list_sessions
from aminote.database import DatabaseSession
from aminote.restore.receipts import AccountDeleted, Receipts

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(caller: CurrentCaller, session: DatabaseSession) -> Account:
    return Account.model_validate(service.get_user(session, caller.user_id))


@router.patch("")
def update_account(body: AccountUpdate, caller: CurrentCaller, session: DatabaseSession) -> Account:
    """Sets the name that care teams see."""
    return Account.model_validate(service.rename_user(session, caller.user_id, body.display_name))


@router.delete("", status_code=204)
def delete_account(caller: CurrentCaller, session: DatabaseSession, receipts: Receipts) -> None:
    """Deletes the account, its sessions, its memberships and every profile that it owns."""
    profile_ids = service.delete_account(session, caller.user_id)
    receipts.issue_receipt(AccountDeleted(user_id=caller.user_id, profile_ids=profile_ids))


@router.get("/sessions")
def list_phones(caller: CurrentCaller, session: DatabaseSession) -> list[SignedInPhone]:
    return [
        SignedInPhone(
            id=row.id,
            device_name=row.device_name,
            last_used_at=row.last_used_at,
            is_current=row.id == caller.session_id,
        )
        for row in list_sessions(session, caller.user_id)
    ]


@router.delete("/sessions/{sessionId}", status_code=204)
def sign_out_phone(
    session_id: Annotated[UUID, Path(alias="sessionId")],
    caller: CurrentCaller,
    session: DatabaseSession,
) -> None:
    """The phone's next request is answered with `session_revoked`."""
    service.sign_out_phone(session, caller.user_id, session_id)
