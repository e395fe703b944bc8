"""A PostgreSQL database and a Redis key prefix that exist for one run."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit

from psycopg import sql
from redis import Redis

from cordon_dev.databases import (
    build_database_url,
    copy_database,
    create_database,
    execute_on_database,
)
from cordon_dev.deployment.processes import LOOPBACK_HOST
from cordon_dev.deployment.tcp_proxy import TcpProxy

DEFAULT_REDIS_PORT = 6379


def get_redis_url() -> str:
    return os.environ.get("REDIS_URL", f"redis://{LOOPBACK_HOST}:{DEFAULT_REDIS_PORT}/0")


@contextmanager
def create_temporary_database(
    database_name: str, template_name: str | None = None
) -> Iterator[str]:
    if template_name:
        copy_database(template_name, database_name)
    else:
        create_database(database_name)
    try:
        yield build_database_url(database_name)
    finally:
        execute_on_database(sql.SQL("DROP DATABASE {} WITH (FORCE)"), database_name)


def delete_redis_keys(key_prefix: str) -> None:
    with Redis.from_url(get_redis_url()) as client:
        for key in client.scan_iter(f"{key_prefix}:*"):
            client.delete(key)


def create_redis_proxy() -> TcpProxy:
    parts = urlsplit(get_redis_url())
    return TcpProxy((parts.hostname or LOOPBACK_HOST, parts.port or DEFAULT_REDIS_PORT))


def build_proxied_redis_url(proxy: TcpProxy) -> str:
    parts = urlsplit(get_redis_url())
    credentials, separator, _ = parts.netloc.rpartition("@")
    netloc = f"{credentials}{separator}{LOOPBACK_HOST}:{proxy.server_address[1]}"
    return parts._replace(netloc=netloc).geturl()
