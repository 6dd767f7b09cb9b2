from typing import Annotated

from fastapi import APIRouter, Query

from roadstead.database import SessionDependency
from roadstead.places.location import (
    StartTimeDependency,
    get_place_location,
    list_place_locations,
)
from roadstead.schemas import Id
from roadstead.weather.dependencies import ForecastRunsDependency, run_forecast_store
from roadstead.weather.schemas import Forecast, PlaceForecastList
from roadstead.weather.service import build_forecast, build_forecasts

MAX_PLACE_COUNT = 100
ID_PATTERN = "[1-9][0-9]{0,17}"

PlaceIdsQuery = Annotated[
    str,
    Query(
        alias="placeIds",
        pattern=f"^{ID_PATTERN}(,{ID_PATTERN}){{0,{MAX_PLACE_COUNT - 1}}}$",
        description=f"Up to {MAX_PLACE_COUNT} comma-separated ids",
    ),
]

router = APIRouter(tags=["weather"], lifespan=run_forecast_store)


@router.get("/places/{place_id}/forecast")
def get_forecast(
    place_id: Id,
    start_time: StartTimeDependency,
    runs: ForecastRunsDependency,
    session: SessionDependency,
) -> Forecast:
    """Three-hourly steps for five days, from the step at or before `startTime`."""
    return build_forecast(runs, get_place_location(session, place_id), start_time)


@router.get("/forecasts")
def list_forecasts(
    place_ids: PlaceIdsQuery,
    start_time: StartTimeDependency,
    runs: ForecastRunsDependency,
    session: SessionDependency,
) -> PlaceForecastList:
    """The forecasts of several places. Unknown and hidden places are omitted."""
    places = list_place_locations(session, [int(place_id) for place_id in place_ids.split(",")])
    return PlaceForecastList(items=build_forecasts(runs, places, start_time))
