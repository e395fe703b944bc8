from django.db import IntegrityError

from config.celery import app

REPORT_TEXT = "Loose guard on the conveyor"


@app.task
def violate_constraint():
    raise IntegrityError(f"Failing row contains ({REPORT_TEXT})")


def test_failed_task_logs_the_error_type_without_the_row(caplog):
    violate_constraint.apply()

    assert "IntegrityError" in caplog.text
    assert REPORT_TEXT not in caplog.text
