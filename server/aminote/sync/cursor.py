"""The opaque cursor of `GET /sync`: an epoch, then a sequence number for each profile."""

import base64
import struct
from dataclasses import dataclass
from uuid import UUID

from aminote.errors import InvalidInputError

UUID_BYTES = 16
POSITION_FORMAT = struct.Struct(f">{UUID_BYTES}sQ")


@dataclass(frozen=True)
class Cursor:
    epoch: UUID
    sequences: dict[UUID, int]


def encode_cursor(cursor: Cursor) -> str:
    positions = b"".join(
        POSITION_FORMAT.pack(profile_id.bytes, sequence)
        for profile_id, sequence in cursor.sequences.items()
    )
    return base64.urlsafe_b64encode(cursor.epoch.bytes + positions).decode()


def decode_cursor(text: str) -> Cursor:
    try:
        payload = base64.urlsafe_b64decode(text)
        positions = POSITION_FORMAT.iter_unpack(payload[UUID_BYTES:])
        return Cursor(
            epoch=UUID(bytes=payload[:UUID_BYTES]),
            sequences={UUID(bytes=id_bytes): sequence for id_bytes, sequence in positions},
        )
    except (ValueError, struct.error):
        raise InvalidInputError(fields={"since": "cursor_parsing"}) from None
