"""Outgoing mail."""

import smtplib
import ssl
from dataclasses import dataclass, field
from email.message import EmailMessage
from typing import Literal, Protocol

SMTP_TIMEOUT_SECONDS = 20

SmtpSecurity = Literal["tls", "starttls", "none"]


class Mailer(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Raise `OSError` when the message was not accepted."""
        ...


@dataclass(frozen=True)
class SmtpMailer:
    host: str
    port: int
    security: SmtpSecurity
    sender: str
    username: str = ""
    password: str = field(default="", repr=False)

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = recipient
        # A header is one line, and the subject holds the store's name as the owner typed it.
        message["Subject"] = " ".join(subject.split())
        message.set_content(body, cte="base64")
        with self._open_connection() as connection:
            if self.security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if self.username:
                connection.login(self.username, self.password)
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        if self.security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(self.host, self.port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(self.host, self.port, timeout=SMTP_TIMEOUT_SECONDS)
