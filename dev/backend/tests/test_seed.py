import pytest

from cordon.hazards.choices import Status
from cordon.hazards.models import Hazard
from cordon_dev.seed import cases, seed_database


@pytest.mark.django_db
def test_seed_database_creates_hazards_in_every_status(monkeypatch):
    monkeypatch.setattr(cases, "HISTORY_CASE_COUNT", 3)

    seed_database()

    assert set(Hazard.objects.values_list("status", flat=True)) == set(Status.values)
