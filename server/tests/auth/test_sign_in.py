import re
from collections import Counter
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from aminote.app import create_app
from tests.support.clock import advance_clock
from tests.support.concurrency import run_concurrently
from tests.support.databases import read_tables
from tests.support.responses import get_error

EMAIL = "parent@example.org"


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def start_challenge(client, inbox, email=EMAIL):
    challenge = request_code(client, email).raise_for_status().json()
    return challenge | {"code": re.search(r"\d{8}", inbox.messages[-1].get_content())[0]}


def sign_in(client, challenge):
    return client.post("/auth/signin", json=challenge)


def corrupt_code(challenge):
    return challenge | {"code": f"{(int(challenge['code']) + 1) % 10**8:08}"}


def fail_twenty_attempts(client, inbox):
    for _ in range(4):
        wrong_challenge = corrupt_code(start_challenge(client, inbox))
        for _ in range(5):
            sign_in(client, wrong_challenge)


@pytest.fixture
def other_client(settings, engine):
    with TestClient(create_app(settings), client=("192.0.2.7", 50000)) as client:
        yield client


def test_first_sign_in_creates_the_account(client, inbox):
    body = sign_in(client, start_challenge(client, inbox)).json()

    account = client.get("/account", headers={"Authorization": f"Bearer {body['token']}"}).json()
    assert body["isNew"] is True
    assert account == body["user"] == {"id": account["id"], "email": EMAIL, "displayName": None}


def test_address_is_compared_without_case_or_surrounding_spaces(client, inbox):
    first = sign_in(client, start_challenge(client, inbox)).json()
    second = sign_in(client, start_challenge(client, inbox, " Parent@EXAMPLE.org ")).json()

    assert (second["isNew"], second["user"]) == (False, first["user"])


def test_code_reaches_an_internationalized_domain(client, inbox):
    start_challenge(client, inbox, "parent@Bücher.example.org")

    assert inbox.messages[0]["To"] == "parent@xn--bcher-kva.example.org"


def test_requesting_a_code_creates_no_user(client, inbox, engine):
    start_challenge(client, inbox)

    assert "users" not in read_tables(engine)


def test_code_is_not_stored_in_clear(client, inbox, engine):
    challenge = start_challenge(client, inbox)

    assert challenge["code"] not in str(read_tables(engine))


def test_response_does_not_reveal_whether_an_account_exists(client, inbox, user):
    known, unknown = request_code(client, user.email), request_code(client)

    assert (known.status_code, known.json().keys()) == (unknown.status_code, unknown.json().keys())


@pytest.mark.parametrize(
    "email",
    [
        "",
        "parent",
        "a@b",
        "ü@example.org",
        "a@example.org\r\nBcc: b@example.org",
        "=?utf-8?q?a=0Ab?=@example.org",
    ],
)
def test_invalid_address_is_refused_by_field(client, inbox, email):
    assert request_code(client, email).json()["fields"].keys() == {"email"}


def test_correct_code_works_after_a_wrong_one(client, inbox):
    challenge = start_challenge(client, inbox)

    assert get_error(sign_in(client, corrupt_code(challenge))) == (400, "code_incorrect")
    assert sign_in(client, challenge).status_code == 200


def test_code_works_once_under_concurrent_use(client, inbox):
    challenge = start_challenge(client, inbox)

    responses = run_concurrently(*[lambda: sign_in(client, challenge)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_code_expires_after_ten_minutes(client, inbox):
    challenge = start_challenge(client, inbox)

    with advance_clock(minutes=10, seconds=1):
        assert get_error(sign_in(client, challenge)) == (400, "code_expired")


def test_unknown_challenge_reads_as_expired(client):
    response = sign_in(client, {"challengeId": str(uuid4()), "code": "12345678"})

    assert get_error(response) == (400, "code_expired")


def test_concurrent_guesses_get_five_attempts_in_all(client, inbox):
    wrong_challenge = corrupt_code(start_challenge(client, inbox))

    responses = run_concurrently(*[lambda: sign_in(client, wrong_challenge)] * 9)

    codes = Counter(response.json()["code"] for response in responses)
    assert codes == {"code_incorrect": 5, "code_expired": 4}


def test_twenty_failures_block_the_client_for_that_address(client, inbox):
    fail_twenty_attempts(client, inbox)

    assert get_error(sign_in(client, start_challenge(client, inbox))) == (429, "rate_limited")


def test_non_members_failures_do_not_lock_the_owner_out(client, other_client, inbox):
    fail_twenty_attempts(other_client, inbox)

    assert sign_in(client, start_challenge(client, inbox)).status_code == 200


def test_codes_for_one_address_are_limited_until_the_hour_ends(client, inbox, settings):
    for _ in range(settings.sign_in_codes_per_address_per_hour):
        start_challenge(client, inbox)

    response = request_code(client)

    assert get_error(response) == (429, "rate_limited")
    with advance_clock(seconds=int(response.headers["Retry-After"])):
        assert request_code(client).status_code == 200


def test_codes_from_one_client_are_limited_across_addresses(settings, engine, inbox):
    strict_settings = settings.model_copy(update={"sign_in_codes_per_client_per_hour": 2})
    with TestClient(create_app(strict_settings)) as client:
        responses = [request_code(client, f"user{index}@example.org") for index in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


def test_sign_in_says_when_smtp_is_down(client, inbox):
    inbox.is_available = False

    assert get_error(request_code(client)) == (503, "mail_unavailable")


def test_code_is_not_sent_when_the_smtp_server_lacks_starttls(settings, engine, inbox):
    with TestClient(
        create_app(settings.model_copy(update={"smtp_security": "starttls"}))
    ) as client:
        response = request_code(client)

    assert (get_error(response), inbox.messages) == ((503, "mail_unavailable"), [])
