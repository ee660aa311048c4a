from dataclasses import replace

import jwt
import pytest

from tests.support.clock import advance_clock
from tests.support.responses import get_error


def test_sign_out_revokes_only_that_token(user, make_user):
    second_phone = make_user(user.email)

    user.post("/auth/signout").raise_for_status()

    assert get_error(user.get("/account")) == (401, "unauthenticated")
    assert second_phone.get("/account").status_code == 200


def test_session_ends_after_ninety_days_unused(user):
    with advance_clock(days=90, minutes=1):
        assert get_error(user.get("/account")) == (401, "unauthenticated")


def test_use_extends_the_session(user):
    with advance_clock(days=80):
        user.pull()
    with advance_clock(days=160):
        assert user.get("/account").status_code == 200


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Basic dXNlcjpwYXNz"])
def test_malformed_authorization_is_401(client, header):
    response = client.get("/account", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
def test_token_without_the_servers_signature_is_401(user, key, algorithm):
    claims = jwt.decode(user.token, options={"verify_signature": False})
    forger = replace(user, token=jwt.encode(claims, key, algorithm))

    assert get_error(forger.get("/account")) == (401, "unauthenticated")
