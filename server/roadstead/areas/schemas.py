from typing import Annotated

from pydantic import Field

from roadstead.media.schemas import PlaceMedia
from roadstead.media.store import KEY_PATTERN
from roadstead.places.schemas import PlaceDetail
from roadstead.reviews.schemas import ReviewPage
from roadstead.schemas import Id, RequestSchema, ResponseSchema
from roadstead.tides.schemas import Tides
from roadstead.weather.schemas import Forecast

MAX_BATCH_PLACE_COUNT = 50
MAX_BATCH_THUMBNAIL_COUNT = 20


class AreaInventory(ResponseSchema):
    place_ids: list[Id]
    place_byte_count: int = Field(description="Estimated size of the bundles, with gzip")
    thumbnail_count: int
    thumbnail_byte_count: int


class PlaceBundleRequest(RequestSchema):
    place_ids: list[Id] = Field(min_length=1, max_length=MAX_BATCH_PLACE_COUNT)


class PlaceBundle(ResponseSchema):
    """What the place screen reads, each part as its own route returns it."""

    place: PlaceDetail
    media: PlaceMedia
    reviews: ReviewPage
    forecast: Forecast
    tides: Tides
    thumbnail_keys: list[str]


class PlaceBundleList(ResponseSchema):
    items: list[PlaceBundle]


class ThumbnailRequest(RequestSchema):
    keys: list[Annotated[str, Field(pattern=KEY_PATTERN)]] = Field(
        min_length=1, max_length=MAX_BATCH_THUMBNAIL_COUNT
    )


class Thumbnail(ResponseSchema):
    key: str
    data: str = Field(description="The JPEG in base64")


class ThumbnailList(ResponseSchema):
    items: list[Thumbnail]
