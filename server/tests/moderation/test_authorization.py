"""Who may call each route. A new route fails here until it has a row in ACCESS_BY_ROUTE."""

from collections import defaultdict

import httpx2
import pytest

ROLES = ["guest", "unverified", "member", "author", "moderator"]
ALLOWED = "allowed"

# The outcome for each of ROLES, in order.
ANYONE = [ALLOWED] * 5
SIGNED_IN = [401, ALLOWED, ALLOWED, ALLOWED, ALLOWED]
VERIFIED = [401, 403, ALLOWED, ALLOWED, ALLOWED]
AUTHOR_OR_MODERATOR = [401, 403, 403, ALLOWED, ALLOWED]
MODERATOR = [401, 403, 403, 403, ALLOWED]

ACCESS_BY_ROUTE = {
    "GET /health": ANYONE,
    "POST /auth/signup": ANYONE,
    "POST /auth/signin": ANYONE,
    "POST /auth/verify": ANYONE,
    "POST /auth/verify/resend": ANYONE,
    "POST /auth/reset": ANYONE,
    "POST /auth/reset/confirm": ANYONE,
    "GET /me": SIGNED_IN,
    "DELETE /me": SIGNED_IN,
    "PATCH /me": SIGNED_IN,
    "PUT /me/avatar": VERIFIED,
    "DELETE /me/avatar": SIGNED_IN,
    "GET /me/contributions": SIGNED_IN,
    "GET /me/contributions/counts": SIGNED_IN,
    "GET /contact": ANYONE,
    "GET /place-index/manifest": ANYONE,
    "GET /place-index/cells": ANYONE,
    "GET /places": ANYONE,
    "POST /places": VERIFIED,
    "GET /places/{place_id}": ANYONE,
    "PATCH /places/{place_id}": VERIFIED,
    "GET /places/{place_id}/edits": ANYONE,
    "GET /position-check": ANYONE,
    "GET /places/{place_id}/reviews": ANYONE,
    "POST /places/{place_id}/reviews": VERIFIED,
    "DELETE /reviews/{review_id}": AUTHOR_OR_MODERATOR,
    "GET /places/{place_id}/media": ANYONE,
    "GET /places/{place_id}/media/{kind}": ANYONE,
    "POST /media": VERIFIED,
    "DELETE /media/{reference}": AUTHOR_OR_MODERATOR,
    "GET /media/{reference}": ANYONE,
    "PUT /warnings/{media_id}/answer": VERIFIED,
    "GET /media/{reference}/thumbnail": ANYONE,
    "GET /favourites": SIGNED_IN,
    "POST /favourites": SIGNED_IN,
    "DELETE /favourites": SIGNED_IN,
    "POST /places/{place_id}/views": ANYONE,
    "GET /me/places/stats": SIGNED_IN,
    "GET /me/places/stats/stream": SIGNED_IN,
    "GET /places/{place_id}/forecast": ANYONE,
    "GET /forecasts": ANYONE,
    "GET /places/{place_id}/tides": ANYONE,
    "GET /tiles": ANYONE,
    "GET /tiles/inventory": ANYONE,
    "POST /tiles/batch": ANYONE,
    "GET /tiles/{tile_set_id}/{zoom}/{x}/{y}": ANYONE,
    "GET /areas/inventory": ANYONE,
    "POST /areas/bundles": ANYONE,
    "POST /areas/thumbnails": ANYONE,
    "GET /guides": ANYONE,
    "GET /guides/{country_code}": ANYONE,
    "PUT /guides/{country_code}": MODERATOR,
    "GET /groups": ANYONE,
    "PUT /groups/{group_id}/membership": SIGNED_IN,
    "DELETE /groups/{group_id}/membership": SIGNED_IN,
    "GET /groups/{group_id}/posts": ANYONE,
    "POST /groups/{group_id}/posts": VERIFIED,
    "DELETE /groups/{group_id}/posts/{post_id}": AUTHOR_OR_MODERATOR,
    "GET /groups/{group_id}/stream": ANYONE,
    "GET /forum/categories": ANYONE,
    "GET /threads": ANYONE,
    "POST /threads": VERIFIED,
    "GET /threads/{thread_id}": ANYONE,
    "GET /threads/{thread_id}/posts": ANYONE,
    "POST /threads/{thread_id}/posts": VERIFIED,
    "DELETE /threads/{thread_id}/posts/{post_id}": AUTHOR_OR_MODERATOR,
    "POST /reports": VERIFIED,
    "GET /me/blocks": SIGNED_IN,
    "PUT /me/blocks/{user_id}": SIGNED_IN,
    "DELETE /me/blocks/{user_id}": SIGNED_IN,
    "GET /moderation/queue": MODERATOR,
    "GET /moderation/log": MODERATOR,
    "POST /moderation/decisions": MODERATOR,
    "POST /moderation/merges": MODERATOR,
    "POST /moderation/edits/{edit_id}/revert": MODERATOR,
    "GET /moderation/suspensions": MODERATOR,
    "PUT /moderation/suspensions/{user_id}": MODERATOR,
    "DELETE /moderation/suspensions/{user_id}": MODERATOR,
    # The routes run in order, and these two remove what others need.
    "DELETE /threads/{thread_id}": AUTHOR_OR_MODERATOR,
    "POST /auth/signout": SIGNED_IN,
}

# The parameters whose value depends on the route.
ID_NAMES_BY_ROUTE = {
    "DELETE /media/{reference}": {"reference": "photo_id"},
    "GET /media/{reference}": {"reference": "storage_key"},
    "GET /media/{reference}/thumbnail": {"reference": "storage_key"},
    "PUT /warnings/{media_id}/answer": {"media_id": "warning_id"},
    "DELETE /threads/{thread_id}/posts/{post_id}": {"post_id": "reply_id"},
}


@pytest.fixture
def headers_by_role(factory, author, moderator):
    return {
        "guest": {},
        "unverified": factory.create_member(is_email_verified=False).headers,
        "member": factory.create_member().headers,
        "author": author.headers,
        "moderator": moderator.headers,
    }


@pytest.fixture(scope="module")
def live_client(shared_live_url):
    """TestClient would wait for the end of an event stream."""
    with httpx2.Client(base_url=shared_live_url, timeout=30) as client:
        yield client


def request_outcome(client, route, content, headers):
    """Send no body: authorization comes before validation, so a 404 or 422 means allowed."""
    method, template = route.split()
    values = defaultdict(lambda: "999999", content)
    values |= {name: content[key] for name, key in ID_NAMES_BY_ROUTE.get(route, {}).items()}
    with client.stream(method, template.format_map(values), headers=headers) as response:
        status_code = response.status_code
    return status_code if status_code in (401, 403) or status_code >= 500 else ALLOWED


def test_table_lists_every_route(shared_client):
    paths = shared_client.app.openapi()["paths"]
    routes = {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}

    assert routes == set(ACCESS_BY_ROUTE)


@pytest.mark.parametrize("role", ROLES)
def test_role_has_exactly_its_access(live_client, content, headers_by_role, role):
    expected = {route: access[ROLES.index(role)] for route, access in ACCESS_BY_ROUTE.items()}

    outcomes = {
        route: request_outcome(live_client, route, content, headers_by_role[role])
        for route in ACCESS_BY_ROUTE
    }

    assert outcomes == expected
