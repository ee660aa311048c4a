"""What each role may do. An action or an entity without a row is denied to every role.

Each membership carries its role's column to the phone, and the OpenAPI file publishes all columns
under `info.x-permissions`.
"""

from enum import StrEnum, auto
from typing import NamedTuple

from aminote.profiles.models import Role
from aminote.schemas import Schema


class Action(StrEnum):
    VIEW_TEAM = auto()
    MANAGE_TEAM = auto()
    LEAVE_TEAM = auto()
    DELETE_PROFILE = auto()
    TRANSFER_PROFILE = auto()
    ACCEPT_TRANSFER = auto()
    VIEW_RESEARCH = auto()
    MANAGE_RESEARCH = auto()
    VIEW_HISTORY = auto()


class EntityAccess(StrEnum):
    """`write_own` reads all records, creates records and changes only those that it created."""

    NONE = auto()
    READ = auto()
    WRITE_OWN = auto()
    WRITE = auto()


class EntityRow(NamedTuple):
    owner: EntityAccess
    caregiver: EntityAccess
    sitter: EntityAccess


ACTION_ROLES: dict[Action, set[Role]] = {
    Action.VIEW_TEAM: {Role.OWNER, Role.CAREGIVER, Role.SITTER},
    Action.MANAGE_TEAM: {Role.OWNER},
    Action.LEAVE_TEAM: {Role.CAREGIVER, Role.SITTER},
    Action.DELETE_PROFILE: {Role.OWNER},
    Action.TRANSFER_PROFILE: {Role.OWNER},
    Action.ACCEPT_TRANSFER: {Role.CAREGIVER},
    Action.VIEW_RESEARCH: {Role.OWNER, Role.CAREGIVER},
    Action.MANAGE_RESEARCH: {Role.OWNER},
    Action.VIEW_HISTORY: {Role.OWNER, Role.CAREGIVER},
}

FAMILY_ONLY = EntityRow(EntityAccess.WRITE, EntityAccess.WRITE, EntityAccess.NONE)
SITTER_READS = EntityRow(EntityAccess.WRITE, EntityAccess.WRITE, EntityAccess.READ)
SITTER_LOGS = EntityRow(EntityAccess.WRITE, EntityAccess.WRITE, EntityAccess.WRITE_OWN)

ENTITY_ROWS: dict[str, EntityRow] = {
    "profile": SITTER_READS,
    "target": SITTER_READS,
    "exchange_unit": SITTER_READS,
    "custom_food": SITTER_READS,
    "favorite_food": SITTER_READS,
    "uncounted_food": SITTER_READS,
    "counted_food": SITTER_READS,
    "diet_settings": SITTER_READS,
    "planned_entry": SITTER_READS,
    "skipped_plan": SITTER_LOGS,
    "custom_serving": SITTER_READS,
    "typed_value": SITTER_READS,
    "saved_meal": SITTER_READS,
    "food_log": SITTER_LOGS,
    "breastfeed": SITTER_LOGS,
    "mood_entry": FAMILY_ONLY,
    "symptom_entry": SITTER_LOGS,
    "medication": SITTER_READS,
    "prescription": SITTER_READS,
    "med_dose": SITTER_LOGS,
    "formula_plan": SITTER_READS,
    "skipped_feed": SITTER_LOGS,
    "supply": FAMILY_ONLY,
    "lab_result": FAMILY_ONLY,
    "pending_sample": FAMILY_ONLY,
    "sample_schedule": FAMILY_ONLY,
    "growth_measurement": FAMILY_ONLY,
    "growth_reference": FAMILY_ONLY,
    "diagnosis": FAMILY_ONLY,
    "emergency_plan": SITTER_READS,
    "sick_day_stage": SITTER_READS,
    "sick_day_event": SITTER_READS,
    "check_in": SITTER_LOGS,
    "import_part": FAMILY_ONLY,
    "device_sample": FAMILY_ONLY,
}


class Permissions(Schema):
    """One role's column. Without `view_history`, entries from before joining are withheld."""

    actions: list[Action]
    entities: dict[str, EntityAccess]

    def get_access(self, entity: str) -> EntityAccess:
        return self.entities.get(entity, EntityAccess.NONE)


PERMISSIONS: dict[Role, Permissions] = {
    role: Permissions(
        actions=[action for action, roles in ACTION_ROLES.items() if role in roles],
        entities={entity: getattr(row, role) for entity, row in ENTITY_ROWS.items()},
    )
    for role in Role
}
