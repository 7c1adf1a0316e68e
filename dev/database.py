"""Creates the database named by DATABASE_URL if it is absent."""

import argparse
import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def create_database(database_url: str, *, recreate: bool) -> None:
    name = str(conninfo_to_dict(database_url)["dbname"])
    identifier = sql.Identifier(name)
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=5
    ) as connection:
        if recreate:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(
                sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(identifier)
            )


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--recreate", action="store_true", help="drop the database first")
    try:
        create_database(os.environ["DATABASE_URL"], recreate=parser.parse_args().recreate)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL; start it or set DATABASE_URL ({reason})")
