from datetime import timedelta

import pytest

from accounts.models import User
from accounts.tests.factories import UserFactory
from accounts.tests.helpers import (
    EMAIL,
    build_wrong_code,
    post_code_request,
    request_code,
    sign_in,
    verify_code,
)
from common.tests.clients import build_client, get_error, get_invalid_fields, run_concurrently
from dev.http_client import HttpClient


def fail_verification(code, count):
    return [verify_code(build_wrong_code(code)) for _ in range(count)]


def verify_concurrently(server_url, code, count):
    def get_status():
        with HttpClient(server_url) as client:
            return client.post("/auth/verify", json={"email": EMAIL, "code": code}).status_code

    return sorted(run_concurrently(get_status, count))


def test_first_sign_in_creates_the_account_with_the_initial_profile(db):
    profile = {"locale": "ko", "units": "imperial", "region": "KR", "handedness": "left"}

    credentials = sign_in(**profile, isPremium=True)

    assert credentials["user"].items() >= {**profile, "email": EMAIL, "isPremium": False}.items()
    assert build_client(credentials["access"]).get("/account").json() == credentials["user"]


def test_later_sign_in_keeps_the_profile(db):
    first_user = sign_in(region="KR")["user"]

    assert sign_in(region="US")["user"] == first_user


def test_email_is_trimmed_and_case_insensitive(db):
    user = UserFactory(email=EMAIL)

    response = verify_code(request_code(" Mina@Holeward.test "), "MINA@HOLEWARD.TEST")

    assert response.json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    "format_code",
    [
        lambda code: f" {code[:3]} {code[3:]} ",
        lambda code: f"{code[:3]}-{code[3:]}",
        lambda code: "".join(chr(0xFF10 + int(digit)) for digit in code),
    ],
    ids=["spaces", "hyphen", "full-width digits"],
)
def test_accepts_a_code_as_typed(db, format_code):
    assert verify_code(format_code(request_code())).status_code == 200


def test_malformed_code_costs_no_attempt(db):
    code = request_code()

    assert get_invalid_fields(verify_code("12345")) == ["code"]
    assert verify_code(build_wrong_code(code)).json()["attemptsLeft"] == 4


def test_code_is_valid_only_for_its_email(db):
    response = verify_code(request_code(), "other@holeward.test")

    assert get_error(response) == (400, "invalid_code")
    assert not User.objects.exists()


def test_new_code_replaces_the_previous_one(db, monkeypatch):
    codes = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(codes))
    request_code()
    request_code()

    assert [verify_code(code).status_code for code in ["111111", "222222"]] == [400, 200]


@pytest.mark.parametrize(("age_seconds", "expected"), [(599, 200), (600, 400)])
def test_code_expires_after_10_minutes(db, time_machine, age_seconds, expected):
    time_machine.move_to(0, tick=False)
    code = request_code()

    time_machine.shift(age_seconds)

    assert verify_code(code).status_code == expected


def test_fifth_failure_locks_the_email_for_15_minutes(db, time_machine):
    time_machine.move_to(0, tick=False)

    *failures, fifth_failure = fail_verification(request_code(), 5)

    assert [response.json()["attemptsLeft"] for response in failures] == [4, 3, 2, 1]
    assert get_error(fifth_failure) == (429, "email_locked")
    assert fifth_failure.json()["retryAfterSeconds"] == 900
    assert fifth_failure.headers["Retry-After"] == "900"


def test_lock_refuses_the_right_code_and_reports_the_remaining_time(db, time_machine):
    time_machine.move_to(0, tick=False)
    code = request_code()
    fail_verification(code, 5)

    time_machine.shift(timedelta(minutes=5))

    assert verify_code(code).json()["retryAfterSeconds"] == 600
    assert get_error(post_code_request()) == (429, "email_locked")


def test_lock_ends_after_15_minutes_despite_further_attempts(db, time_machine):
    time_machine.move_to(0, tick=False)
    code = request_code()
    fail_verification(code, 5)
    time_machine.shift(timedelta(minutes=14))
    fail_verification(code, 1)

    time_machine.shift(timedelta(minutes=1))

    assert verify_code(request_code()).status_code == 200


def test_new_code_does_not_reset_the_failure_count(db):
    fail_verification(request_code(), 4)

    [response] = fail_verification(request_code(), 1)

    assert get_error(response) == (429, "email_locked")


def test_sign_in_resets_the_failure_count(db):
    code = request_code()
    fail_verification(code, 4)
    verify_code(code)

    [response] = fail_verification(request_code(), 1)

    assert response.json()["attemptsLeft"] == 4


def test_failures_do_not_reveal_whether_an_account_exists(user, time_machine):
    time_machine.move_to(0, tick=False)

    def list_replies(email):
        return [verify_code("000000", email).json() for _ in range(6)]

    assert list_replies(user.email) == list_replies("unknown@holeward.test")


def test_concurrent_guesses_get_five_attempts_in_total(server_url):
    wrong_code = build_wrong_code(request_code())

    assert verify_concurrently(server_url, wrong_code, 12) == [400] * 4 + [429] * 8


def test_code_works_once_under_concurrent_requests(server_url):
    assert verify_concurrently(server_url, request_code(), 4) == [200, 400, 400, 400]
