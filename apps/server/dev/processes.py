"""Starts local child processes for the benchmark and the tests."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from django.conf import settings

LOOPBACK_HOST = "127.0.0.1"


@dataclass(frozen=True)
class ServerProcess:
    url: str
    pid: int


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(condition: Callable[[], object], description: str, timeout: float = 60) -> None:
    deadline = time.monotonic() + timeout
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out after {timeout} s waiting for {description}")
        time.sleep(0.05)


def wait_for_port(port: int) -> None:
    def is_listening() -> bool:
        with socket.socket() as client:
            return client.connect_ex((LOOPBACK_HOST, port)) == 0

    wait_until(is_listening, f"port {port}")


@contextmanager
def run_process(
    arguments: Sequence[str], variables: Mapping[str, str], log_path: Path
) -> Iterator[subprocess.Popen[bytes]]:
    with (
        log_path.open("ab") as log,
        subprocess.Popen(  # noqa: S603
            arguments,
            cwd=settings.BASE_DIR,
            env={**os.environ, **variables},
            stdout=log,
            stderr=log,
        ) as process,
    ):
        try:
            yield process
        finally:
            process.kill()


@contextmanager
def run_server(variables: Mapping[str, str], log_path: Path) -> Iterator[ServerProcess]:
    port = find_free_port()
    arguments = [sys.executable, "-m", "uvicorn", "config.asgi:application", "--no-proxy-headers"]
    with run_process([*arguments, f"--port={port}"], variables, log_path) as process:
        wait_for_port(port)
        yield ServerProcess(url=f"http://{LOOPBACK_HOST}:{port}", pid=process.pid)
