import operator
from contextlib import suppress
from dataclasses import dataclass
from datetime import date
from functools import reduce
from typing import Annotated, Any, Literal, NamedTuple
from uuid import UUID

from pydantic import (
    Field,
    GetPydanticSchema,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    create_model,
)
from pydantic.alias_generators import to_pascal
from typing_extensions import TypeAliasType

from aminote import limits
from aminote.errors import ErrorCode, get_field_violations
from aminote.health_records.registry import ENTITIES
from aminote.profiles.schemas import ProfileSummary
from aminote.schemas import LocalDate, Schema
from aminote.sync.history import RecordHistory, Timestamp


class RecordKey(NamedTuple):
    profile_id: UUID
    entity: str
    id: UUID


class WriteIdentity(Schema):
    write_id: UUID


class RecordIdentity(Schema):
    entity: str
    profile_id: UUID
    id: UUID

    @property
    def key(self) -> RecordKey:
        return RecordKey(self.profile_id, self.entity, self.id)


class BaseVersion(RecordIdentity, WriteIdentity):
    updated_at: Timestamp
    data: Schema | None
    history: RecordHistory | None = None


class BaseWrite(BaseVersion):
    base_write_id: UUID | None = None
    """The version that this write replaces; null for a new record."""
    filed_on: LocalDate | None = None
    """The date of a dated record or its tombstone, which orders a first download."""


class BaseChange(BaseVersion):
    entered_by: UUID | None
    history: RecordHistory | None


def create_entity_union(name: str, base: type[BaseVersion]) -> GetPydanticSchema:
    """Derives a subclass of `base` for each entity, in a union discriminated by `entity`."""
    variants = []
    for entity_name, entity in ENTITIES.items():
        fields: dict[str, Any] = {"entity": Literal[entity_name], "data": entity.schema | None}
        variants.append(create_model(f"{to_pascal(entity_name)}{name}", __base__=base, **fields))
    union: Any = Annotated[reduce(operator.or_, variants), Field(discriminator="entity")]
    # The alias names the union in the OpenAPI file. mypy supports only literal alias names.
    named_union = TypeAliasType(name, union)  # type: ignore[misc]
    return GetPydanticSchema(lambda _source, handler: handler.generate_schema(named_union))


Change = Annotated[BaseChange, create_entity_union("Change", BaseChange)]


@dataclass(frozen=True)
class InvalidWrite:
    write_id: UUID
    key: RecordKey | None
    fields: dict[str, str]


def isolate_invalid_write(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    """Lets the rest of the batch through. Without a valid `writeId`, the whole request fails."""
    try:
        return validate(value)
    except ValidationError as error:
        key = None
        with suppress(ValidationError):
            key = RecordIdentity.model_validate(value).key
        return InvalidWrite(
            write_id=WriteIdentity.model_validate(value).write_id,
            key=key if key and key.entity in ENTITIES else None,
            # The first part of a location is the entity.
            fields=get_field_violations(error.errors(), 1),
        )


WRITE_UNION = create_entity_union("Write", BaseWrite)
Write = Annotated[BaseWrite | InvalidWrite, WRITE_UNION, WrapValidator(isolate_invalid_write)]


class PushRequest(Schema):
    """`epoch` is the last one that the phone received, or null if it has none.

    With the cursor `since`, the response also holds the page that a pull would return.

    After a restore, a phone also uploads other members' records. `authoredWriteIds` then lists the
    writes to the caller's own; the others have no author until their author uploads them.
    """

    epoch: UUID | None = None
    since: str | None = None
    writes: Annotated[list[Write], Field(max_length=limits.MAX_WRITES_PER_BATCH)]
    authored_write_ids: (
        Annotated[list[UUID], Field(max_length=limits.MAX_WRITES_PER_BATCH)] | None
    ) = None


class ValidPushRequest(PushRequest):
    """Fails as a whole on an invalid write. Isolating one costs a Python object for each value."""

    writes: Annotated[
        list[Annotated[BaseWrite | InvalidWrite, WRITE_UNION]],
        Field(max_length=limits.MAX_WRITES_PER_BATCH, fail_fast=True),
    ]


class AppliedWrite(WriteIdentity):
    outcome: Literal["applied"]


class StaleWrite(WriteIdentity):
    """`baseWriteId` is not the current version. The phone merges its edit into `record`."""

    outcome: Literal["stale"]
    record: Change


class RefusedWrite(WriteIdentity):
    """`record` is null if the server has none or the caller is not a member."""

    outcome: Literal["refused"]
    status: int
    code: ErrorCode
    fields: dict[str, str]
    record: Change | None


WriteResult = TypeAliasType(
    "WriteResult",
    Annotated[AppliedWrite | StaleWrite | RefusedWrite, Field(discriminator="outcome")],
)


class Download(Schema):
    """A profile whose first download is unfinished.

    All its undated records, and the dated ones from `completeFrom`, have been sent. It is null
    until the undated ones have.
    """

    profile_id: UUID
    complete_from: date | None


class PullResponse(Schema):
    epoch: UUID
    server_time: int
    cursor: str
    has_more: bool
    changes: list[Change]
    profiles: list[ProfileSummary]
    downloads: list[Download]


class PushResponse(Schema):
    """`page` omits the versions that this request wrote.

    `results` may cover only the first writes. The others were not applied and must be sent again.
    """

    epoch: UUID
    results: list[WriteResult]
    page: PullResponse | None
