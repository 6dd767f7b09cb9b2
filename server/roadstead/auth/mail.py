"""Mails verification and reset codes over SMTP."""

import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from roadstead.auth.codes import CODE_LIFETIME_MINUTES
from roadstead.auth.models import CodePurpose
from roadstead.config import Settings

logger = logging.getLogger(__name__)

IMPLICIT_TLS_PORT = 465
SUBJECTS: dict[CodePurpose, str] = {
    "verify": "Confirm your email address for Roadstead",
    "reset": "Reset your Roadstead password",
}


def build_code_message(sender: str, email: str, purpose: CodePurpose, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = email
    message["Subject"] = SUBJECTS[purpose]
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(
        f"Your code is {code}\n\n"
        f"Enter it in the Roadstead app within {CODE_LIFETIME_MINUTES} minutes.\n"
        "If you did not ask for it, you can ignore this message.\n"
    )
    return message


async def send_code(settings: Settings, email: str, purpose: CodePurpose, code: str) -> None:
    """Send `code` to `email`. A failure is logged, and the user can request another code."""
    if settings.smtp_host is None:
        logger.error("Mail with purpose=%s not sent: SMTP_HOST is not set", purpose)
        return
    uses_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
    requires_starttls = settings.smtp_username is not None and not uses_implicit_tls
    try:
        await aiosmtplib.send(
            build_code_message(settings.smtp_sender, email, purpose, code),
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=uses_implicit_tls,
            # None upgrades when the server offers it. Credentials never travel unencrypted.
            start_tls=True if requires_starttls else None,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        # Only the type is logged: the SMTP reply can quote the recipient's address.
        logger.error("Mail with purpose=%s not sent: %s", purpose, type(error).__name__)
