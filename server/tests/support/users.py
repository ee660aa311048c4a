from dataclasses import dataclass
from functools import partialmethod
from uuid import uuid4

from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from aminote import limits
from aminote.auth.sessions import start_session
from aminote.auth.users import get_or_create_user
from aminote.sync.compatibility import SCHEMA_VERSION_HEADER
from tests.support.records import create_write


@dataclass
class SignedInUser:
    """Calls the API with this user's token."""

    client: TestClient
    id: str
    email: str
    token: str

    def request(self, method, url, headers=None, **options):
        headers = {
            "Authorization": f"Bearer {self.token}",
            SCHEMA_VERSION_HEADER: str(limits.SCHEMA_VERSION),
            **(headers or {}),
        }
        return self.client.request(method, url, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def push(self, *writes):
        return self.post("/sync", json={"writes": writes}).raise_for_status().json()["results"]

    def save(self, *writes):
        """Pushes writes that must all be applied. Like a phone, it resends a stale one."""
        for write, result in zip(writes, self.push(*writes), strict=True):
            if result["outcome"] == "stale":
                self.save(write | {"baseWriteId": result["record"]["writeId"]})
            else:
                assert result["outcome"] == "applied", result

    def pull(self, cursor=None):
        return self.get("/sync", params={"since": cursor}).raise_for_status().json()

    def pull_entity(self, entity):
        return [change for change in self.pull()["changes"] if change["entity"] == entity]

    def create_profile(self, **fields):
        profile_id = str(uuid4())
        self.save(create_write("profile", profile_id, **fields))
        return profile_id

    def invite(self, profile_id, email, **terms):
        response = self.post(f"/profiles/{profile_id}/invites", json={"email": email, **terms})
        return response.raise_for_status().json()

    def accept_invite(self, code):
        return self.post("/invites/accept", json={"code": code})

    def join_profile(self, owner, profile_id, **terms):
        self.accept_invite(owner.invite(profile_id, self.email, **terms)["code"]).raise_for_status()

    def get_roles(self):
        return {profile["id"]: profile["role"] for profile in self.pull()["profiles"]}

    def offer_transfer(self, profile_id, recipient):
        return self.put(f"/profiles/{profile_id}/transfer", json={"userId": recipient.id})

    def accept_transfer(self, profile_id, relationship="dependent"):
        url = f"/profiles/{profile_id}/transfer/accept"
        return self.post(url, json={"relationship": relationship})


def create_user(client, engine, settings, email):
    with Session(engine) as session, session.begin():
        user, _is_new = get_or_create_user(session, email)
        return SignedInUser(client, str(user.id), email, start_session(session, settings, user.id))
