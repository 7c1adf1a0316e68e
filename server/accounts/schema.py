from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension

from common.serializers import ErrorSerializer


class BearerTokenScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = "accounts.authentication.BearerTokenAuthentication"
    name = "bearerToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}


def describe_errors(*status_codes: int) -> dict[Any, Any]:
    """Return the `responses` of `extend_schema` for `status_codes`."""
    return dict.fromkeys(status_codes, ErrorSerializer)
