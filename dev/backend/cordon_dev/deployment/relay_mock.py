"""gorush's POST /api/push in sync mode, after its docs/api.md and router/server.go."""

import json
import time
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any, NamedTuple

from cordon_dev.deployment.processes import LOOPBACK_HOST

MAX_NOTIFICATIONS = 100
PLATFORM_NAMES = {1: "ios", 2: "android"}


class ReceivedPush(NamedTuple):
    entry: dict[str, Any]
    # time.monotonic()
    received_at: float


class RelayMock(ThreadingHTTPServer):
    bearer_token = "relay-mock-token"

    def __init__(self) -> None:
        super().__init__((LOOPBACK_HOST, 0), RelayHandler)
        self.url = f"http://{LOOPBACK_HOST}:{self.server_port}"
        self.pushes: list[ReceivedPush] = []
        self.errors_by_token: dict[str, str] = {}
        self.failure_status: HTTPStatus | None = None

    def find_pushes(self, device_token: str) -> list[ReceivedPush]:
        return [push for push in self.pushes if device_token in push.entry["tokens"]]

    def accept_entries(self, entries: list[dict[str, Any]]) -> list[dict[str, str]]:
        """Record the entries that succeed, and return the failure log of the others."""
        logs = []
        for entry in entries:
            (token,) = entry["tokens"]
            if token not in self.errors_by_token:
                self.pushes.append(ReceivedPush(entry, time.monotonic()))
                continue
            logs.append(
                {
                    "notif_id": entry["notif_id"],
                    "type": "failed-push",
                    "platform": PLATFORM_NAMES[entry["platform"]],
                    "token": "*" * len(token),
                    "message": entry["message"],
                    "error": self.errors_by_token[token],
                }
            )
        return logs


class RelayHandler(BaseHTTPRequestHandler):
    server: RelayMock

    def do_POST(self) -> None:
        entries = json.loads(self.rfile.read(int(self.headers["Content-Length"])))["notifications"]
        if status := self.find_error_status(entries):
            self.send_json(status, {"code": status, "message": status.phrase})
            return
        logs = self.server.accept_entries(entries)
        self.send_json(HTTPStatus.OK, {"success": "ok", "counts": len(entries), "logs": logs})

    def find_error_status(self, entries: list[dict[str, Any]]) -> HTTPStatus | None:
        if self.path != "/api/push":
            return HTTPStatus.NOT_FOUND
        if self.headers["Authorization"] != f"Bearer {self.server.bearer_token}":
            return HTTPStatus.UNAUTHORIZED
        if not 1 <= len(entries) <= MAX_NOTIFICATIONS:
            return HTTPStatus.BAD_REQUEST
        return self.server.failure_status

    def send_json(self, status: HTTPStatus, body: dict[str, Any]) -> None:
        content = json.dumps(body).encode()
        self.send_response(status)
        self.send_header("Content-Type", "application/json")
        self.send_header("Content-Length", str(len(content)))
        self.end_headers()
        self.wfile.write(content)

    def log_message(self, format: str, *args: Any) -> None:
        """Keep the access log out of test output."""
