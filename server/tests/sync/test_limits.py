from uuid import uuid4

import pytest
from sqlalchemy import select, text

from aminote import database
from aminote.profiles.access import lock_profiles
from aminote.profiles.models import Profile
from aminote.sync.pages import MAX_PAGE_BYTES
from tests.support.clock import advance_clock
from tests.support.concurrency import run_concurrently, wait_for_blocked_query
from tests.support.records import RECORD_DATA, create_deletion, create_edit, create_write
from tests.support.responses import get_error

LARGE_MEAL_COUNT = 40
MAX_IMPORT_ROW_COUNT = 200_000


def create_large_meals(profile_id, count):
    """Each is about 70 KB."""
    portions = RECORD_DATA["saved_meal"]["portions"][:1] * 100
    return [create_write("saved_meal", profile_id, portions=portions) for _ in range(count)]


@pytest.fixture
def large_meals(user, profile_id):
    writes = create_large_meals(profile_id, LARGE_MEAL_COUNT)
    for write in writes:
        user.save(write)
    return writes


@pytest.mark.parametrize("is_first_download", [True, False])
def test_pages_are_capped_by_bytes_and_miss_nothing(is_first_download, user, profile_id, request):
    page = {"cursor": None if is_first_download else user.pull()["cursor"], "hasMore": True}
    expected_ids = {write["id"] for write in request.getfixturevalue("large_meals")}
    sizes, record_ids = [], set()

    while page["hasMore"]:
        response = user.get("/sync", params={"since": page["cursor"]})
        page = response.json()
        sizes.append(len(response.content))
        record_ids |= {change["id"] for change in page["changes"]}

    assert record_ids - {profile_id} == expected_ids
    assert max(sizes) < MAX_PAGE_BYTES * 1.1 < sum(sizes)


def test_answer_to_stale_writes_is_capped_by_bytes(user, large_meals):
    response = user.post("/sync", json={"writes": list(map(create_deletion, large_meals))})

    assert 0 < len(response.json()["results"]) < LARGE_MEAL_COUNT
    assert len(response.content) < MAX_PAGE_BYTES * 1.1


@pytest.fixture
def full_account(user, profile_id, settings, session, monkeypatch):
    """Returns a stored write."""
    [write] = create_large_meals(profile_id, 1)
    user.save(write)
    monkeypatch.setattr(
        settings, "storage_bytes_per_account", session.scalar(select(Profile.byte_count))
    )
    return write


def test_largest_import_takes_a_small_part_of_the_quota(user, profile_id, settings, session):
    initial_bytes = session.scalar(select(Profile.byte_count))
    revision = {"editId": str(uuid4()), "userId": user.id, "madeAt": 2**41, "fields": None}
    history = {"revisions": [revision], "conflicts": [], "dates": ["2027-01-10"]}

    user.save(create_write("food_log", profile_id) | {"history": history})

    entry_bytes = session.scalar(select(Profile.byte_count)) - initial_bytes
    assert entry_bytes * MAX_IMPORT_ROW_COUNT <= settings.storage_bytes_per_account / 10


def test_full_account_refuses_a_caregivers_new_entry(full_account, caregiver, profile_id):
    [result] = caregiver.push(create_write("food_log", profile_id))

    assert result["code"] == "storage_quota_exceeded"


def test_quota_covers_all_profiles_of_the_owner(full_account, user):
    [result] = user.push(create_write("food_log", user.create_profile()))

    assert result["code"] == "storage_quota_exceeded"


def test_refused_entry_is_accepted_after_a_deletion(full_account, user, profile_id):
    write = create_write("food_log", profile_id)
    user.push(write)

    user.save(create_deletion(full_account))

    assert user.push(write)[0]["outcome"] == "applied"


def test_full_account_can_edit_without_growing(full_account, user):
    edit = create_edit(full_account) | {"baseWriteId": full_account["writeId"]}

    assert user.push(edit)[0]["outcome"] == "applied"


def test_batch_over_the_write_rate_waits_a_minute(
    user, non_member, profile_id, settings, monkeypatch
):
    monkeypatch.setattr(settings, "write_bytes_per_account_per_minute", 1_000_000)
    user.save(*create_large_meals(profile_id, 10))
    writes = create_large_meals(profile_id, 10)

    response = user.post("/sync", json={"writes": writes})

    assert get_error(response) == (429, "rate_limited")
    assert non_member.create_profile() in non_member.get_roles()
    with advance_clock(seconds=int(response.headers["Retry-After"])):
        assert {result["outcome"] for result in user.push(*writes)} == {"applied"}


def test_api_connections_have_timeouts(client):
    with client.app_state["session_pool"].engine.connect() as connection:
        timeouts = [
            connection.scalar(text(f"SHOW {name}_timeout")) for name in ("lock", "statement")
        ]

    assert timeouts == ["3s", "25s"]


def test_push_to_a_locked_profile_times_out(user, profile_id, session):
    lock_profiles(session, [profile_id])

    response = user.post("/sync", json={"writes": [create_write("food_log", profile_id)]})

    assert get_error(response) == (503, "service_unavailable")


def test_one_phones_blocked_pushes_leave_connections_for_others(
    user, profile_id, client, session, engine, settings
):
    lock_profiles(session, [profile_id])

    def count_blocked_pushes():
        wait_for_blocked_query(engine)
        client.get("/health").raise_for_status()
        checked_out_count = client.app_state["session_pool"].engine.pool.checkedout()
        session.rollback()
        return checked_out_count

    pushes = [lambda: user.push(create_write("food_log", profile_id))] * settings.database_pool_size
    checked_out_count, *_results = run_concurrently(count_blocked_pushes, *pushes)

    assert checked_out_count <= database.MAX_CONNECTIONS_PER_CLIENT


@pytest.mark.parametrize(
    ("logged_at", "expected"),
    [
        ("2027-01-10T08:00:00+16:00", "2027-01-09T16:00:00.000Z"),
        ("2027-01-10T08:00:00-23:59", "2027-01-11T07:59:00.000Z"),
    ],
)
def test_instant_with_an_extreme_offset_is_stored(user, profile_id, logged_at, expected):
    user.save(create_write("food_log", profile_id, loggedAt=logged_at))

    assert user.pull_entity("food_log")[0]["data"]["loggedAt"] == expected


@pytest.mark.parametrize(
    ("entity", "field"),
    [("exchange_unit", "milligrams"), ("custom_serving", "grams"), ("target", "dailyLimit")],
)
def test_tiny_divisor_is_refused(user, profile_id, entity, field):
    [result] = user.push(create_write(entity, profile_id, **{field: 5e-324}))

    assert list(result["fields"]) == [f"data.{field}"]
