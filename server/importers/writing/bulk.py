import hashlib
import json
from collections.abc import Iterable, Mapping
from typing import Any

from django.db import connection, models


def compute_hash(value: Any, binary_value: bytes = b"") -> str:
    encoded_value = json.dumps(value, sort_keys=True, default=str).encode()
    return hashlib.sha256(encoded_value + binary_value).hexdigest()[:32]


def copy_rows(model: type[models.Model], rows: Iterable[Mapping[str, Any]]) -> None:
    """Insert `rows`, keyed by column, with COPY. An absent column takes the field's default."""
    fields = [field for field in model._meta.concrete_fields if not field.auto_created]
    defaults = {field.attname: field.get_default() for field in fields}
    json_columns = [field.attname for field in fields if isinstance(field, models.JSONField)]
    table, *columns = map(connection.ops.quote_name, [model._meta.db_table, *defaults])
    with (
        connection.cursor() as cursor,
        cursor.copy(f"COPY {table} ({', '.join(columns)}) FROM STDIN") as copy,
    ):
        for row in rows:
            values = {**defaults, **row}
            for column in json_columns:
                values[column] = json.dumps(values[column])
            copy.write_row(tuple(values.values()))
