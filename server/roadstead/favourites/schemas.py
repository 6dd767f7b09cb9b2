from datetime import datetime

from roadstead.places.schemas import PlaceSummary
from roadstead.schemas import Id, RequestSchema, ResponseSchema


class FavouriteCreate(RequestSchema):
    place_id: Id


class FavouriteResponse(ResponseSchema):
    place_id: Id
    added_at: datetime
    place: PlaceSummary


class FavouriteList(ResponseSchema):
    items: list[FavouriteResponse]
