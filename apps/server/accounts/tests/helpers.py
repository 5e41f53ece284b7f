import re

from django.core import mail

from common.tests.clients import build_client

EMAIL = "mina@holeward.test"


def post_code_request(email=EMAIL, **fields):
    return build_client().post("/auth/code", {"email": email, **fields})


def request_code(email=EMAIL, **fields):
    assert post_code_request(email, **fields).status_code == 204
    return re.search(r"\d{6}", mail.outbox[-1].body)[0]


def verify_code(code, email=EMAIL, **fields):
    return build_client().post("/auth/verify", {"email": email, "code": code, **fields})


def sign_in(email=EMAIL, **fields):
    return verify_code(request_code(email), email, **fields).json()


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"
