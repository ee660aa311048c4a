"""Sign-in by emailed code."""

import secrets
from datetime import timedelta
from uuid import UUID

from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from aminote import limits
from aminote.account.schemas import Account
from aminote.auth.errors import CodeExpiredError, CodeIncorrectError
from aminote.auth.models import SignInChallenge
from aminote.auth.schemas import SignInRequest, SignInResponse
from aminote.auth.sessions import start_session
from aminote.auth.users import get_or_create_user
from aminote.clock import get_current_time
from aminote.mail import send_email
from aminote.rate_limits import DAY, HOUR, RateLimit, RateLimiter
from aminote.settings import ApiSettings

MAX_ATTEMPTS_PER_CODE = 5
MAX_FAILURES_PER_ADDRESS_PER_DAY = 20
# An address's limit from all clients is this multiple of its limit from one client, so that one
# attacker cannot lock its owner out.
ALL_CLIENTS_FACTOR = 5


def get_send_limits(settings: ApiSettings, email: str, client_key: str) -> list[RateLimit]:
    address_limit = settings.sign_in_codes_per_address_per_hour
    return [
        RateLimit(f"code-client:{client_key}", settings.sign_in_codes_per_client_per_hour, HOUR),
        RateLimit(f"code-address-client:{email}:{client_key}", address_limit, HOUR),
        RateLimit(f"code-address:{email}", address_limit * ALL_CLIENTS_FACTOR, HOUR),
    ]


def get_attempt_limits(email: str, client_key: str) -> list[RateLimit]:
    address_limit = MAX_FAILURES_PER_ADDRESS_PER_DAY
    return [
        RateLimit(f"attempt-address-client:{email}:{client_key}", address_limit, DAY),
        RateLimit(f"attempt-address:{email}", address_limit * ALL_CLIENTS_FACTOR, DAY),
    ]


def create_challenge(
    session: Session, settings: ApiSettings, email: str, client_key: str
) -> tuple[UUID, str]:
    """Returns the challenge's ID and its code."""
    RateLimiter(session, settings).consume(get_send_limits(settings, email, client_key))
    code = "".join(secrets.choice("0123456789") for _ in range(limits.SIGN_IN_CODE_LENGTH))
    challenge = SignInChallenge(
        email=email,
        code_hash=pbkdf2_sha256.hash(code),
        expires_at=get_current_time() + timedelta(minutes=limits.SIGN_IN_CODE_MINUTES),
    )
    session.add(challenge)
    session.flush()
    return challenge.id, code


def cancel_challenge(
    session: Session, settings: ApiSettings, challenge_id: UUID, email: str, client_key: str
) -> None:
    """Deletes a challenge whose code was not sent, so that it counts toward no limit."""
    session.execute(delete(SignInChallenge).where(SignInChallenge.id == challenge_id))
    RateLimiter(session, settings).revert_hits(get_send_limits(settings, email, client_key))


def send_code_email(settings: ApiSettings, email: str, code: str) -> None:
    send_email(
        settings,
        recipient=email,
        subject="Your Aminote sign-in code",
        body=(
            f"Your Aminote sign-in code is {code}\n\n"
            f"It works once, for the next {limits.SIGN_IN_CODE_MINUTES} minutes. "
            "Please don't share it with anyone.\n\n"
            "If you didn't ask for a code, you can ignore this email.\n"
        ),
    )


def sign_in(
    session: Session, settings: ApiSettings, request: SignInRequest, client_key: str
) -> SignInResponse:
    is_requested_challenge = SignInChallenge.id == request.challenge_id
    challenge = session.scalar(
        update(SignInChallenge)
        .where(
            is_requested_challenge,
            SignInChallenge.expires_at > get_current_time(),
            SignInChallenge.attempt_count < MAX_ATTEMPTS_PER_CODE,
        )
        .values(attempt_count=SignInChallenge.attempt_count + 1)
        .returning(SignInChallenge)
    )
    if challenge is None:
        raise CodeExpiredError

    # The attempt is committed before the comparison, so parallel guesses cannot exceed the limits.
    rate_limiter = RateLimiter(session, settings)
    attempt_limits = get_attempt_limits(challenge.email, client_key)
    rate_limiter.consume(attempt_limits)
    if not pbkdf2_sha256.verify(request.code, challenge.code_hash):
        raise CodeIncorrectError

    deleted_id = session.scalar(
        delete(SignInChallenge).where(is_requested_challenge).returning(SignInChallenge.id)
    )
    if deleted_id is None:
        raise CodeExpiredError
    rate_limiter.revert_hits(attempt_limits)

    user, is_new = get_or_create_user(session, challenge.email)
    token = start_session(session, settings, user.id, request.device_name)
    return SignInResponse(token=token, is_new=is_new, user=Account.model_validate(user))


def delete_expired_challenges(session: Session) -> None:
    session.execute(delete(SignInChallenge).where(SignInChallenge.expires_at <= get_current_time()))
