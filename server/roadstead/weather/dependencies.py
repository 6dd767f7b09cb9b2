"""Runs the forecast store with the application, and gives routes access to it."""

import threading
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

import anyio
from fastapi import Depends, FastAPI, Request

from roadstead.errors import UnavailableError
from roadstead.weather.interpolation import GriddedRun
from roadstead.weather.store import ForecastStore

INITIAL_LOAD_TIMEOUT_SECONDS = 5
INITIAL_LOAD_POLL_SECONDS = 0.05


@asynccontextmanager
async def run_forecast_store(app: FastAPI) -> AsyncIterator[None]:
    store = ForecastStore(app.state.settings.forecast_directory)
    app.state.forecast_store = store
    thread = threading.Thread(target=store.watch_directory, name="forecast-store", daemon=True)
    thread.start()
    try:
        yield
    finally:
        store.stop_watching()
        await anyio.to_thread.run_sync(thread.join)


def get_forecast_store(request: Request) -> ForecastStore:
    store: ForecastStore = request.app.state.forecast_store
    return store


async def get_forecast_runs(request: Request) -> list[GriddedRun]:
    """Answer 503 during the initial load: a client would cache "no forecast" for three hours."""
    store = get_forecast_store(request)
    deadline = anyio.current_time() + INITIAL_LOAD_TIMEOUT_SECONDS
    while not store.initial_load.is_set():
        if anyio.current_time() >= deadline:
            raise UnavailableError("The forecast files are still loading", code="forecast_loading")
        await anyio.sleep(INITIAL_LOAD_POLL_SECONDS)
    return store.runs


# Declare it before the session, so that a waiting request holds no database connection.
ForecastRunsDependency = Annotated[list[GriddedRun], Depends(get_forecast_runs)]
