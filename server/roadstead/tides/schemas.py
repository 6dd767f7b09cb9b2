from datetime import datetime
from typing import Literal

from pydantic import Field

from roadstead.schemas import ResponseSchema
from roadstead.tides.stations import ChartDatum


class TideStation(ResponseSchema):
    id: str
    name: str
    distance_m: int
    datum: ChartDatum
    source: str
    reference_name: str | None = Field(
        description="For a subordinate station, the station that its tides are derived from"
    )


class TideExtreme(ResponseSchema):
    time: datetime
    height_m: float = Field(description="Above the station's datum; can be negative")
    type: Literal["high", "low"]


class Tides(ResponseSchema):
    station: TideStation | None
    previous_extreme: TideExtreme | None = Field(description="The last one before `startTime`")
    extremes: list[TideExtreme]
