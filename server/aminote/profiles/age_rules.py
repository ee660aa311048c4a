from datetime import date, timedelta

from aminote import limits
from aminote.clock import get_current_time
from aminote.errors import InvalidInputError
from aminote.health_records.enums import Relationship
from aminote.health_records.schemas.clinical import ProfileData
from aminote.profiles.errors import GuardianRequiredError

MAX_UTC_OFFSET = timedelta(hours=14)


def get_age_in_years(birth_date: date, on_date: date) -> int:
    is_before_birthday = (on_date.month, on_date.day) < (birth_date.month, birth_date.day)
    return on_date.year - birth_date.year - is_before_birthday


def check_age_rules(profile: ProfileData) -> None:
    # The phone evaluated the birth date in its own time zone, so use the latest date on Earth.
    latest_date = (get_current_time() + MAX_UTC_OFFSET).date()
    if profile.birth_date > latest_date:
        raise InvalidInputError(fields={"data.birthDate": "date_future"})
    age = get_age_in_years(profile.birth_date, latest_date)
    if profile.relationship is Relationship.SELF and age < limits.MIN_SELF_MANAGED_AGE:
        raise GuardianRequiredError
