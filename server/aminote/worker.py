"""Background jobs. Several workers can run at once."""

from datetime import UTC

from apscheduler.schedulers.blocking import BlockingScheduler
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from aminote.auth.service import delete_expired_challenges
from aminote.auth.sessions import expire_idle_sessions
from aminote.care_team.invite_emails import send_next_invite_email
from aminote.care_team.invites import expire_invites
from aminote.care_team.members import delete_ended_memberships
from aminote.clock import get_current_time
from aminote.rate_limits import delete_expired_counters
from aminote.settings import MailSettings

EMAIL_INTERVAL_SECONDS = 2
EXPIRY_INTERVAL_SECONDS = 600


def send_invite_emails(engine: Engine, settings: MailSettings) -> None:
    """Commits after each email, so that a crash repeats one at most."""
    with Session(engine) as session:
        while send_next_invite_email(session, settings):
            session.commit()


def remove_expired_rows(engine: Engine) -> None:
    for job in (
        expire_invites,
        delete_ended_memberships,
        delete_expired_challenges,
        expire_idle_sessions,
        delete_expired_counters,
    ):
        with Session(engine) as session, session.begin():
            job(session)


def run_worker(engine: Engine, settings: MailSettings) -> None:
    scheduler = BlockingScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(
        send_invite_emails, "interval", [engine, settings], seconds=EMAIL_INTERVAL_SECONDS
    )
    scheduler.add_job(
        remove_expired_rows,
        "interval",
        [engine],
        seconds=EXPIRY_INTERVAL_SECONDS,
        next_run_time=get_current_time(),
    )
    scheduler.start()
