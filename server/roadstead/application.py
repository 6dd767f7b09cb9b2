"""Assembles the API from its packages."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp

from roadstead.areas.router import router as areas_router
from roadstead.auth.router import router as auth_router
from roadstead.config import Settings
from roadstead.database import Database
from roadstead.errors import ErrorResponse, register_error_handlers
from roadstead.events import EventBroker
from roadstead.favourites.router import router as favourites_router
from roadstead.forum.router import router as forum_router
from roadstead.groups.router import router as groups_router
from roadstead.guides.router import router as guides_router
from roadstead.health import router as health_router
from roadstead.idempotency.dependencies import register_replay_handler
from roadstead.jobs.scheduler import run_scheduler
from roadstead.media.router import router as media_router
from roadstead.middleware import AccessLogMiddleware, BodyLimitResponseMiddleware
from roadstead.moderation.router import router as moderation_router
from roadstead.openapi import mark_optional_tokens
from roadstead.places.router import router as places_router
from roadstead.profile.router import router as profile_router
from roadstead.reviews.router import router as reviews_router
from roadstead.statistics.router import router as statistics_router
from roadstead.tides.router import router as tides_router
from roadstead.tiles.router import router as tiles_router
from roadstead.weather.router import router as weather_router

# Upload routes set their own, larger limit.
MAX_BODY_BYTES = 256 * 1024
# A smaller body, such as a map query's 140 kB, compresses on the event loop in under 3 ms.
MIN_THREADED_GZIP_BYTES = 256 * 1024

ROUTERS = [
    health_router,
    auth_router,
    profile_router,
    places_router,
    reviews_router,
    media_router,
    favourites_router,
    statistics_router,
    weather_router,
    tides_router,
    tiles_router,
    areas_router,
    guides_router,
    groups_router,
    forum_router,
    moderation_router,
]


class Application(FastAPI):
    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        mark_optional_tokens(document, self.routes)
        return document

    def build_middleware_stack(self) -> ASGIApp:
        """Wrap the whole stack: `add_middleware` would not see the 413 and 500 responses."""
        return AccessLogMiddleware(
            CORSMiddleware(
                BodyLimitResponseMiddleware(super().build_middleware_stack()),
                allow_origins=self.state.settings.cors_origins,
                allow_methods=["*"],
                allow_headers=["*"],
                expose_headers=["ETag", "Retry-After"],
            )
        )


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with app.state.event_broker.run_listener():
        with run_scheduler(app.state.database):
            yield
    app.state.database.engine.dispose()


def create_app(settings: Settings) -> FastAPI:
    app = Application(
        title="Roadstead",
        version=version("roadstead"),
        lifespan=run_lifespan,
        max_body_size=MAX_BODY_BYTES,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "Rejected request"},
            "5XX": {"model": ErrorResponse, "description": "Server failure"},
        },
        # The documentation pages load scripts from a CDN, and traces would record URLs.
        docs=None,
        telemetry={"tracing": False},
    )
    app.state.settings = settings
    app.state.database = Database(settings)
    app.state.event_broker = EventBroker(settings.database_url)
    app.add_middleware(GZipMiddleware, compresslevel=5, thread_minimum_size=MIN_THREADED_GZIP_BYTES)
    register_error_handlers(app)
    register_replay_handler(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
