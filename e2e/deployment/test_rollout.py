"""From an empty database to a report made from a printed label, with photos in S3."""

import io
import re

import boto3
import httpx
import pytest
from moto.server import ThreadedMotoServer
from PIL import Image

from cordon.administration.tests.label_decoder import decode_qr_codes
from cordon_dev.deployment.api_client import TIMEOUT_SECONDS, ApiClient
from cordon_dev.deployment.harness import run_deployment
from cordon_dev.deployment.processes import LOOPBACK_HOST

BUCKET_NAME = "cordon-photos"
ADMIN_EMAIL = "manager@example.test"
WORKER_EMAIL = "worker@example.test"
LOCATIONS_CSV = """Plant,Area,Zone,Plant type,Time zone
North Mill,Warehouse,Loading dock,processing,Europe/London
North Mill,Warehouse,Cold store,processing,Europe/London
"""
USERS_CSV = f"""Name,Email,Roles,Plants
Mill Worker,{WORKER_EMAIL},reporter,North Mill
"""


@pytest.fixture
def s3_client():
    server = ThreadedMotoServer(ip_address=LOOPBACK_HOST, port=0, verbose=False)
    server.start()
    client = boto3.client(
        "s3",
        endpoint_url=f"http://{LOOPBACK_HOST}:{server.get_host_and_port()[1]}",
        aws_access_key_id="test",
        aws_secret_access_key="test",
        region_name="us-east-1",
    )
    client.create_bucket(Bucket=BUCKET_NAME)
    yield client
    server.stop()


@pytest.fixture
def empty_deployment(s3_client):
    environment = {
        "PHOTO_S3_BUCKET": BUCKET_NAME,
        "PHOTO_S3_ENDPOINT_URL": s3_client.meta.endpoint_url,
        "AWS_ACCESS_KEY_ID": "test",
        "AWS_SECRET_ACCESS_KEY": "test",
        "AWS_DEFAULT_REGION": "us-east-1",
        "AWS_EC2_METADATA_DISABLED": "true",
    }
    with run_deployment(environment) as deployment:
        yield deployment


def sign_in(deployment, email):
    server_url = deployment.server_urls[0]
    with httpx.Client(base_url=server_url, timeout=TIMEOUT_SECONDS) as client:
        client.post("/auth/request-code", json={"email": email}).raise_for_status()
        code = re.search(r"\d{6}", deployment.inbox.find_messages(email)[-1]["Subject"]).group()
        response = client.post("/auth/verify-code", json={"email": email, "code": code})
    return ApiClient(server_url, response.json()["accessToken"])


def import_site(admin):
    for kind, content in (("locations", LOCATIONS_CSV), ("users", USERS_CSV)):
        files = {"file": (f"{kind}.csv", content.encode())}
        admin.post(f"/admin/imports/{kind}", files=files).raise_for_status()


def print_label(admin, zone_name):
    [zone] = [zone for zone in admin.get("/reference").json()["zones"] if zone["name"] == zone_name]
    return admin.get(f"/admin/zones/{zone['id']}/label.pdf").raise_for_status().content


def report_from_label(worker, label_pdf):
    [qr_url] = decode_qr_codes(label_pdf)
    zones = worker.get("/reference").json()["zones"]
    [zone] = [zone for zone in zones if qr_url.endswith(f"/z/{zone['qrToken']}")]
    hazard = worker.report_hazard(zone_id=zone["id"])
    photo = io.BytesIO()
    Image.new("RGB", (640, 480), "orange").save(photo, "JPEG")
    fields = {"id": hazard["photoIds"][0], "hazardId": hazard["id"], "kind": "hazard"}
    worker.post("/photos", data=fields, files={"file": photo.getvalue()}).raise_for_status()
    return hazard


def test_empty_server_is_rolled_out_to_a_first_report(empty_deployment, s3_client):
    empty_deployment.run_manage("create_first_admin", "--email", ADMIN_EMAIL, "--name", "Manager")
    with sign_in(empty_deployment, ADMIN_EMAIL) as admin:
        import_site(admin)
        with sign_in(empty_deployment, WORKER_EMAIL) as worker:
            hazard = report_from_label(worker, print_label(admin, "Cold store"))
        served_photo = admin.get(f"/photos/{hazard['photoIds'][0]}").content

    stored_files = [
        s3_client.get_object(Bucket=BUCKET_NAME, Key=item["Key"])["Body"].read()
        for item in s3_client.list_objects_v2(Bucket=BUCKET_NAME)["Contents"]
    ]
    assert (hazard["refNo"], hazard["zoneName"]) == ("H-000001", "Cold store")
    assert served_photo in stored_files
