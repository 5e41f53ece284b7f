import os
from typing import Any

import uvicorn
from django.core.management.commands import runserver
from django.utils import autoreload


class Command(runserver.Command):
    help = "Serves HTTP and the WebSocket with Uvicorn, the production server."
    addr: str
    port: str

    def inner_run(self, *args: Any, **options: Any) -> None:
        autoreload.raise_last_exception()
        self.check()
        try:
            uvicorn.run(
                "config.asgi:application", host=self.addr, port=int(self.port), lifespan="off"
            )
        except SystemExit:
            # Uvicorn has logged the cause. In the reloader's thread, SystemExit ends no process.
            os._exit(1)
