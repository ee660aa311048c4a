"""Plain-text email over SMTP."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

from aminote.errors import AminoteError, ErrorCode
from aminote.logs import logger
from aminote.settings import MailSettings

SMTP_TIMEOUT_SECONDS = 8


class MailUnavailableError(AminoteError):
    status, code = 503, ErrorCode.MAIL_UNAVAILABLE
    default_message = "The SMTP server did not accept the email. Retry the request."


def connect_to_smtp_server(settings: MailSettings) -> smtplib.SMTP:
    host, port = settings.smtp_host, settings.smtp_port
    if settings.smtp_security == "tls":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def send_email(settings: MailSettings, *, recipient: str, subject: str, body: str) -> None:
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(settings.mail_from)[1].rpartition("@")[2])
    message.set_content(body, cte="quoted-printable")
    try:
        with connect_to_smtp_server(settings) as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username is not None:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message, to_addrs=[recipient])
    except OSError as error:
        logger.warning("email_failed", error_type=type(error).__name__)
        raise MailUnavailableError from error
