from collections import defaultdict

import pytest

from tests.contract.examples import ALL_OPERATIONS, get_operation_id


@pytest.mark.parametrize("operation", ALL_OPERATIONS, ids=get_operation_id)
def test_guest_gets_401_exactly_where_the_schema_requires_a_token(shared_client, operation):
    is_token_required = {} not in operation.definition.raw.get("security", [{}])
    path = operation.path.format_map(defaultdict(lambda: "invalid"))

    response = shared_client.request(operation.method, path)

    assert (response.status_code == 401) == is_token_required
