"""Creates and drops the database that DATABASE_URL names."""

import psycopg
from django.db import connection
from psycopg import sql


def connect_to_maintenance_database() -> psycopg.Connection:
    database = connection.settings_dict
    return psycopg.connect(
        dbname="postgres",
        host=database["HOST"] or None,
        port=database["PORT"] or None,
        user=database["USER"] or None,
        password=database["PASSWORD"] or None,
        connect_timeout=5,
        autocommit=True,
    )


def create_database_if_absent() -> None:
    name = connection.settings_dict["NAME"]
    with connect_to_maintenance_database() as maintenance:
        existing = maintenance.execute("SELECT FROM pg_database WHERE datname = %s", [name])
        if existing.rowcount == 0:
            maintenance.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database() -> None:
    name = sql.Identifier(connection.settings_dict["NAME"])
    with connect_to_maintenance_database() as maintenance:
        maintenance.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
