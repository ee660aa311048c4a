from unittest.mock import patch

import pytest
from pydantic import ValidationError

from aminote.mail import send_email
from aminote.settings import MailSettings
from aminote.worker import send_invite_emails
from tests.support.responses import get_error


def request_code(client):
    return client.post("/auth/code", json={"email": "parent@example.org"})


def send_test_email(settings):
    send_email(settings, recipient="parent@example.org", subject="Subject", body="Body")


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        (b"550 no such user", (422, "recipient_rejected")),
        (b"550 5.1.1 User unknown", (422, "recipient_rejected")),
        (b"550 5.7.1 Relaying denied", (503, "mail_unavailable")),
        (b"450 4.2.0 Greylisted", (503, "mail_unavailable")),
    ],
)
def test_sign_in_tells_an_unknown_address_from_an_outage(client, inbox, reply, expected_error):
    inbox.recipient_reply = reply

    assert get_error(request_code(client)) == expected_error


def test_invite_to_an_unknown_address_fails_at_once(user, profile_id, inbox, engine, settings):
    inbox.recipient_reply = b"550 no such user"
    user.invite(profile_id, "grandma@example.org")

    send_invite_emails(engine, settings)

    [invite] = user.get(f"/profiles/{profile_id}/invites").json()
    assert invite["emailStatus"] == "failed"


def test_log_has_the_reply_code_and_no_address(client, inbox):
    inbox.recipient_reply = b"451 parent@example.org is busy"

    with patch("aminote.mail.logger") as logger:
        request_code(client)

    logger.warning.assert_called_once_with(
        "email_failed", error_type="SMTPRecipientsRefused", reply_code=451
    )


def test_failed_sends_do_not_count_toward_the_hourly_limit(client, inbox, settings):
    inbox.is_available = False
    for _ in range(settings.sign_in_codes_per_address_per_hour + 1):
        request_code(client)
    inbox.is_available = True

    assert request_code(client).status_code == 200


@pytest.mark.parametrize(
    ("mail_from", "expected_name"),
    [
        ("hello@example.org", ""),
        ("Aminote, Inc. <hello@example.org>", "Aminote, Inc."),
        ('"Aminote, Inc." <hello@example.org>', "Aminote, Inc."),
        ("Stoffwechsel Zürich <hello@example.org>", "Stoffwechsel Zürich"),
    ],
)
def test_sender_name_arrives_as_configured(settings, inbox, mail_from, expected_name):
    send_test_email(settings.model_copy(update={"mail_from": mail_from}))

    [sender] = inbox.messages[0]["From"].addresses
    assert (sender.display_name, sender.addr_spec) == (expected_name, "hello@example.org")


@pytest.mark.parametrize(
    "mail_from", ["Aminote", "Aminote <hello>", "a@example.org, b@example.org"]
)
def test_sender_without_one_address_is_refused_at_startup(mail_from):
    with pytest.raises(ValidationError, match="mail_from"):
        MailSettings(smtp_host="127.0.0.1", mail_from=mail_from)
