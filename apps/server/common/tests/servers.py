"""Loopback stand-ins for S3 and a mail server."""

from contextlib import contextmanager
from types import SimpleNamespace

import boto3
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message
from moto.server import ThreadedMotoServer

from dev.processes import LOOPBACK_HOST, find_free_port


@contextmanager
def run_s3_server():
    port = find_free_port()
    options = {
        "bucket_name": "clips",
        "access_key": "dummy",
        "secret_key": "dummy",
        "region_name": "us-east-1",
        "endpoint_url": f"http://{LOOPBACK_HOST}:{port}",
    }
    server = ThreadedMotoServer(LOOPBACK_HOST, port, verbose=False)
    server.start()
    try:
        s3 = boto3.resource(
            "s3",
            aws_access_key_id=options["access_key"],
            aws_secret_access_key=options["secret_key"],
            region_name=options["region_name"],
            endpoint_url=options["endpoint_url"],
        )
        bucket = s3.create_bucket(Bucket=options["bucket_name"])
        yield SimpleNamespace(storage_options=options, bucket=bucket)
    finally:
        server.stop()


class Inbox(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)


@contextmanager
def run_smtp_server():
    inbox = Inbox()
    controller = Controller(inbox, LOOPBACK_HOST, find_free_port(), ready_timeout=60)
    controller.start()
    try:
        yield SimpleNamespace(url=f"smtp://{LOOPBACK_HOST}:{controller.port}", inbox=inbox.messages)
    finally:
        controller.stop()
