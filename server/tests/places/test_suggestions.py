import json

import pytest

from aminote.limits import MAX_PENDING_SUGGESTIONS
from tests.support.imports import run_command

SUGGESTION = {"name": "Corner Shop", "type": "store", "city": "Graz", "address": "", "notes": ""}
COORDINATES = ("--latitude", "-33.9", "--longitude", "18.4")

pytestmark = pytest.mark.usefixtures("command_environment")


def suggest_place(user, **fields):
    return user.post("/places/suggestions", json=SUGGESTION | fields).json()


def list_suggestions(user):
    return user.get("/places/suggestions").json()


def test_only_the_author_sees_a_pending_suggestion(user, non_member):
    suggestion = suggest_place(user)
    assert list_suggestions(user) == [suggestion]
    assert list_suggestions(non_member) == []
    assert non_member.get("/places?city=Graz").json() == []


def test_repeated_suggestion_is_stored_once(user):
    assert suggest_place(user)["id"] == suggest_place(user)["id"]


def test_pending_suggestions_are_limited(user):
    for index in range(MAX_PENDING_SUGGESTIONS):
        suggest_place(user, name=f"Shop {index}")
    assert suggest_place(user)["code"] == "suggestion_limit_reached"


def test_only_the_author_can_withdraw_a_suggestion(user, non_member):
    url = f"/places/suggestions/{suggest_place(user)['id']}"
    non_member.delete(url)
    assert len(list_suggestions(user)) == 1
    user.delete(url)
    assert list_suggestions(user) == []


def test_operator_lists_suggestions_without_their_author(user):
    suggestion = suggest_place(user)
    assert json.loads(run_command("places", "pending").stdout) == suggestion


def test_approval_publishes_the_place_for_everyone(user, non_member):
    run_command("places", "approve", suggest_place(user)["id"], *COORDINATES)
    [place] = non_member.get("/places?city=Graz").json()
    assert (place["name"], place["latitude"], place["longitude"]) == ("Corner Shop", -33.9, 18.4)
    assert list_suggestions(user) == []


@pytest.mark.parametrize(("latitude", "longitude"), [("nan", "0"), ("0", "nan"), ("inf", "0")])
def test_approval_with_invalid_coordinates_keeps_the_suggestion(user, latitude, longitude):
    coordinates = ("--latitude", latitude, "--longitude", longitude)
    result = run_command("places", "approve", suggest_place(user)["id"], *coordinates)
    assert (result.exit_code, len(list_suggestions(user))) == (2, 1)


def test_rejected_suggestion_cannot_be_approved(user):
    suggestion_id = suggest_place(user)["id"]
    run_command("places", "reject", suggestion_id)
    result = run_command("places", "approve", suggestion_id, *COORDINATES)
    assert "No pending suggestion" in result.stderr


def test_operator_removes_a_published_place(user):
    run_command("places", "approve", suggest_place(user)["id"], *COORDINATES)
    place = json.loads(run_command("places", "list", "Graz").stdout)
    run_command("places", "remove", place["id"])
    assert user.get("/places?city=Graz").json() == []


def test_account_deletion_removes_pending_suggestions(user):
    suggest_place(user)
    user.delete("/account").raise_for_status()
    assert run_command("places", "pending").stdout == ""
