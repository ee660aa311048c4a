import threading
import time
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

TIMEOUT_SECONDS = 20


def run_concurrently(*operations):
    """Starts the operations together and returns their results in order."""
    barrier = threading.Barrier(len(operations))

    def run_operation(operation):
        barrier.wait()
        return operation()

    with ThreadPoolExecutor(len(operations)) as executor:
        return list(executor.map(run_operation, operations))


def wait_for_blocked_query(engine):
    """Returns once a query in the test database is waiting for a lock."""
    query = text(
        "SELECT count(*) FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with engine.connect() as connection:
            if connection.scalar(query):
                return
        time.sleep(0.01)
    raise TimeoutError(f"No query was blocked within {TIMEOUT_SECONDS} seconds.")
