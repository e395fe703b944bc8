import zipfile
from datetime import timedelta
from io import BytesIO

import pytest
import time_machine
from django.core import mail
from django.utils import timezone
from pypdf import PdfReader

from cordon.escalations.services import run_sla_job
from cordon.exports.tests.readers import read_chunks
from cordon.hazards.choices import Status
from cordon.hazards.models import Hazard
from cordon.hazards.tests.factories import CommentFactory, EventFactory
from cordon.hazards.tests.site import create_client, get_hazard, post_photo

REPORTER_SURNAME = "Quintanilla"


def read_text(response):
    assert response.status_code == 200
    content = b"".join(read_chunks(response)) if response.streaming else response.content
    if content.startswith(b"%PDF"):
        return " ".join(page.extract_text() for page in PdfReader(BytesIO(content)).pages)
    if content.startswith(b"PK"):
        with zipfile.ZipFile(BytesIO(content)) as archive:
            return " ".join(archive.read(name).decode() for name in archive.namelist())
    return content.decode()


def run_confidential_hazard(site, reporter):
    """Take a High hazard through escalation to Closed, and return it with each user's results."""
    report = site.report(reporter, risk="High", confidential=True)["hazard"]
    post_photo(reporter, photo_id=report["photoIds"][0], hazard_id=report["id"])
    hazard = Hazard.objects.get(id=report["id"])
    results = []

    def push(user, change_type, **payload):
        hazard.refresh_from_db()
        result = site.push(user, change_type, hazard, **payload)
        assert result["status"] == 200
        results.append((user, result))
        return result["hazard"]

    push(site.assignee, "record_first_response")
    push(site.ehs, "review_hazard", risk="High")
    push(reporter, "add_comment")
    with time_machine.travel(timezone.now() + timedelta(hours=4)):
        run_sla_job()
    push(site.assignee, "acknowledge_hazard")
    photo_id = push(site.assignee, "add_action")["actions"][0]["afterPhotoIds"][0]
    post_photo(site.assignee, photo_id=photo_id, hazard_id=hazard.id, kind="after")
    push(site.assignee, "submit_for_validation")
    push(site.ehs, "close_hazard")
    return hazard, results


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("role", ["assignee", "hod", "management"])
def test_nothing_that_others_fetch_or_are_sent_identifies_the_reporter(site, sent_pushes, role):
    reporter = site.create_user("reporter", name=f"Marisol {REPORTER_SURNAME}")
    user = site.assignee if role == "assignee" else site.create_user(role)
    hazard, results = run_confidential_hazard(site, reporter)
    paths = [
        f"/hazards/{hazard.id}",
        "/hazards",
        "/sync/pull",
        "/notifications",
        "/exports/hazards.csv",
        "/exports/hazards.xlsx",
        f"/exports/hazards/{hazard.id}.pdf",
    ]

    texts = {path: read_text(create_client(user).get(path)) for path in paths}
    texts["pushes"] = repr([push for push in sent_pushes if push.user_id == user.id])
    texts["emails"] = repr([vars(email) for email in mail.outbox if user.email in email.to])
    assert all(hazard.ref_no in text for text in texts.values())
    for path in ("/reference", "/sync/open-summaries", "/dashboard"):
        texts[path] = read_text(create_client(user).get(path))
    texts["push results"] = repr([result for actor, result in results if actor == user])

    identifiers = (str(reporter.id), REPORTER_SURNAME, reporter.email)
    assert [name for name, text in texts.items() if any(id_ in text for id_ in identifiers)] == []


@pytest.mark.parametrize("viewer_name", ["ehs", "reporter"])
def test_plant_ehs_and_the_reporter_see_who_reported(site, viewer_name):
    hazard = site.create_hazard(confidential=True)

    body = get_hazard(getattr(site, viewer_name), hazard.id).json()

    assert body["reporterName"] == site.reporter.name


def test_admin_of_another_plant_does_not_see_who_reported(site):
    admin = site.create_user("ehs", "admin")
    site.plant.members.remove(admin)
    hazard = site.create_hazard(confidential=True, admin_may_validate=True)

    assert get_hazard(admin, hazard.id).json()["reporterId"] is None


def test_reporter_is_named_only_for_their_work_as_assignee(site):
    hazard = site.create_fixed_hazard(
        Status.ACKNOWLEDGED, confidential=True, reporter=site.assignee
    )
    EventFactory(hazard=hazard, type="reported")
    EventFactory(hazard=hazard, type="acknowledged")
    CommentFactory(hazard=hazard)

    body = get_hazard(site.create_user("hod"), hazard.id).json()

    assert [event["actorName"] for event in body["events"]] == [None, site.assignee.name]
    assert body["comments"][0]["authorName"] is None
    assert body["actions"][0]["byUserName"] == site.assignee.name
