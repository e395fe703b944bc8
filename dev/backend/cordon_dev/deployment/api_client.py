import json
import secrets
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from typing import Any

import httpx
from websockets.sync.client import ClientConnection, connect

TIMEOUT_SECONDS = 60


def build_report_change(*, zone_id: str, risk: str = "Medium") -> dict[str, Any]:
    return {
        "id": str(uuid.uuid4()),
        "type": "create_hazard",
        "hazardId": str(uuid.uuid4()),
        "version": 0,
        "occurredAt": datetime.now(UTC).isoformat(),
        "payload": {
            "zoneId": zone_id,
            "category": "Safety",
            "risk": risk,
            "description": "The guard of the conveyor drive is missing.",
            "photoIds": [str(uuid.uuid4())],
        },
    }


class ApiClient(httpx.Client):
    """One signed-in user's connection to one server process."""

    def __init__(self, server_url: str, access_token: str) -> None:
        super().__init__(
            base_url=server_url,
            headers={"Authorization": f"Bearer {access_token}"},
            timeout=TIMEOUT_SECONDS,
        )
        self.access_token = access_token

    def register_device(self) -> str:
        """Return the new device token."""
        token = secrets.token_hex(32)
        self.post("/devices", json={"token": token, "platform": "android"}).raise_for_status()
        return token

    def report_hazard(self, *, zone_id: str, risk: str = "Medium") -> Any:
        """Return the stored hazard."""
        changes = [build_report_change(zone_id=zone_id, risk=risk)]
        response = self.post("/sync/push", json={"changes": changes}).raise_for_status()
        return response.json()["results"][0]["hazard"]

    @contextmanager
    def open_socket(self) -> Iterator[ClientConnection]:
        with connect(str(self.base_url.copy_with(scheme="ws", path="/updates"))) as socket:
            socket.send(json.dumps({"type": "authenticate", "accessToken": self.access_token}))
            wait_for_socket_message(socket, "ready")
            yield socket


def wait_for_socket_message(socket: ClientConnection, message_type: str) -> Any:
    while (message := json.loads(socket.recv(TIMEOUT_SECONDS)))["type"] != message_type:
        continue
    return message
