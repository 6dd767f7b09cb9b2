"""Turns places into their JSON form."""

from collections.abc import Sequence
from functools import cache
from operator import attrgetter
from typing import Any

from sqlalchemy import type_coerce
from sqlalchemy.types import NullType

from roadstead.geo.countries import get_country_name
from roadstead.places.models import Place
from roadstead.places.schemas import PlaceDetail, PlaceSummary
from roadstead.places.scores import compute_average_rating, get_popularity_bucket

# Summaries are plain dictionaries built from selected columns: a model instance per row would
# take most of the map query's time.
SummaryJson = dict[str, Any]

SUMMARY_COLUMN_NAMES = (
    "id",
    "name",
    "type",
    "lat",
    "lon",
    "country_code",
    "time_zone",
    "depth_min_m",
    "depth_max_m",
    "seabed",
    "shelter_from",
    "estimated_shelter_from",
    "services",
    "amenities",
    "vhf_channel",
    "rating_sum",
    "review_count",
    "popularity",
    "warning_count",
    "has_prohibition",
    "cover_photo_key",
)
# Untyped, since SQLAlchemy's ARRAY type would copy every list that psycopg has already decoded.
SUMMARY_COLUMNS = [type_coerce(getattr(Place, name), NullType) for name in SUMMARY_COLUMN_NAMES]

get_summary_values = attrgetter(*SUMMARY_COLUMN_NAMES)
get_cached_country_name = cache(get_country_name)


def build_summary_json(values: Sequence[Any]) -> SummaryJson:
    """Return the JSON of a PlaceSummary from `values` in the order of SUMMARY_COLUMNS."""
    (
        place_id,
        name,
        place_type,
        lat,
        lon,
        country_code,
        time_zone,
        depth_min_m,
        depth_max_m,
        seabed,
        shelter_from,
        estimated_shelter_from,
        services,
        amenities,
        vhf_channel,
        rating_sum,
        review_count,
        popularity,
        warning_count,
        has_prohibition,
        cover_photo_key,
    ) = values
    return {
        "id": str(place_id),
        "name": name,
        "type": place_type,
        "lat": lat,
        "lon": lon,
        "countryCode": country_code,
        "countryName": get_cached_country_name(country_code),
        "timeZone": time_zone,
        "depthMinM": depth_min_m,
        "depthMaxM": depth_max_m,
        "seabed": seabed,
        "shelterFrom": shelter_from,
        "estimatedShelterFrom": estimated_shelter_from,
        "services": services,
        "amenities": amenities,
        "vhfChannel": vhf_channel,
        "averageRating": compute_average_rating(rating_sum, review_count),
        "reviewCount": review_count,
        "popularityBucket": get_popularity_bucket(popularity),
        "warningCount": warning_count,
        "hasProhibition": has_prohibition,
        "coverPhotoKey": cover_photo_key,
    }


def serialize_summary(place: Place) -> PlaceSummary:
    return PlaceSummary.model_validate(build_summary_json(get_summary_values(place)))


def serialize_place(place: Place) -> PlaceDetail:
    """Runs no query, so it suits a loop over many places."""
    return PlaceDetail(
        **dict(serialize_summary(place)),
        phone=place.phone,
        description=place.description,
        source=place.source,
        license=place.license,
        is_confirmed=place.source is None or place.has_member_edit or place.review_count > 0,
        created_by=place.created_by,
        created_at=place.created_at,
        updated_at=place.updated_at,
        version=place.version,
        status=place.status,
        merged_into=place.merged_into,
        rating_sum=place.rating_sum,
        favourite_count=place.favourite_count,
        view_count=place.view_count,
    )
