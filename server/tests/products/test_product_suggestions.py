import json

import pytest

from aminote.limits import MAX_PENDING_SUGGESTIONS
from tests.support.imports import run_command
from tests.support.products import PRODUCT_LABEL, search_products

pytestmark = pytest.mark.usefixtures("command_environment")


def suggest_product(user, **fields):
    return user.post("/products/suggestions", json=PRODUCT_LABEL | fields).json()


def list_pending_products():
    return [json.loads(line) for line in run_command("products", "pending").stdout.splitlines()]


def test_pending_label_is_seen_only_by_its_author(user, non_member):
    suggestion = suggest_product(user)
    assert user.get("/products/suggestions").json() == [suggestion]
    assert non_member.get("/products/suggestions").json() == []
    assert search_products(non_member, "loaf") == []


def test_operator_sees_the_label_and_nothing_else(user, profile_id):
    suggest_product(user, profileId=profile_id)
    [pending_product] = list_pending_products()
    expected_keys = {"id", "name", "brand", "label", "serving", "is_formula", "contains_aspartame"}
    assert set(pending_product) == expected_keys


def test_approval_publishes_the_label_for_everyone(user, non_member):
    run_command("products", "approve", suggest_product(user)["id"])
    [product] = search_products(non_member, "sample loaf")
    assert {key: product[key] for key in PRODUCT_LABEL} == PRODUCT_LABEL
    assert list_pending_products() == []


def test_label_that_changed_after_review_cannot_be_approved(user):
    reviewed_id = suggest_product(user)["id"]
    suggest_product(user, isFormula=True)
    assert run_command("products", "approve", reviewed_id).exit_code == 1
    assert len(list_pending_products()) == 1


def test_impossible_label_is_refused(user):
    label = PRODUCT_LABEL["label"]
    values = label["values"] | {"phe": 900}
    assert "id" not in suggest_product(user, label=label | {"values": values})


def test_pending_labels_are_limited(user):
    for index in range(MAX_PENDING_SUGGESTIONS):
        suggest_product(user, name=f"Loaf {index}")
    assert suggest_product(user)["code"] == "suggestion_limit_reached"


def test_another_user_cannot_withdraw_a_label(user, non_member):
    non_member.delete(f"/products/suggestions/{suggest_product(user)['id']}")
    assert len(list_pending_products()) == 1


def test_rejected_label_is_gone(user):
    run_command("products", "reject", suggest_product(user)["id"])
    assert (list_pending_products(), search_products(user, "loaf")) == ([], [])


def test_operator_removes_a_published_product(user):
    run_command("products", "approve", suggest_product(user)["id"])
    product = json.loads(run_command("products", "list", "loaf").stdout)
    run_command("products", "remove", product["id"])
    assert search_products(user, "loaf") == []
