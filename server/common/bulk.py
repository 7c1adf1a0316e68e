"""Bulk writes by COPY, which the ORM lacks. Rows are keyed by column and hold Shapely geometry."""

import json
from collections.abc import Iterable, Mapping, Sequence
from typing import Any

import shapely
from django.contrib.gis.db import models
from django.db import connection, transaction

STAGING_TABLE = "bulk_staging"


def copy_rows(
    model: type[models.Model], rows: Iterable[Mapping[str, Any]], table: str = ""
) -> None:
    """Insert `rows`. Other keys are ignored; an absent or None value takes the field's default."""
    fields = list_writable_fields(model)
    defaults = {field.attname: field.get_default() for field in fields}
    json_columns = [field.attname for field in fields if isinstance(field, models.JSONField)]
    srids = {
        field.attname: field.srid for field in fields if isinstance(field, models.GeometryField)
    }
    statement = f"COPY {table or model._meta.db_table} ({join_columns(defaults)}) FROM STDIN"
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            values = {
                column: default if (value := row.get(column)) is None else value
                for column, default in defaults.items()
            }
            for column in json_columns:
                values[column] = json.dumps(values[column])
            for column, srid in srids.items():
                if values[column] is not None:
                    geometry = shapely.set_srid(shapely.from_wkb(bytes(values[column].wkb)), srid)
                    values[column] = shapely.to_wkb(geometry, hex=True, include_srid=True)
            copy.write_row(tuple(values.values()))


def upsert_rows(
    model: type[models.Model], rows: Sequence[Mapping[str, Any]], unique_columns: Sequence[str]
) -> None:
    """Like `copy_rows`, but replace each stored row that has the same `unique_columns`."""
    if not rows:
        return
    table = model._meta.db_table
    columns = [field.attname for field in list_writable_fields(model)]
    column_list = join_columns(columns)
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute(
            f"CREATE TEMP TABLE {STAGING_TABLE} AS SELECT {column_list} FROM {table} LIMIT 0"
        )
        copy_rows(model, rows, STAGING_TABLE)
        cursor.execute(
            f"INSERT INTO {table} ({column_list}) SELECT * FROM {STAGING_TABLE}"
            f" ON CONFLICT ({join_columns(unique_columns)})"
            f" DO UPDATE SET ({column_list}) = ROW({join_columns(columns, 'EXCLUDED.')})"
        )
        cursor.execute(f"DROP TABLE {STAGING_TABLE}")


def list_writable_fields(model: type[models.Model]) -> list[models.Field[Any, Any]]:
    return [
        field
        for field in model._meta.concrete_fields
        if not (field.auto_created or field.generated)
    ]


def join_columns(columns: Iterable[str], prefix: str = "") -> str:
    return ", ".join(prefix + connection.ops.quote_name(column) for column in columns)
