from collections.abc import Iterator
from contextlib import contextmanager

from common.http import UpstreamError


@contextmanager
def reject_malformed_response(source_name: str) -> Iterator[None]:
    """Turn the errors of reading a response of an unexpected shape into UpstreamError."""
    try:
        yield
    except (
        ArithmeticError,
        AttributeError,
        LookupError,
        SyntaxError,
        TypeError,
        ValueError,
    ) as error:
        message = f"malformed response from {source_name}: {type(error).__name__}"
        raise UpstreamError(message) from error
