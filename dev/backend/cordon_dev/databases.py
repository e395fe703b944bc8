"""Creates and drops databases on the server that DATABASE_URL names."""

import os
from urllib.parse import urlsplit

import psycopg
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 5


def build_database_url(database_name: str) -> str:
    """Return DATABASE_URL with another database name."""
    parts = urlsplit(os.environ.get("DATABASE_URL", "postgres:///cordon"))
    query = f"?{parts.query}" if parts.query else ""
    return f"{parts.scheme}://{parts.netloc}/{database_name}{query}"


def connect_to_maintenance_database() -> psycopg.Connection:
    return psycopg.connect(
        build_database_url("postgres"), connect_timeout=CONNECT_TIMEOUT_SECONDS, autocommit=True
    )


def execute_on_database(statement: sql.SQL, *database_names: str) -> None:
    with connect_to_maintenance_database() as connection:
        connection.execute(statement.format(*map(sql.Identifier, database_names)))


def has_database(database_name: str) -> bool:
    with connect_to_maintenance_database() as connection:
        rows = connection.execute("SELECT FROM pg_database WHERE datname = %s", [database_name])
        return rows.rowcount > 0


def create_database(database_name: str) -> None:
    execute_on_database(sql.SQL("CREATE DATABASE {}"), database_name)


def copy_database(source_name: str, target_name: str) -> None:
    # The default strategy would write every page of a large database to the WAL.
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE {} STRATEGY FILE_COPY")
    execute_on_database(statement, target_name, source_name)


def drop_database(database_name: str) -> None:
    execute_on_database(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"), database_name)
