"""The bundled tide stations, and the choice of a station for a position."""

import math
from functools import cache
from typing import Literal, NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray
from pydantic import BaseModel, TypeAdapter

from roadstead.config import DATA_DIRECTORY

MAX_STATION_DISTANCE_M = 100_000
METRES_PER_DEGREE = 111_195

# Inland (lon, lat) lines between coasts that are close together but have different tides. A
# station is on another sea when the straight line to it crosses one of them.
# fmt: off
LAND_DIVIDES = shapely.MultiLineString([
    # Apennines and Calabria
    [(8.0, 44.9), (10.0, 44.5), (12.0, 43.7), (13.5, 42.2), (15.0, 41.2), (15.8, 40.4),
     (16.1, 39.9), (16.45, 39.3), (16.42, 38.88), (16.3, 38.55), (16.05, 38.3), (15.88, 38.15)],
    # Apulia
    [(15.8, 40.4), (16.7, 40.8), (17.4, 40.68), (17.9, 40.45), (18.2, 40.2), (18.3, 39.9)],
    # Sicily
    [(12.7, 37.87), (13.5, 37.75), (14.5, 37.8), (15.1, 37.95), (15.42, 38.12)],
    # Cuba
    [(-84.1, 22.25), (-83.3, 22.7), (-82.4, 22.9), (-81.0, 22.7), (-79.5, 22.1), (-78.0, 21.45),
     (-76.5, 20.55), (-75.2, 20.4), (-74.4, 20.2)],
    # Hispaniola, and its Tiburon peninsula
    [(-73.0, 19.75), (-71.5, 19.2), (-70.0, 18.85), (-68.8, 18.7)],
    [(-74.2, 18.45), (-72.6, 18.33), (-72.0, 18.4)],
    # Puerto Rico
    [(-67.0, 18.25), (-65.9, 18.2)],
])
# fmt: on

ChartDatum = Literal["LAT", "MLLW", "MLWS"]


class StationConstituent(NamedTuple):
    name: str
    amplitude_m: float
    greenwich_phase_deg: float


class ExtremeOffset(BaseModel):
    minutes: float
    height_ratio: float
    height_m: float


class SubordinateOffsets(BaseModel):
    reference_name: str
    high: ExtremeOffset
    low: ExtremeOffset


class Station(BaseModel):
    """A subordinate station has `offsets`, and the constants of its reference station."""

    id: str
    name: str
    lat: float
    lon: float
    source: str
    datum: ChartDatum
    mean_level_m: float
    offsets: SubordinateOffsets | None
    constituents: list[StationConstituent]


class StationMatch(NamedTuple):
    station: Station
    distance_m: float


@cache
def load_stations() -> list[Station]:
    content = (DATA_DIRECTORY / "tides" / "stations.json").read_bytes()
    return TypeAdapter(list[Station]).validate_json(content)


@cache
def load_station_positions() -> NDArray[np.float64]:
    return np.array([(station.lat, station.lon) for station in load_stations()])


def find_station(lat: float, lon: float) -> StationMatch | None:
    """Return the nearest station in range on the same sea, preferring harmonic stations."""
    latitudes, longitudes = load_station_positions().T
    distances_m = METRES_PER_DEGREE * np.hypot(
        latitudes - lat, (longitudes - lon) * math.cos(math.radians(lat))
    )
    matches = [
        StationMatch(load_stations()[index], float(distances_m[index]))
        for index in np.flatnonzero(distances_m <= MAX_STATION_DISTANCE_M)
    ]
    matches.sort(key=lambda match: (match.station.offsets is not None, match.distance_m))
    return next((match for match in matches if is_on_same_sea(match.station, lat, lon)), None)


def is_on_same_sea(station: Station, lat: float, lon: float) -> bool:
    return not LAND_DIVIDES.intersects(shapely.LineString([(lon, lat), (station.lon, station.lat)]))
