from smtplib import SMTPRecipientsRefused
from typing import Any

from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string


def build_email(
    recipient: str, subject: str, template_name: str, context: dict[str, Any]
) -> EmailMultiAlternatives:
    """Return a message with the bodies `template_name`.txt and `template_name`.html."""
    message = EmailMultiAlternatives(
        " ".join(subject.split()), render_to_string(f"{template_name}.txt", context), to=[recipient]
    )
    html = render_to_string(f"{template_name}.html", {**context, "subject": subject})
    message.attach_alternative(html, "text/html")
    return message


def is_recipient_rejected(error: OSError) -> bool:
    """Return whether the SMTP server refused the address permanently, with a 5xx reply."""
    return isinstance(error, SMTPRecipientsRefused) and all(
        reply_code >= 500 for reply_code, _ in error.recipients.values()
    )
