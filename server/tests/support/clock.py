from datetime import timedelta

import time_machine

from aminote.clock import get_current_time


def advance_clock(**duration):
    """A context manager that takes the arguments of `timedelta`."""
    return time_machine.travel(get_current_time() + timedelta(**duration))
