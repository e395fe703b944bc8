from datetime import UTC, datetime

import pytest

from cordon.exports import views
from cordon.exports.tests.readers import read_xlsx_cells
from cordon.hazards.tests.factories import HazardFactory

URL = "/exports/hazards.xlsx"


@pytest.mark.parametrize(
    "text", ["=1+1", "{=SUM(A1)}", "+1", "-1", "@SUM(A1)", "007", "<r>x</r>", "Señal टूटी है"]
)
def test_text_is_stored_as_text_and_unchanged(client, zone, text):
    HazardFactory(zone=zone, description=text)

    cell = read_xlsx_cells(client.get(URL))[0]["Description"]

    assert (cell.value, cell.data_type) == (text, "s")


def test_control_character_does_not_corrupt_the_workbook(client, zone):
    HazardFactory(zone=zone, description="Loose\x0bcable")

    assert read_xlsx_cells(client.get(URL))[0]["Description"].value.endswith("cable")


def test_time_is_a_date_cell_in_plant_time(client, zone):
    HazardFactory(zone=zone, reported_at=datetime(2026, 3, 1, 20, tzinfo=UTC))

    cell = read_xlsx_cells(client.get(URL))[0]["Reported at"]

    assert cell.value.isoformat() == "2026-03-02T01:30:00"


def test_matrix_values_are_number_cells(client, zone):
    HazardFactory(zone=zone, likelihood=4, severity=3)

    [row] = read_xlsx_cells(client.get(URL))

    assert (row["Likelihood"].value, row["Severity"].value) == (4, 3)


def test_confidential_reporter_is_anonymous_to_management(create_member_client, zone):
    HazardFactory(zone=zone, confidential=True)

    [row] = read_xlsx_cells(create_member_client("management").get(URL))

    assert row["Reported by"].value == "Anonymous"


def test_empty_list_gives_a_workbook_with_only_titles(client):
    assert read_xlsx_cells(client.get(URL)) == []


@pytest.mark.parametrize(("hazard_count", "expected_status"), [(2, 200), (3, 422)])
def test_row_limit(client, zone, monkeypatch, hazard_count, expected_status):
    monkeypatch.setattr(views, "MAX_WORKBOOK_ROW_COUNT", 2)
    HazardFactory.create_batch(hazard_count, zone=zone)

    assert client.get(URL).status_code == expected_status
