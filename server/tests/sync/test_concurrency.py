import random
from functools import partial

from aminote.sync import pull
from tests.support.concurrency import run_concurrently
from tests.support.records import create_edit, create_write

ENTITY_NAMES = ["food_log", "mood_entry", "med_dose", "lab_result"]


def apply_page(replica, page):
    replica.update({change["id"]: change["writeId"] for change in page["changes"]})
    return page["cursor"]


def test_concurrent_pushes_and_pulls_skip_no_record_and_never_deadlock(user, caregiver, profile_id):
    other_profile_ids = [user.create_profile() for _ in range(2)]
    for other_profile_id in other_profile_ids:
        caregiver.join_profile(user, other_profile_id)
    profile_ids = [profile_id, *other_profile_ids]
    contested_writes = [create_write("target", profile_id) for profile_id in profile_ids]
    contested_writes += [create_write("profile", profile_id) for profile_id in profile_ids]
    writer_count, batch_count = 6, 8
    finished_writers = []

    def push_batches(seed):
        generator = random.Random(seed)
        try:
            for _ in range(batch_count):
                writes = [create_write(generator.choice(ENTITY_NAMES), id_) for id_ in profile_ids]
                writes += map(create_edit, generator.sample(contested_writes, 2))
                generator.shuffle(writes)
                generator.choice([user, caregiver]).push(*writes)
        finally:
            finished_writers.append(seed)

    def pull_until_finished():
        replica, cursor = {}, None
        while len(finished_writers) < writer_count:
            cursor = apply_page(replica, user.pull(cursor))
        apply_page(replica, user.pull(cursor))
        return replica

    *_, first_replica, second_replica = run_concurrently(
        *(partial(push_batches, seed) for seed in range(writer_count)), *[pull_until_finished] * 2
    )

    expected_replica = {}
    apply_page(expected_replica, user.pull())
    assert len(expected_replica) == writer_count * batch_count * 3 + len(contested_writes)
    assert first_replica == second_replica == expected_replica


def test_commit_between_two_reads_of_a_pull_arrives_whole_in_the_next(
    user, profile_id, monkeypatch
):
    write = create_write("mood_entry", profile_id, score=1)
    user.save(write)
    get_changes = pull.get_changes

    def commit_edit_then_get_changes(session, versions):
        monkeypatch.undo()
        user.save(create_edit(write, score=5))
        return get_changes(session, versions)

    monkeypatch.setattr(pull, "get_changes", commit_edit_then_get_changes)
    first_page = user.pull()
    second_page = user.pull(first_page["cursor"])

    assert first_page["changes"][0]["data"]["score"] == 1
    assert second_page["changes"][-1]["data"]["score"] == 5


def test_more_requests_than_connections_and_threads_all_succeed(user, profile_id):
    pages = run_concurrently(*[user.pull] * 60)

    assert [len(page["changes"]) for page in pages] == [1] * 60
