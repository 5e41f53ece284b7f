import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from django.core.mail import send_mail
from django.template.loader import render_to_string

from accounts.errors import MailUnavailableError
from accounts.models import DEFAULT_LOCALE
from common.errors import InvalidInputError

logger = logging.getLogger(__name__)


def send_code_email(*, email: str, code: str, lifetime: timedelta, locale: str) -> None:
    context = {"code": code, "minutes": lifetime // timedelta(minutes=1)}
    subject = _render_template("subject.txt", locale, context).strip()
    body = _render_template("body.txt", locale, context)
    try:
        send_mail(subject, body, from_email=None, recipient_list=[email])
    except (SMTPRecipientsRefused, ValueError) as error:
        raise InvalidInputError("The address cannot receive mail.", field_name="email") from error
    except OSError as error:
        # Only the type is logged: an SMTP reply can quote the message, which holds the code.
        logger.error("Sending a sign-in code failed with %s", type(error).__name__)
        raise MailUnavailableError from error


def _render_template(name: str, locale: str, context: dict[str, object]) -> str:
    languages = [locale.split("-")[0].lower(), DEFAULT_LOCALE]
    return render_to_string(
        [f"accounts/sign_in_code/{language}/{name}" for language in languages], context
    )
