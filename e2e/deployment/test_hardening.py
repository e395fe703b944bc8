import re
import subprocess
import sys

import httpx
import pytest

from cordon_dev.deployment.api_client import TIMEOUT_SECONDS
from cordon_dev.deployment.harness import BACKEND_DIRECTORY


def run_deploy_check(environment):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"],
        cwd=BACKEND_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )


def request_code(server_url, email):
    url = f"{server_url}/auth/request-code"
    return httpx.post(url, json={"email": email}, timeout=TIMEOUT_SECONDS)


def test_deploy_check_is_clean(deployment):
    result = run_deploy_check(deployment.environment | {"PUBLIC_URL": "https://cordon.example.com"})

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("variable", ["SECRET_KEY", "DATABASE_URL"])
def test_missing_variable_is_named_at_start_up(deployment, variable):
    environment = {key: value for key, value in deployment.environment.items() if key != variable}

    assert f"Set the {variable} environment variable" in run_deploy_check(environment).stderr


def test_development_endpoints_are_absent(deployment):
    response = httpx.get(f"{deployment.server_urls[0]}/dev/emails", timeout=TIMEOUT_SECONDS)

    assert response.status_code == 404


def test_throttle_holds_across_server_processes(deployment, site):
    email = site["users"]["reporter"]["email"]
    for _ in range(5):
        request_code(deployment.server_urls[0], email)

    assert request_code(deployment.server_urls[1], email).status_code == 429


def test_logs_hold_no_code_token_or_report_text(deployment, site, create_client):
    email = site["users"]["reporter"]["email"]
    request_code(deployment.server_urls[0], email)
    code = re.search(r"\d{6}", deployment.inbox.find_messages(email)[0]["Subject"]).group()
    reporter = create_client("reporter")
    hazard = reporter.report_hazard(zone_id=site["zones"][0]["id"], risk="High")
    reporter.get("/hazards", params={"search": "conveyor"})

    logs = "".join(deployment.read_log(name) for name in deployment.processes)

    secrets = (f" {code}", reporter.access_token, hazard["description"], "conveyor")
    assert [secret for secret in secrets if secret in logs] == []
