from aminote.research.models import ResearchCategory


def put_consent(user, profile_id, **body):
    return user.put("/research/consent", params={"profileId": profile_id}, json=body)


def activate_consent(user, profile_id, categories=tuple(ResearchCategory), is_confirmed=True):
    return put_consent(
        user, profile_id, status="active", categories=categories, isConfirmed=is_confirmed
    )


def withdraw_consent(user, profile_id):
    return put_consent(user, profile_id, status="withdrawn")


def get_consent(user, profile_id):
    return user.get("/research/consent", params={"profileId": profile_id}).json()


def contribute_entries(user, profile_id):
    return user.post("/research/contribute", params={"profileId": profile_id})
