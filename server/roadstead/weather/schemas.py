from datetime import datetime

from pydantic import Field

from roadstead.schemas import Id, ResponseSchema


class ForecastStep(ResponseSchema):
    """Directions are where the wind or the waves come from. A missing variable is null."""

    time: datetime
    wind_kn: float | None
    wind_deg: int | None
    gust_kn: float | None
    wave_m: float | None
    wave_deg: int | None
    wave_period_s: float | None
    pressure_hpa: float | None


class ForecastRun(ResponseSchema):
    """The run that provides the wind from `startTime` until the next entry."""

    start_time: datetime
    source: str
    issued_at: datetime


class UtcOffset(ResponseSchema):
    """The offset of the place's local time from `startTime` until the next entry."""

    start_time: datetime
    offset_minutes: int


class Climatology(ResponseSchema):
    month: int = Field(description="1 to 12")
    wind_kn: float
    wind_deg: int | None = Field(description="Null where the direction is variable")
    pressure_hpa: float


class Forecast(ResponseSchema):
    source: str | None = Field(description="The model of the newest run used")
    issued_at: datetime | None
    is_sample: bool
    steps: list[ForecastStep]
    runs: list[ForecastRun]
    utc_offsets: list[UtcOffset]
    climatology: Climatology | None = Field(description="Present only when `steps` is empty")


class PlaceForecast(Forecast):
    place_id: Id


class PlaceForecastList(ResponseSchema):
    items: list[PlaceForecast]


class NewestRun(ResponseSchema):
    source: str
    issued_at: datetime
    age_seconds: int
    is_sample: bool
