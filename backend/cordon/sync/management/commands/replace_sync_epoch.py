from typing import Any

from django.core.management.base import BaseCommand

from cordon.hazards.change_counter import replace_epoch


class Command(BaseCommand):
    help = "Make every phone pull from the start. Run it after a restore, before the servers start."

    def handle(self, *args: Any, **options: Any) -> None:
        replace_epoch()
        self.stdout.write("Replaced the sync epoch.")
