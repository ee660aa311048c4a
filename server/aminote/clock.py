from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_epoch_milliseconds() -> int:
    return int(get_current_time().timestamp() * 1000)
