"""The body of every 4xx response: `detail` for display, and `fieldErrors` on a 400."""

from typing import Any

from rest_framework import serializers
from rest_framework.response import Response
from rest_framework.views import exception_handler


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, serializers.ValidationError):
        field_errors = {
            field: get_first_message(errors)
            for field, errors in serializers.as_serializer_error(exception).items()
        }
        detail = " ".join(
            message if field == "non_field_errors" else f"{field}: {message}"
            for field, message in field_errors.items()
        )
        response.data = {"detail": detail, "fieldErrors": field_errors}
    return response


def get_first_message(errors: Any) -> str:
    """Return the first message in DRF's nested lists and dictionaries of errors."""
    if isinstance(errors, str):
        return str(errors)
    children = errors.values() if isinstance(errors, dict) else errors
    return get_first_message(next(child for child in children if child))
