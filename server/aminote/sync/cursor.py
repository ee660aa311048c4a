"""The opaque cursor of a pull: an epoch, then each profile's position."""

import base64
import struct
from dataclasses import dataclass, field
from datetime import date
from typing import NamedTuple
from uuid import UUID

from aminote.errors import InvalidInputError

UUID_BYTES = 16
SEQUENCE_FORMAT = struct.Struct(f">{UUID_BYTES}sq")
DOWNLOAD_FORMAT = struct.Struct(f">{UUID_BYTES}sqiq")


class DownloadPosition(NamedTuple):
    """A first download covers the versions up to `last_sequence`, latest date first."""

    last_sequence: int
    filed_on: date
    sequence: int


@dataclass(frozen=True)
class Cursor:
    epoch: UUID
    sequences: dict[UUID, int] = field(default_factory=dict)
    downloads: dict[UUID, DownloadPosition] = field(default_factory=dict)

    def has_reached(self, profile_id: UUID, sequence: int) -> bool:
        return self.sequences.get(profile_id) == sequence and profile_id not in self.downloads


def encode_cursor(cursor: Cursor) -> str:
    sequences = b"".join(
        SEQUENCE_FORMAT.pack(profile_id.bytes, sequence)
        for profile_id, sequence in cursor.sequences.items()
    )
    downloads = b"".join(
        DOWNLOAD_FORMAT.pack(profile_id.bytes, last_sequence, filed_on.toordinal(), sequence)
        for profile_id, (last_sequence, filed_on, sequence) in cursor.downloads.items()
    )
    parts = (cursor.epoch.bytes + sequences, downloads)
    return ".".join(base64.urlsafe_b64encode(part).decode() for part in parts if part)


def decode_cursor(text: str) -> Cursor:
    head_text, _, downloads_text = text.partition(".")
    try:
        head = base64.urlsafe_b64decode(head_text)
        sequences = SEQUENCE_FORMAT.iter_unpack(head[UUID_BYTES:])
        downloads = DOWNLOAD_FORMAT.iter_unpack(base64.urlsafe_b64decode(downloads_text))
        return Cursor(
            epoch=UUID(bytes=head[:UUID_BYTES]),
            sequences={UUID(bytes=id_bytes): sequence for id_bytes, sequence in sequences},
            downloads={
                UUID(bytes=id_bytes): DownloadPosition(last, date.fromordinal(ordinal), sequence)
                for id_bytes, last, ordinal, sequence in downloads
            },
        )
    except (ValueError, struct.error):
        raise InvalidInputError(fields={"since": "cursor_parsing"}) from None
