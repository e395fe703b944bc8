from datetime import UTC, datetime
from io import BytesIO

from pypdf import PdfReader

from cordon.accounts.tests.factories import UserFactory
from cordon.exports.pdf.layout import BODY
from cordon.exports.pdf.text import create_paragraph
from cordon.exports.tests.readers import read_pdf_text
from cordon.hazards.choices import EventType, Status
from cordon.hazards.tests.factories import (
    ActionFactory,
    CommentFactory,
    EventFactory,
    HazardFactory,
    PhotoFactory,
)


def request_record(client, hazard):
    return client.get(f"/exports/hazards/{hazard.id}.pdf")


def test_record_shows_the_sla_results_in_plant_time(client, zone):
    hazard = HazardFactory(
        zone=zone,
        status=Status.CLOSED,
        reported_at=datetime(2026, 3, 1, 20, tzinfo=UTC),
        closed_at=datetime(2026, 3, 20, 6, tzinfo=UTC),
    )

    text = read_pdf_text(request_record(client, hazard))

    assert "Closure 2026-03-09 01:30 2026-03-20 11:30 Late" in text


def test_record_shows_an_action_with_its_control_and_cause(client, zone):
    hazard = HazardFactory(zone=zone, status=Status.ACKNOWLEDGED)
    ActionFactory(
        hazard=hazard, description="New guard", control_type="ppe", root_cause="Worn hinge"
    )

    text = read_pdf_text(request_record(client, hazard))

    assert all(part in text for part in ("New guard", "Control type PPE", "Root cause Worn hinge"))


def test_timeline_shows_changes_in_the_users_words(client, zone):
    change = {"field": "category", "oldValue": "NearMiss", "newValue": "Health"}
    event = EventFactory(hazard=HazardFactory(zone=zone), type=EventType.REVIEWED, changes=[change])

    assert "Category: Near-miss → Health" in read_pdf_text(request_record(client, event.hazard))


def test_record_embeds_an_uploaded_photo(client, zone):
    photo = PhotoFactory(hazard=HazardFactory(zone=zone), uploaded=True)

    page = PdfReader(BytesIO(request_record(client, photo.hazard).content)).pages[0]

    assert [image.image.size for image in page.images] == [(640, 480)]


def test_record_marks_a_photo_that_is_not_uploaded(client, zone):
    photo = PhotoFactory(hazard=HazardFactory(zone=zone))

    assert "Photo not available" in read_pdf_text(request_record(client, photo.hazard))


def test_record_marks_a_photo_whose_file_is_lost(client, zone):
    photo = PhotoFactory(hazard=HazardFactory(zone=zone), uploaded=True)
    photo.file.storage.delete(photo.file.name)

    assert "Photo not available" in read_pdf_text(request_record(client, photo.hazard))


def test_markup_and_accents_stay_text(client, zone):
    hazard = HazardFactory(zone=zone, description="Señal <b>rota</b> & <img src='x'/>")

    assert hazard.description in read_pdf_text(request_record(client, hazard))


def test_devanagari_vowel_sign_is_drawn_before_its_consonant():
    paragraph = create_paragraph("pump-कि", BODY)

    paragraph.wrap(500, 100)

    [line] = paragraph.blPara.lines
    assert "".join(word.text for word in line.words).endswith("क")


def test_comment_taller_than_a_page_continues_on_the_next(client, zone):
    comment = CommentFactory(hazard=HazardFactory(zone=zone), text="a\n" * 200 + "Last line")

    assert "Last line" in read_pdf_text(request_record(client, comment.hazard))


def test_comment_of_a_thousand_lines_is_complete_on_a_few_pages(client, zone):
    hazard = HazardFactory(zone=zone)
    CommentFactory(hazard=hazard, text="§\n" * 999 + "§")

    response = request_record(client, hazard)

    assert read_pdf_text(response).count("§") == 1000
    assert len(PdfReader(BytesIO(response.content)).pages) <= 4


def test_confidential_reporter_is_named_nowhere_for_an_hod(create_member_client, zone):
    hazard = HazardFactory(zone=zone, confidential=True, reporter=UserFactory(name="Asha Rao"))
    EventFactory(hazard=hazard)
    CommentFactory(hazard=hazard)

    text = read_pdf_text(request_record(create_member_client("hod"), hazard))

    assert (text.count("Asha"), text.count("Anonymous")) == (0, 3)


def test_hazard_outside_the_scope_answers_404(client):
    assert request_record(client, HazardFactory()).status_code == 404
