import logging

import pytest
from django.db import IntegrityError

from cordon.hazards.tests.factories import HazardFactory

DESCRIPTION = "The night shift bypasses the interlock"


@pytest.mark.django_db
def test_unhandled_database_error_is_logged_without_the_failing_row():
    with pytest.raises(IntegrityError, match=DESCRIPTION) as failure:
        HazardFactory(description=DESCRIPTION, escalation_level=3)
    exc_info = (failure.type, failure.value, failure.tb)
    [handler] = [handler for handler in logging.root.handlers if handler.name == "console"]

    text = handler.format(logging.makeLogRecord({"exc_info": exc_info}))

    assert ("IntegrityError" in text, DESCRIPTION in text) == (True, False)
