"""Django's command line with the development settings."""

import os
import sys
from pathlib import Path

from django.core.management import execute_from_command_line

BACKEND_DIRECTORY = Path(__file__).resolve().parents[2] / "backend"

if __name__ == "__main__":
    sys.path.append(str(BACKEND_DIRECTORY))
    os.environ["DJANGO_SETTINGS_MODULE"] = "cordon_dev.settings"
    execute_from_command_line(sys.argv)
