from functools import partial

import pytest

from aminote.worker import remove_expired_rows, send_invite_emails
from tests.support.clock import advance_clock
from tests.support.concurrency import run_concurrently
from tests.support.databases import read_tables


@pytest.fixture
def send_emails(engine, settings, inbox):
    return partial(send_invite_emails, engine, settings)


def get_email_statuses(user, profile_id):
    return [invite["emailStatus"] for invite in user.get(f"/profiles/{profile_id}/invites").json()]


def test_invite_email_has_the_code_and_the_link(user, profile_id, inbox, send_emails):
    code = user.invite(profile_id, "grandma@example.org")["code"]

    send_emails()

    [message] = inbox.messages
    assert message["To"] == "grandma@example.org"
    assert f"Your invite code is {code}" in message.get_content()
    assert f"aminote://join?code={code}" in message.get_content()
    assert get_email_statuses(user, profile_id) == ["sent"]


def test_users_text_stays_text_in_the_email(user, inbox, send_emails):
    user.patch("/account", json={"displayName": "Zoë\r\nBcc: spy@example.org"})
    user.invite(user.create_profile(displayName="<b>{Mia}</b>"), "grandma@example.org")

    send_emails()

    [message] = inbox.messages
    assert (message["Bcc"], message.get_content_type()) == (None, "text/plain")
    assert message.get_content().splitlines()[0] == (
        "Zoë Bcc: spy@example.org (owner@example.org) has invited you to help care for "
        "<b>{Mia}</b> in Aminote."
    )


def test_invite_goes_out_after_smtp_recovers(user, profile_id, inbox, send_emails):
    inbox.is_available = False
    user.invite(profile_id, "grandma@example.org")
    send_emails()
    assert get_email_statuses(user, profile_id) == ["queued"]

    inbox.is_available = True
    with advance_clock(seconds=6):
        send_emails()

    assert len(inbox.messages) == 1


def test_email_is_marked_failed_after_the_last_retry(
    user, profile_id, inbox, send_emails, monkeypatch
):
    monkeypatch.setattr("aminote.care_team.invite_emails.MAX_ATTEMPT_COUNT", 2)
    inbox.is_available = False
    user.invite(profile_id, "grandma@example.org")

    send_emails()
    with advance_clock(seconds=6):
        send_emails()

    assert get_email_statuses(user, profile_id) == ["failed"]


def test_resend_sends_the_email_again(user, profile_id, inbox, send_emails):
    invite = user.invite(profile_id, "grandma@example.org")
    send_emails()

    user.post(f"/profiles/{profile_id}/invites/{invite['id']}/resend")
    send_emails()

    assert len(inbox.messages) == 2


def test_revoked_invite_is_not_sent(user, profile_id, inbox, send_emails):
    invite = user.invite(profile_id, "grandma@example.org")
    user.delete(f"/profiles/{profile_id}/invites/{invite['id']}")

    send_emails()

    assert inbox.messages == []


def test_several_workers_send_each_email_once(user, profile_id, inbox, send_emails):
    recipients = [f"invitee{index}@example.org" for index in range(8)]
    for recipient in recipients:
        user.invite(profile_id, recipient)

    run_concurrently(*[send_emails] * 3)

    assert sorted(message["To"] for message in inbox.messages) == recipients


@pytest.mark.parametrize(
    ("table_name", "lifetime_hours"),
    [
        ("sign_in_challenges", 1 / 6),
        ("rate_limit_counters", 24),
        ("invites", 37 * 24),
        ("user_sessions", 90 * 24),
    ],
)
def test_rows_are_deleted_when_they_expire(
    client, inbox, user, profile_id, engine, table_name, lifetime_hours
):
    client.post("/auth/code", json={"email": user.email})
    user.invite(profile_id, "grandma@example.org")

    with advance_clock(hours=lifetime_hours, minutes=-1):
        remove_expired_rows(engine)
    assert table_name in read_tables(engine)

    with advance_clock(hours=lifetime_hours, minutes=1):
        remove_expired_rows(engine)
    assert table_name not in read_tables(engine)
