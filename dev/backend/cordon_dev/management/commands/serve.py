from typing import Any

import uvicorn
from django.conf import settings
from django.core.management import BaseCommand, CommandParser


class Command(BaseCommand):
    help = "Serve the API and its sockets with the development stand-ins."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--host", default="127.0.0.1")
        parser.add_argument("--port", type=int, default=8000)
        parser.add_argument("--reload", action="store_true", help="Restart when code changes.")

    def handle(self, *args: Any, **options: Any) -> None:
        source_directories = [str(settings.BASE_DIR / name) for name in ("config", "cordon")]
        uvicorn.run(
            "cordon_dev.asgi:application",
            host=options["host"],
            port=options["port"],
            reload=options["reload"],
            reload_dirs=source_directories if options["reload"] else None,
            lifespan="off",
            log_level="warning",
            # Longer than clients keep an idle connection, so none is closed just as it is reused.
            timeout_keep_alive=120,
        )
