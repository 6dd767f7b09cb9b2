import io
import logging

import pytest

from roadstead.logs import remove_exception_messages

EMAIL = "ana@example.com"


def log_exception(error):
    output = io.StringIO()
    handler = logging.StreamHandler(output)
    handler.addFilter(remove_exception_messages)
    handler.handle(logging.makeLogRecord({"exc_info": (type(error), error, error.__traceback__)}))
    return output.getvalue()


@pytest.fixture
def nested_error():
    with pytest.raises(RuntimeError) as error_info:
        raise RuntimeError(EMAIL) from ExceptionGroup(EMAIL, [KeyError(EMAIL)])
    return error_info.value


def test_traceback_omits_every_exception_message(nested_error):
    assert EMAIL not in log_exception(nested_error)


@pytest.mark.parametrize("expected_text", ["in nested_error", "ExceptionGroup", "\nKeyError"])
def test_traceback_keeps_frames_and_types(nested_error, expected_text):
    assert expected_text in log_exception(nested_error)
