import json
import os
import secrets
import subprocess
import sys
import tempfile
from collections.abc import Iterator, Mapping
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import httpx

from cordon_dev.deployment import stores
from cordon_dev.deployment.processes import LOOPBACK_HOST, find_free_port, run_process
from cordon_dev.deployment.relay_mock import RelayMock
from cordon_dev.deployment.smtp_server import SmtpInbox, run_smtp_server
from cordon_dev.deployment.socket_servers import serve_in_thread
from cordon_dev.deployment.waiting import wait_until

DEV_BACKEND_DIRECTORY = Path(__file__).resolve().parents[2]
BACKEND_DIRECTORY = DEV_BACKEND_DIRECTORY.parents[1] / "backend"
SERVER_COUNT = 2
WORKER_CONCURRENCY = 2

CREATE_SITE_SCRIPT = """
import json
from cordon_dev.isolated_sites import create_isolated_site
print(json.dumps(create_isolated_site(), default=str))
"""


@dataclass
class Deployment:
    environment: dict[str, str]
    directory: Path
    server_ports: list[int]
    inbox: SmtpInbox
    relay: RelayMock
    processes: dict[str, subprocess.Popen[bytes]] = field(default_factory=dict)

    @property
    def server_urls(self) -> list[str]:
        return [f"http://{LOOPBACK_HOST}:{port}" for port in self.server_ports]

    @property
    def database_name(self) -> str:
        return urlsplit(self.environment["DATABASE_URL"]).path.removeprefix("/")

    def run_manage(self, *arguments: str) -> str:
        """Run manage.py, with cordon_dev importable, and return its standard output."""
        return subprocess.run(
            [sys.executable, "manage.py", *arguments],
            cwd=BACKEND_DIRECTORY,
            env=self.environment | {"PYTHONPATH": str(DEV_BACKEND_DIRECTORY)},
            stdout=subprocess.PIPE,
            text=True,
            check=True,
        ).stdout

    def create_site(self) -> Any:
        """Add a plant with zones and one signed-in user per role; see create_isolated_site."""
        return json.loads(self.run_manage("shell", "--no-imports", "-c", CREATE_SITE_SCRIPT))

    def read_log(self, process_name: str) -> str:
        return (self.directory / f"{process_name}.log").read_text()

    def build_commands(self) -> dict[str, list[str]]:
        uvicorn = [sys.executable, "-m", "uvicorn", "config.asgi:application", "--no-proxy-headers"]
        celery = [sys.executable, "-m", "celery", "--app=config"]
        return {
            **{
                f"server-{index}": [*uvicorn, f"--host={LOOPBACK_HOST}", f"--port={port}"]
                for index, port in enumerate(self.server_ports)
            },
            "worker": [
                *celery,
                "worker",
                f"--concurrency={WORKER_CONCURRENCY}",
                "--loglevel=INFO",
                "--without-mingle",
                "--without-gossip",
            ],
            "beat": [*celery, "beat", f"--schedule={self.directory / 'beat-schedule'}"],
        }

    def is_ready(self) -> bool:
        for name, process in self.processes.items():
            if process.poll() is not None:
                raise RuntimeError(f"{name} exited at start-up:\n{self.read_log(name)}")
        return " ready." in self.read_log("worker") and all(map(is_listening, self.server_urls))


def is_listening(server_url: str) -> bool:
    try:
        httpx.get(f"{server_url}/health", timeout=30)
    except httpx.TransportError:
        return False
    return True


@contextmanager
def prepare_deployment(
    overrides: Mapping[str, str] | None = None, *, template_name: str | None = None
) -> Iterator[Deployment]:
    """Provide a migrated database, an SMTP server and a relay mock, but no process.

    The database is empty, or a copy of the database template_name.
    """
    name = f"cordon_deployment_{secrets.token_hex(4)}"
    with ExitStack() as stack:
        directory = Path(stack.enter_context(tempfile.TemporaryDirectory(prefix=name)))
        inbox = stack.enter_context(run_smtp_server())
        relay = stack.enter_context(serve_in_thread(RelayMock()))
        stack.callback(stores.delete_redis_keys, name)
        server_ports = [find_free_port() for _ in range(SERVER_COUNT)]
        environment = {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "MALLOC_ARENA_MAX": "2",
            "SECRET_KEY": secrets.token_urlsafe(50),
            "PUBLIC_URL": f"http://{LOOPBACK_HOST}:{server_ports[0]}",
            "DATABASE_URL": stack.enter_context(
                stores.create_temporary_database(name, template_name)
            ),
            "REDIS_URL": stores.get_redis_url(),
            "REDIS_KEY_PREFIX": name,
            "EMAIL_URL": f"smtp://{LOOPBACK_HOST}:{inbox.port}",
            "DEFAULT_FROM_EMAIL": "Cordon <no-reply@cordon.test>",
            "PHOTO_DIRECTORY": str(directory / "photos"),
            "PHOTO_S3_BUCKET": "",
            "PUSH_RELAY_URL": relay.url,
            "PUSH_RELAY_TOKEN": relay.bearer_token,
            **(overrides or {}),
        }
        deployment = Deployment(environment, directory, server_ports, inbox, relay)
        deployment.run_manage("migrate")
        yield deployment


@contextmanager
def run_processes(deployment: Deployment) -> Iterator[Deployment]:
    """Run two ASGI servers, a Celery worker and beat. It can be entered again after it exits."""
    with ExitStack() as stack:
        for name, command in deployment.build_commands().items():
            deployment.processes[name] = stack.enter_context(
                run_process(
                    command,
                    directory=BACKEND_DIRECTORY,
                    environment=deployment.environment,
                    log_path=deployment.directory / f"{name}.log",
                )
            )
        wait_until(deployment.is_ready, "the servers and the worker to start", timeout=180)
        yield deployment


@contextmanager
def run_deployment(overrides: Mapping[str, str] | None = None) -> Iterator[Deployment]:
    """overrides replaces or adds environment variables of every process."""
    with prepare_deployment(overrides) as deployment, run_processes(deployment):
        yield deployment
