import json
import re
from contextlib import suppress
from datetime import UTC, datetime

import httpx

from cordon_dev.deployment.api_client import wait_for_socket_message
from cordon_dev.deployment.waiting import wait_until


def read_plain_text(message):
    return message.get_body(["plain"]).get_content()


def test_change_through_one_server_reaches_socket_on_other(site, create_client):
    with create_client("hod", server_index=1).open_socket() as socket:
        create_client("reporter", server_index=0).report_hazard(zone_id=site["zones"][0]["id"])

        assert wait_for_socket_message(socket, "hazards_changed") == {"type": "hazards_changed"}


def test_sign_in_code_arrives_by_smtp(deployment, site):
    email = site["users"]["reporter"]["email"]

    httpx.post(f"{deployment.server_urls[0]}/auth/request-code", json={"email": email}, timeout=60)

    (message,) = wait_until(lambda: deployment.inbox.find_messages(email), "the sign-in email")
    code = re.search(r"\b\d{6}\b", read_plain_text(message)).group()
    response = httpx.post(
        f"{deployment.server_urls[1]}/auth/verify-code",
        json={"email": email, "code": code},
        timeout=60,
    )
    assert response.json()["user"]["email"] == email


def test_high_report_during_redis_outage_is_delivered_after_it(
    deployment, redis_proxy, site, create_client
):
    device_token = create_client("assignee").register_device()
    email = site["users"]["assignee"]["email"]

    with redis_proxy.simulate_outage():
        hazard = create_client("reporter").report_hazard(
            zone_id=site["zones"][0]["id"], risk="High"
        )
        wait_until(
            lambda: "Could not queue task" in deployment.read_log("server-0"),
            "the server's attempt to reach the broker",
        )

    (push,) = wait_until(lambda: deployment.relay.find_pushes(device_token), "the push")
    (message,) = wait_until(lambda: deployment.inbox.find_messages(email), "the alert email")
    assert hazard["refNo"] in push.entry["message"]
    assert f"/h/{hazard['id']}" in read_plain_text(message)


def test_open_socket_gets_changes_after_redis_outage(deployment, redis_proxy, site, create_client):
    reporter = create_client("reporter")

    with create_client("hod", server_index=1).open_socket() as socket:
        with redis_proxy.simulate_outage():
            reporter.report_hazard(zone_id=site["zones"][0]["id"])

        # A message published before the other process has subscribed again is dropped.
        def report_and_receive():
            reporter.report_hazard(zone_id=site["zones"][0]["id"])
            with suppress(TimeoutError):
                return json.loads(socket.recv(timeout=1))

        assert wait_until(report_and_receive, "a socket message") == {"type": "hazards_changed"}


def test_health_reports_sla_job_run_started_by_beat(deployment):
    def get_last_run_time():
        return httpx.get(f"{deployment.server_urls[0]}/health", timeout=60).json()["lastSlaRunAt"]

    assert datetime.fromisoformat(wait_until(get_last_run_time, "the SLA job")) < datetime.now(UTC)
