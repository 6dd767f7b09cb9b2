"""Logging that holds no token, password, email address or position."""

import logging
import traceback


def format_without_messages(error: BaseException) -> str:
    """Return the stack and type of `error`, of its group's members and of its causes."""
    errors = [error]
    sections = []
    for item in errors:  # The list grows during the loop.
        members = item.exceptions if isinstance(item, BaseExceptionGroup) else ()
        related_errors = [*members, item.__cause__ or item.__context__]
        errors += [other for other in related_errors if other is not None and other not in errors]
        stack = "".join(traceback.format_tb(item.__traceback__))
        sections.append(f"Traceback (most recent call last):\n{stack}{type(item).__name__}")
    return "\nCaused by:\n".join(sections)


def remove_exception_messages(record: logging.LogRecord) -> bool:
    """Filter that keeps every record. An exception's message can quote any value of a request."""
    if record.exc_info and (error := record.exc_info[1]):
        record.exc_text = format_without_messages(error)
        record.exc_info = None
    return True


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("roadstead").setLevel(logging.INFO)
    # Uvicorn's access log holds full URLs. AccessLogMiddleware replaces it.
    logging.getLogger("uvicorn.access").disabled = True
    for handler in [*logging.getLogger().handlers, *logging.getLogger("uvicorn").handlers]:
        handler.addFilter(remove_exception_messages)
