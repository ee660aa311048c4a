"""Every operation of the OpenAPI document, with a valid request for each."""

import json
from dataclasses import dataclass
from urllib.parse import quote
from uuid import uuid4

import pytest

from aminote.app import create_openapi_document
from tests.support.products import PRODUCT_LABEL
from tests.support.records import create_write


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    parameter_names: tuple[str, ...]
    has_body: bool

    def create_body(self, profile_id):
        """Fails for a new operation until it has a sample here."""
        if not self.has_body:
            return None
        return {
            "requestCode": {"email": "parent@example.org"},
            "signIn": {"challengeId": str(uuid4()), "code": "12345678"},
            "updateAccount": {"displayName": "Sam"},
            "pushWrites": {"epoch": None, "writes": [create_write("food_log", profile_id)]},
            "createInvite": {"email": "invitee@example.org"},
            "confirmMembers": {"members": [{"userId": str(uuid4()), "role": "caregiver"}]},
            "offerTransfer": {"userId": str(uuid4())},
            "acceptTransfer": {"relationship": "dependent"},
            "replayReceipts": {"receipts": ["unsigned"]},
            "acceptInvite": {"code": "ABCD2345"},
            "updateConsent": {"status": "active", "categories": ["diet"], "isConfirmed": True},
            "searchNearbyPlaces": {"latitude": 52.5, "longitude": 13.4, "type": None},
            "suggestProduct": PRODUCT_LABEL,
            "suggestPlace": {
                "name": "Shop",
                "type": "store",
                "city": "Köln",
                "address": "",
                "notes": "",
            },
        }[self.id]

    def send(self, caller, parameters, body):
        """`parameters` may hold more than the operation takes."""
        path, query = self.path, {}
        for name in self.parameter_names:
            if f"{{{name}}}" in path:
                path = path.replace(f"{{{name}}}", quote(parameters[name], safe=""))
            else:
                query[name] = parameters[name]
        return caller.request(
            self.method,
            path,
            params=query,
            content=json.dumps(body) if self.has_body else None,
            headers={"Content-Type": "application/json"},
        )


def create_parameters(owner, profile_id):
    """A valid value for every path and query parameter, pointing at the owner's data."""
    return {
        "profileId": profile_id,
        "userId": owner.id,
        "inviteId": owner.invite(profile_id, "pending@example.org")["id"],
        "sessionId": owner.get("/account/sessions").json()[0]["id"],
        "suggestionId": str(uuid4()),
        "since": "",
        "query": "phenyl",
        "code": "E70.0",
        "city": "Köln",
        "type": "store",
    }


OPERATIONS = [
    Operation(
        id=operation["operationId"],
        method=method.upper(),
        path=path,
        parameter_names=tuple(parameter["name"] for parameter in operation.get("parameters", [])),
        has_body="requestBody" in operation,
    )
    for path, operations in create_openapi_document()["paths"].items()
    for method, operation in operations.items()
]


def parametrize_operations(is_included=lambda _operation: True):
    return pytest.mark.parametrize(
        "operation", list(filter(is_included, OPERATIONS)), ids=lambda operation: operation.id
    )
