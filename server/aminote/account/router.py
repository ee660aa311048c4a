from fastapi import APIRouter

from aminote.account import service
from aminote.account.schemas import Account, AccountUpdate
from aminote.auth.dependencies import CurrentCaller
from aminote.database import DatabaseSession

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(caller: CurrentCaller, session: DatabaseSession) -> Account:
    return Account.model_validate(service.get_user(session, caller.user_id))


@router.patch("")
def update_account(body: AccountUpdate, caller: CurrentCaller, session: DatabaseSession) -> Account:
    """Sets the name that care teams see."""
    return Account.model_validate(service.rename_user(session, caller.user_id, body.display_name))


@router.delete("", status_code=204)
def delete_account(caller: CurrentCaller, session: DatabaseSession) -> None:
    """Deletes the account, its sessions, its memberships and every profile that it owns."""
    service.delete_account(session, caller.user_id)
