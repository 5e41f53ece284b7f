from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from django.forms import model_to_dict

from accounts.models import SignInChallenge, User
from accounts.tests.factories import UserFactory
from accounts.tests.helpers import EMAIL, post_code_request, request_code, verify_code
from common.tests.clients import build_client, get_error, get_invalid_fields

pytestmark = pytest.mark.django_db


def test_mails_a_code_without_creating_an_account(mailoutbox):
    code = request_code()

    assert mailoutbox[0].to == [EMAIL]
    assert mailoutbox[0].subject == f"{code} is your Holeward sign-in code"
    assert not User.objects.exists()


def test_keeps_leading_zeros():
    with patch("secrets.randbelow", return_value=42):
        assert request_code() == "000042"


def test_stores_a_hash_that_depends_on_the_secret_key(settings):
    code = request_code()
    settings.SECRET_KEY = "another-key"

    assert code not in model_to_dict(SignInChallenge.objects.get()).values()
    assert get_error(verify_code(code)) == (400, "invalid_code")


@pytest.mark.parametrize(
    ("locale", "expected"),
    [("ko", "10분"), ("KO-kr", "10분"), ("en-GB", "10 minutes"), ("fr", "10 minutes")],
)
def test_mails_in_the_requested_language(mailoutbox, locale, expected):
    request_code(locale=locale)

    assert expected in mailoutbox[0].body


def test_mails_in_the_account_language_without_a_locale(mailoutbox):
    request_code(UserFactory(locale="ko").email)

    assert "로그인 코드" in mailoutbox[0].subject


@pytest.mark.parametrize(
    "fields",
    [
        {"email": "mina"},
        {"email": f"{EMAIL}\nBcc: other@holeward.test"},
        {"email": f"{'a' * 250}@holeward.test"},
        {"email": f"{'İ' * 200}@holeward.test"},
        {"locale": "../en"},
    ],
)
def test_refuses_an_invalid_field(mailoutbox, fields):
    assert get_invalid_fields(post_code_request(**fields)) == list(fields)
    assert mailoutbox == []


def test_ignores_an_invalid_bearer_token():
    assert build_client("expired").post("/auth/code", {"email": EMAIL}).status_code == 204


@pytest.mark.parametrize("has_account", [True, False])
def test_sends_five_codes_per_email_in_15_minutes(time_machine, has_account):
    time_machine.move_to(0, tick=False)
    UserFactory.create_batch(int(has_account), email=EMAIL)

    responses = [post_code_request() for _ in range(6)]
    time_machine.shift(timedelta(minutes=15))

    assert [response.status_code for response in responses] == [204] * 5 + [429]
    assert responses[-1].json()["retryAfterSeconds"] == 900
    assert post_code_request().status_code == 204


def test_throttles_a_client_that_varies_email_and_forwarded_address(anonymous_client):
    responses = [
        anonymous_client.post(
            "/auth/code",
            {"email": f"{index}@holeward.test"},
            headers={"X-Forwarded-For": f"192.0.2.{index}"},
        )
        for index in range(31)
    ]

    assert responses[29].status_code == 204
    assert get_error(responses[30]) == (429, "throttled")
    assert responses[30].json()["retryAfterSeconds"] > 0


def test_mail_failure_keeps_the_previous_code_valid():
    code = request_code()

    with patch("accounts.emails.send_mail", side_effect=TimeoutError):
        assert get_error(post_code_request()) == (503, "mail_unavailable")

    assert verify_code(code).status_code == 200


def test_mail_failure_does_not_log_the_smtp_reply(caplog):
    with patch("accounts.emails.send_mail", side_effect=SMTPDataError(554, "quoted message")):
        post_code_request()

    assert "SMTPDataError" in caplog.text
    assert "quoted message" not in caplog.text


def test_refused_recipient_is_reported_on_the_email_field():
    with patch("accounts.emails.send_mail", side_effect=SMTPRecipientsRefused({})):
        assert get_invalid_fields(post_code_request()) == ["email"]
