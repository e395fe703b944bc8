"""Sample data for development."""

from django.db import transaction

from .company import create_company
from .history import create_history


@transaction.atomic
def seed_database() -> None:
    """Fill an empty database with the sample company and six months of its hazards."""
    create_history(create_company())
