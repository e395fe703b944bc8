import codecs
from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from cordon.accounts.tests.factories import UserFactory
from cordon.exports import table
from cordon.exports.tests.readers import read_chunks, read_csv_rows
from cordon.hazards.choices import Risk, Status
from cordon.hazards.tests.factories import ActionFactory, HazardFactory

URL = "/exports/hazards.csv"


def test_export_follows_the_list_filter(client, zone):
    high_hazard = HazardFactory(zone=zone, risk=Risk.HIGH)
    HazardFactory(zone=zone, risk=Risk.LOW)

    rows = read_csv_rows(client.get(URL, {"risk": "High"}))

    assert [row["Reference"] for row in rows] == [high_hazard.ref_no]


def test_export_omits_hazards_that_the_user_cannot_open(create_member_client, zone):
    HazardFactory(zone=zone)

    assert read_csv_rows(create_member_client("reporter").get(URL)) == []


def test_invalid_filter_is_refused_before_streaming(client):
    assert client.get(URL, {"risk": "Extreme"}).status_code == 422


def test_times_are_in_plant_time(client, zone):
    HazardFactory(zone=zone, reported_at=datetime(2026, 3, 1, 20, 0, 5, 123, tzinfo=UTC))

    [row] = read_csv_rows(client.get(URL))

    assert (row["Reported at"], row["Time zone"]) == ("2026-03-02 01:30:05", "Asia/Kolkata")


@pytest.mark.parametrize(
    ("status", "closed_after_days", "age_days", "expected_result"),
    [
        (Status.CLOSED, 7, 30, "On time"),
        (Status.CLOSED, 8, 30, "Late"),
        (Status.ASSIGNED, None, 30, "Overdue"),
        (Status.ASSIGNED, None, 1, "Not due yet"),
        (Status.INVALID, None, 30, "Not applicable"),
    ],
)
def test_closure_sla_result(client, zone, status, closed_after_days, age_days, expected_result):
    reported_at = timezone.now() - timedelta(days=age_days)
    closed_at = closed_after_days and reported_at + timedelta(days=closed_after_days)
    HazardFactory(zone=zone, status=status, reported_at=reported_at, closed_at=closed_at)

    assert read_csv_rows(client.get(URL))[0]["Closure SLA"] == expected_result


def test_actions_and_their_cause_share_the_row_of_their_hazard(client, zone):
    hazard = HazardFactory(zone=zone, status=Status.ACKNOWLEDGED, control_type="engineering")
    ActionFactory(hazard=hazard, description="Taped the area off")
    ActionFactory(hazard=hazard, description="Fitted a guard", root_cause="Guard removed")

    [row] = read_csv_rows(client.get(URL))

    assert row["Corrective actions"] == "Taped the area off\nFitted a guard"
    assert (row["Control type"], row["Root cause"]) == ("Engineering", "Guard removed")


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_text_that_looks_like_a_formula_is_escaped(client, zone, text):
    HazardFactory(zone=zone, description=text, reporter=UserFactory(name=text))

    [row] = read_csv_rows(client.get(URL))

    assert row["Description"] == row["Reported by"] == f"'{text}"


def test_accents_devanagari_quotes_and_line_breaks_survive(client, zone):
    description = 'Señal "dañada", rota;\nसीढ़ी टूटी है'
    HazardFactory(zone=zone, description=description)

    assert read_csv_rows(client.get(URL))[0]["Description"] == description


def test_file_starts_with_a_byte_order_mark(client):
    assert read_chunks(client.get(URL))[0].startswith(codecs.BOM_UTF8)


@pytest.mark.parametrize(("role", "expected_name"), [("ehs", "Asha Rao"), ("hod", "Anonymous")])
def test_only_ehs_gets_a_confidential_reporter(create_member_client, zone, role, expected_name):
    HazardFactory(zone=zone, confidential=True, reporter=UserFactory(name="Asha Rao"))

    [row] = read_csv_rows(create_member_client(role).get(URL))

    assert row["Reported by"] == expected_name


def test_titles_and_values_are_in_the_users_language(create_member_client, zone):
    HazardFactory(zone=zone, risk=Risk.HIGH)

    [row] = read_csv_rows(create_member_client("ehs", language="es").get(URL))

    assert row["Riesgo"] == "Alto"


def test_batches_neither_repeat_nor_skip_hazards_with_equal_times(client, zone, monkeypatch):
    monkeypatch.setattr(table, "BATCH_SIZE", 2)
    hazards = HazardFactory.create_batch(5, zone=zone, reported_at=timezone.now())

    rows = read_csv_rows(client.get(URL))

    assert [row["Reference"] for row in rows] == [hazard.ref_no for hazard in reversed(hazards)]


def test_each_batch_is_sent_as_its_own_chunk(client, zone, monkeypatch):
    monkeypatch.setattr(table, "BATCH_SIZE", 2)
    HazardFactory.create_batch(5, zone=zone)

    chunks = read_chunks(client.get(URL))

    assert [chunk.count(b"\r\n") for chunk in chunks] == [1, 2, 2, 1]
