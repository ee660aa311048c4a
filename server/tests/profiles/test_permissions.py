from aminote.health_records.registry import ENTITIES
from aminote.profiles.models import Role
from aminote.profiles.permissions import (
    ACTION_ROLES,
    ENTITY_ROWS,
    PERMISSIONS,
    Action,
    EntityAccess,
    EntityRow,
)


def test_every_entity_has_a_row():
    assert ENTITY_ROWS.keys() == ENTITIES.keys()


def test_every_action_has_a_row():
    assert ACTION_ROLES.keys() == set(Action)


def test_every_role_has_a_column():
    assert EntityRow._fields == tuple(Role)


def test_entity_without_a_row_is_denied_to_the_owner():
    assert PERMISSIONS[Role.OWNER].get_access("unlisted_entity") is EntityAccess.NONE


def test_pull_sends_the_callers_own_permissions(user, caregiver):
    owner_actions = user.pull()["profiles"][0]["permissions"]["actions"]
    caregiver_actions = caregiver.pull()["profiles"][0]["permissions"]["actions"]

    assert ("manage_team" in owner_actions, "manage_team" in caregiver_actions) == (True, False)
