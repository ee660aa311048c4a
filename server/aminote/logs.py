"""JSON logs that hold no health data, codes or tokens."""

import logging
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger

logger: structlog.stdlib.BoundLogger = structlog.get_logger("aminote")


def redact_exception(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Keeps an exception's type and stack. Its message can quote a row or an email address."""
    exception_info = event.pop("exc_info", None)
    if isinstance(exception_info, tuple):
        exception_type, _exception, stack = exception_info
        event["error_type"] = exception_type.__name__
        event["stack"] = "".join(traceback.format_tb(stack))
    return event


def configure_logging(level: str) -> None:
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.make_filtering_bound_logger(level),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[
                structlog.stdlib.add_log_level,
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.TimeStamper(fmt="iso"),
                redact_exception,
                structlog.processors.JSONRenderer(),
            ]
        )
    )
    # Libraries stay at WARNING: below it, they log URLs and WebSocket frames.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("aminote").setLevel(level.upper())
