"""Schemathesis. For a long run: pytest tests/contract --hypothesis-profile=long"""

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.contract.examples import CHECKS, OPERATIONS, build_values, get_operation_id


def insert_valid_values(case, values, data):
    """Replace most generated ids and other values, so that requests get past the lookups."""
    for part in (case.path_parameters, case.query, case.body):
        if isinstance(part, dict):
            for name in sorted(part.keys() & values.keys()):
                if data.draw(st.integers(0, 3), label=name) < 3:
                    part[name] = values[name]


@pytest.mark.parametrize("operation", OPERATIONS, ids=get_operation_id)
@settings(max_examples=settings().max_examples // 20, suppress_health_check=list(HealthCheck))
@given(data=st.data())
def test_responses_match_the_schema_for_every_role(live_url, content, operation, data):
    case = data.draw(st.one_of([operation.as_strategy(mode) for mode in GenerationMode]))
    insert_valid_values(case, build_values(operation, content), data)
    case.headers.pop("Authorization", None)
    users = [content.member, content.moderator] if "security" in operation.definition.raw else []

    for headers in [{}, *(user.headers for user in users)]:
        case.call_and_validate(base_url=live_url, headers=headers, checks=CHECKS)
