"""The operations of openapi.json, and a valid request for each."""

from dataclasses import dataclass
from typing import Any

import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from roadstead.config import SERVER_DIRECTORY
from tests.support.factories import PASSWORD, SignedInUser

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
ALL_OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
# A successful stream never ends, so the streams have their own tests.
OPERATIONS = [operation for operation in ALL_OPERATIONS if not operation.path.endswith("/stream")]

SOURCE = {"title": "Harbour office", "url": "https://example.com", "year": 2025, "isOfficial": True}


@dataclass
class Content:
    member: SignedInUser
    moderator: SignedInUser
    place_id: str
    other_place_id: str
    other_user_id: str
    edit_id: str
    photo: dict[str, Any]
    warning: dict[str, Any]
    review: dict[str, Any]
    group_post: dict[str, Any]
    reply: dict[str, Any]


def get_operation_id(operation):
    return operation.definition.raw["operationId"]


def build_values(operation, content):
    """Return a valid value for every name of a parameter or a body field."""
    operation_id = get_operation_id(operation)
    post = content.group_post if operation.path.startswith("/groups") else content.reply
    return {
        "place_id": content.place_id,
        "review_id": content.review["id"],
        "media_id": content.warning["id"],
        "reference": content.photo["id" if operation.method == "delete" else "storageKey"],
        "group_id": content.group_post["groupId"],
        "thread_id": content.reply["threadId"],
        "post_id": post["id"],
        "user_id": content.other_user_id,
        "edit_id": content.edit_id,
        "country_code": "GR",
        "tile_set_id": "chart",
        "zoom": 0,
        "x": 0,
        "y": 0,
        "email": "new@example.com" if operation_id == "sign_up" else content.member.email,
        "password": PASSWORD,
        "displayName": "Ana",
        "acceptedTerms": True,
        "code": "123456",
        "name": "Vlicho",
        "allowDuplicate": True,
        "type": "anchorage",
        "lat": 38.685,
        "lon": 20.705,
        "bbox": "-65,18,-64.9,18.4",
        "placeId": content.place_id,
        "placeIds": content.place_id if operation.method == "get" else [content.place_id],
        "keys": {
            "read_tile_batch": ["chart/0/0/0"],
            "read_thumbnail_batch": [content.photo["storageKey"]],
        }.get(operation_id, "624380"),
        "stars": 4,
        "text": "Good holding in sand.",
        "kind": "note",
        "caption": "Bins are behind the chapel.",
        "isStillThere": True,
        "category": "anchoring",
        "title": "Which anchor for weed?",
        "targetType": "media",
        "targetId": content.photo["id"],
        "reason": "Spam",
        "decision": "hide",
        "sourcePlaceId": content.place_id,
        "targetPlaceId": content.other_place_id,
        "version": 1,
        "sections": [
            {"key": key, "body": "Call on VHF 16.", "sources": [SOURCE]}
            for key in ("entry", "permits", "fees", "weather", "emergency")
        ],
        "rescueNumbers": [{"service": "Coast guard", "phone": "108", "sources": [SOURCE]}],
    }
