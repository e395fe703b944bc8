import io

import pytest
from pypdf import PdfReader

from cordon.administration.tests.helpers import get_error_code
from cordon.administration.tests.label_decoder import decode_qr_codes
from cordon.locations.tests.factories import ZoneFactory


def read_first_page(response):
    return PdfReader(io.BytesIO(response.content)).pages[0]


def test_zone_label_encodes_zone_link(client, zone, settings):
    response = client.get(f"/admin/zones/{zone.id}/label.pdf")

    assert decode_qr_codes(response.content) == [f"{settings.PUBLIC_URL}/z/{zone.qr_token}"]


def test_zone_label_prints_location_as_plain_text(client, plant):
    zone = ZoneFactory(plant=plant, name="Tank <b> & pump")

    text = read_first_page(client.get(f"/admin/zones/{zone.id}/label.pdf")).extract_text()

    assert "Tank <b> & pump" in text
    assert "Riverside" in text


@pytest.mark.parametrize(("paper", "expected_size"), [("a4", (595, 842)), ("letter", (612, 792))])
def test_label_has_requested_paper_size(client, zone, paper, expected_size):
    page = read_first_page(client.get(f"/admin/zones/{zone.id}/label.pdf", {"paper": paper}))

    assert (round(page.mediabox.width), round(page.mediabox.height)) == expected_size


def test_plant_sheet_encodes_each_active_zone_once(client, plant):
    zones = ZoneFactory.create_batch(5, plant=plant)
    ZoneFactory(plant=plant, is_active=False)
    ZoneFactory(plant=plant, area__is_active=False)

    urls = decode_qr_codes(client.get(f"/admin/plants/{plant.id}/labels.pdf").content)

    assert sorted(url.split("/")[-1] for url in urls) == sorted(zone.qr_token for zone in zones)


def test_longest_names_leave_code_readable(client, db):
    zone = ZoneFactory(name="W" * 120, area__name="W" * 120, plant__name="W" * 120)

    response = client.get(f"/admin/plants/{zone.plant_id}/labels.pdf")

    assert len(decode_qr_codes(response.content)) == 1


def test_plant_sheet_requires_active_zone(client, plant):
    assert get_error_code(client.get(f"/admin/plants/{plant.id}/labels.pdf")) == "no_active_zones"
