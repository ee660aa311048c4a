import asyncio

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from aminote.auth import service
from aminote.auth.dependencies import CurrentCaller
from aminote.auth.schemas import CodeRequest, CodeResponse, SignInRequest, SignInResponse
from aminote.auth.sessions import end_session
from aminote.database import DatabaseSession, DatabaseSessionPool
from aminote.mail import MailUnavailableError
from aminote.rate_limits import ClientKey
from aminote.settings import Settings

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code")
async def request_code(
    body: CodeRequest, session_pool: DatabaseSessionPool, settings: Settings, client_key: ClientKey
) -> CodeResponse:
    """Emails a sign-in code. The response is the same whether or not the account exists."""
    async with session_pool.open_session() as session:
        challenge_id, code = await run_in_threadpool(
            service.create_challenge, session, settings, body.email, client_key
        )
    # A slow SMTP server must hold neither a database connection nor a thread that routes use.
    try:
        await asyncio.to_thread(service.send_code_email, settings, body.email, code)
    except MailUnavailableError:
        async with session_pool.open_session() as session:
            await run_in_threadpool(
                service.cancel_challenge, session, settings, challenge_id, body.email, client_key
            )
        raise
    return CodeResponse(challenge_id=challenge_id)


@router.post("/signin")
def sign_in(
    body: SignInRequest, session: DatabaseSession, settings: Settings, client_key: ClientKey
) -> SignInResponse:
    """Exchanges a challenge and its code for a token. The first sign-in creates the account."""
    return service.sign_in(session, settings, body, client_key)


@router.post("/signout", status_code=204)
def sign_out(caller: CurrentCaller, session: DatabaseSession) -> None:
    end_session(session, caller.session_id)
