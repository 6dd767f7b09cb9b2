from uuid import UUID

from pydantic import Field

from roadstead.places.vocabulary import PlaceType
from roadstead.schemas import Id, RequestSchema, ResponseSchema


class ViewCreate(RequestSchema):
    installation_id: UUID | None = Field(
        default=None, description="Tells apart guests who share an IP address"
    )


class PlaceStatistics(ResponseSchema):
    place_id: Id
    name: str
    type: PlaceType
    country_name: str
    views_7_days: int
    views_30_days: int
    daily_views: list[int] = Field(description="The last 30 UTC days, today last")
    favourite_count: int
    review_count: int
    average_rating: float | None


class PlaceStatisticsList(ResponseSchema):
    items: list[PlaceStatistics]
