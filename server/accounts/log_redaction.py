"""Keeps the tokens of link pages out of the logs."""

import logging
import re

TOKEN_PATH_PATTERN = re.compile(r"(/follow/|/alerts/stop/)[\w-]+")


def redact_tokens(record: logging.LogRecord) -> bool:
    message, token_count = TOKEN_PATH_PATTERN.subn(r"\1[redacted]", record.getMessage())
    if token_count:
        record.msg, record.args = message, None
    # The JSON formatter would write the request's repr, which holds its path.
    record.__dict__.pop("request", None)
    return True


def install_token_redaction() -> None:
    for handler in logging.getLogger().handlers:
        handler.addFilter(redact_tokens)
    # Gunicorn's loggers do not propagate to the root handlers.
    for logger_name in ("gunicorn.access", "gunicorn.error"):
        logging.getLogger(logger_name).addFilter(redact_tokens)
