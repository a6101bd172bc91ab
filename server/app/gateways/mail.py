"""Outgoing e-mail over SMTP."""

import asyncio
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import structlog

from app.errors import DomainError
from app.settings import Settings

TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


class MailUnavailableError(DomainError):
    code = "mail_unavailable"
    status_code = 503


class Mailer(Protocol):
    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Send plain text, or raise MailUnavailableError."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        _, _, self._sender_domain = parseaddr(settings.smtp_sender)[1].partition("@")
        if not self._sender_domain:
            raise ValueError("SMTP_SENDER must be an e-mail address when SMTP_HOST is set.")

    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self._settings.smtp_sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self._sender_domain)
        message.set_content(body, cte="quoted-printable")
        try:
            await asyncio.to_thread(self._send_message, message)
        except OSError as error:
            # Only the type is logged: the text of an SMTP error can hold the recipient.
            logger.error("mail_failed", error_type=type(error).__name__)
            raise MailUnavailableError(f"SMTP delivery failed: {type(error).__name__}.") from None

    def _send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host or "", self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=TIMEOUT_SECONDS)
