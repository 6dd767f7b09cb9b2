"""Monthly mean conditions from COADS, for positions that no model run covers."""

import math
from functools import cache

from pydantic import BaseModel, TypeAdapter

from roadstead.config import DATA_DIRECTORY
from roadstead.weather.schemas import Climatology
from roadstead.weather.units import KNOTS_PER_METRE_PER_SECOND, compute_wind_direction

CLIMATOLOGY_PATH = DATA_DIRECTORY / "climatology.json"
MAX_CELL_DISTANCE_DEGREES = 4
# Below this ratio of the vector mean to the mean speed, no direction prevails.
MIN_WIND_STEADINESS = 0.4


class ClimatologyCell(BaseModel):
    """Each list holds twelve monthly means, in m/s or hPa."""

    lat: float
    lon: float
    wind_speed: list[float]
    wind_u: list[float]
    wind_v: list[float]
    pressure: list[float]


@cache
def load_cells() -> list[ClimatologyCell]:
    return TypeAdapter(list[ClimatologyCell]).validate_json(CLIMATOLOGY_PATH.read_bytes())


def find_climatology(lat: float, lon: float, month: int) -> Climatology | None:
    def measure_distance(cell: ClimatologyCell) -> float:
        return math.hypot(cell.lat - lat, (cell.lon - lon) * math.cos(math.radians(lat)))

    cell = min(load_cells(), key=measure_distance)
    if measure_distance(cell) > MAX_CELL_DISTANCE_DEGREES:
        return None
    speed, u, v = cell.wind_speed[month - 1], cell.wind_u[month - 1], cell.wind_v[month - 1]
    is_steady = math.hypot(u, v) >= MIN_WIND_STEADINESS * speed
    return Climatology(
        month=month,
        wind_kn=round(speed * KNOTS_PER_METRE_PER_SECOND, 1),
        wind_deg=compute_wind_direction(u, v) if is_steady else None,
        pressure_hpa=round(cell.pressure[month - 1], 1),
    )
