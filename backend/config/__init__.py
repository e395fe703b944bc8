import gc

from config.celery import app as celery_app

__all__ = ["celery_app"]

# Imports and the SLA job allocate in bulk, and the default of 700 rescans their objects too often.
gc.set_threshold(20_000)
