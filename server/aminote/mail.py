"""Plain-text email over SMTP."""

import smtplib
import ssl
from base64 import b64encode
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from aminote.errors import AminoteError, ErrorCode
from aminote.logs import logger
from aminote.settings import MailSettings, parse_sender

SMTP_TIMEOUT_SECONDS = 8
UNKNOWN_MAILBOX_REPLY_CODES = {550, 551, 553}
# The enhanced status of a refusal by policy, such as "relaying denied", which the operator fixes.
POLICY_STATUS_PREFIX = b"5.7."


class MailUnavailableError(AminoteError):
    status, code = 503, ErrorCode.MAIL_UNAVAILABLE
    default_message = "The SMTP server did not accept the email. Retry the request."


class RecipientRejectedError(AminoteError):
    status, code = 422, ErrorCode.RECIPIENT_REJECTED
    default_message = "The SMTP server permanently rejected the recipient's address."


def connect_to_smtp_server(settings: MailSettings) -> smtplib.SMTP:
    host, port = settings.smtp_host, settings.smtp_port
    if settings.smtp_security == "tls":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def log_in(connection: smtplib.SMTP, username: str, password: str) -> None:
    if (username + password).isascii():
        connection.login(username, password)
        return
    # `login` encodes as ASCII, but the PLAIN mechanism takes UTF-8 (RFC 4616).
    connection.ehlo_or_helo_if_needed()
    credentials = b64encode(f"\0{username}\0{password}".encode()).decode()
    reply_code, reply_text = connection.docmd("AUTH PLAIN", credentials)
    if reply_code != 235:
        raise smtplib.SMTPAuthenticationError(reply_code, reply_text)


def send_email(settings: MailSettings, *, recipient: str, subject: str, body: str) -> None:
    sender = parse_sender(settings.mail_from)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender.domain)
    message.set_content(body, cte="quoted-printable")
    try:
        with connect_to_smtp_server(settings) as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username is not None:
                log_in(
                    connection, settings.smtp_username, settings.smtp_password.get_secret_value()
                )
            connection.send_message(message, to_addrs=[recipient])
    except smtplib.SMTPRecipientsRefused as error:
        # The reply's text is not logged, since it quotes the address.
        reply_code, reply_text = error.recipients[recipient]
        logger.warning("email_failed", error_type=type(error).__name__, reply_code=reply_code)
        if reply_code in UNKNOWN_MAILBOX_REPLY_CODES and not reply_text.startswith(
            POLICY_STATUS_PREFIX
        ):
            raise RecipientRejectedError from error
        raise MailUnavailableError from error
    except OSError as error:
        logger.warning(
            "email_failed",
            error_type=type(error).__name__,
            reply_code=getattr(error, "smtp_code", None),
        )
        raise MailUnavailableError from error
