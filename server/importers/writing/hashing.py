import hashlib
import json
from typing import Any


def compute_hash(value: Any, binary_value: bytes = b"") -> str:
    encoded_value = json.dumps(value, sort_keys=True).encode()
    return hashlib.sha256(encoded_value + binary_value).hexdigest()[:32]
