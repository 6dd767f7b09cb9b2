"""Sends each parameter and body field values that a generator of valid JSON never produces."""

import json
from urllib.parse import quote, urlencode

import pytest

from roadstead.media.dependencies import MAX_UPLOAD_BODY_BYTES
from tests.contract.examples import CHECKS, OPERATIONS, SCHEMA, build_values, get_operation_id
from tests.support.contributions import JPEG

DATES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]
NUMBERS = ["NaN", "-Infinity", "1e999", str(2**63), "9" * 5000]
TEXT_VALUES = [b"nul\0character", b"surrogate\xed\xa0\x80", *map(str.encode, NUMBERS + DATES)]
JSON_VALUES = [
    *map(json.dumps, ["nul\0character", "lone\ud800@example.com", *DATES]),
    *NUMBERS,
    "[" * 500 + "]" * 500,
    "[" * 50_000 + "]" * 50_000,
]
PLACEHOLDER = "PLACEHOLDER"


def get_body_schema(operation):
    """Return the media type and the schema of the request body."""
    content = operation.definition.raw.get("requestBody", {}).get("content", {})
    for media_type, definition in content.items():
        reference = definition["schema"].get("anyOf", [definition["schema"]])[0]["$ref"]
        return media_type, SCHEMA.raw_schema["components"]["schemas"][reference.split("/")[-1]]
    return None, {"properties": {}}


def list_parameters(operation, location):
    parameters = operation.definition.raw.get("parameters", [])
    return {item["name"]: item["required"] for item in parameters if item["in"] == location}


def build_request(operation, values, replaced_name=None, replacement=None):
    """Return the arguments of a request that is valid except for `replaced_name`."""
    media_type, body_schema = get_body_schema(operation)
    text_values = {name: str(value).encode() for name, value in values.items()}
    text_values[replaced_name] = replacement
    path = {name: quote(text_values[name]) for name in list_parameters(operation, "path")}
    query = {
        name: text_values[name]
        for name, is_required in list_parameters(operation, "query").items()
        if is_required or name == replaced_name
    }
    request = {"url": f"{operation.path.format(**path)}?{urlencode(query)}"}
    names = body_schema["properties"].keys() & text_values.keys()
    if media_type == "multipart/form-data":
        request["files"] = {"file": JPEG} | {name: (None, text_values[name]) for name in names}
    elif media_type:
        body = {name: PLACEHOLDER if name == replaced_name else values[name] for name in names}
        request["content"] = json.dumps(body).replace(json.dumps(PLACEHOLDER), str(replacement))
    return request


def send_request(client, operation, content, request):
    is_for_moderators = operation.path.startswith(("/moderation", "/guides"))
    headers = (content.moderator if is_for_moderators else content.member).headers
    if "content" in request:
        headers = headers | {"Content-Type": "application/json"}
    response = client.request(operation.method, headers=headers, **request)
    case = operation.Case(path_parameters=dict.fromkeys(list_parameters(operation, "path"), 1))
    case.validate_response(response, checks=CHECKS)
    return response


@pytest.mark.parametrize("operation", OPERATIONS, ids=get_operation_id)
def test_extreme_values_get_documented_responses(client, content, operation):
    values = build_values(operation, content)
    media_type, body_schema = get_body_schema(operation)
    body_values = JSON_VALUES if media_type == "application/json" else TEXT_VALUES
    replacements = dict.fromkeys(body_schema["properties"], body_values)
    for location in ("path", "query"):
        replacements |= dict.fromkeys(list_parameters(operation, location), TEXT_VALUES)

    # Without a valid starting point, every request would stop at the same unrelated error.
    response = send_request(client, operation, content, build_request(operation, values))
    assert response.is_success or response.json()["code"] == "invalid_code"

    for name, extreme_values in replacements.items():
        for value in extreme_values:
            send_request(client, operation, content, build_request(operation, values, name, value))


@pytest.mark.parametrize(
    "operation", [operation for operation in OPERATIONS if operation.body], ids=get_operation_id
)
def test_oversized_body_gives_413(client, operation):
    path = operation.path.format_map(dict.fromkeys(list_parameters(operation, "path"), 1))

    response = client.request(operation.method, path, content=bytes(MAX_UPLOAD_BODY_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
