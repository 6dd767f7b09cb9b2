"""Corrections to the OpenAPI document that FastAPI generates."""

from collections.abc import Sequence
from typing import Any

from fastapi.dependencies.models import Dependant
from fastapi.routing import iter_route_contexts
from starlette.routing import BaseRoute

from roadstead.auth.dependencies import require_member


def requires_member(dependant: Dependant) -> bool:
    return dependant.call is require_member or any(map(requires_member, dependant.dependencies))


def mark_optional_tokens(document: dict[str, Any], routes: Sequence[BaseRoute]) -> None:
    """FastAPI documents a token as required on every route that reads one, even for guests."""
    routes_by_name = {route.name: route for route in iter_route_contexts(routes)}
    for path_item in document["paths"].values():
        for operation in path_item.values():
            route = routes_by_name[operation["operationId"]]
            if "security" in operation and not requires_member(route.dependant):
                operation["security"] = [{"HTTPBearer": []}, {}]
