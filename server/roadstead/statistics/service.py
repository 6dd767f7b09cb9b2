"""The statistics that a member sees for the places they added."""

from collections import defaultdict
from datetime import timedelta

from sqlmodel import Session, col, select

from roadstead.auth.models import User
from roadstead.geo.countries import get_country_name
from roadstead.places.models import Place
from roadstead.places.scores import compute_average_rating
from roadstead.statistics.models import DailyView
from roadstead.statistics.schemas import PlaceStatistics
from roadstead.statistics.views import RECENT_DAY_COUNT, get_first_recent_day


def list_place_statistics(session: Session, member: User) -> list[PlaceStatistics]:
    is_own_place = (col(Place.created_by) == member.id) & (col(Place.status) == "active")
    days = [get_first_recent_day() + timedelta(days=index) for index in range(RECENT_DAY_COUNT)]
    view_rows = session.exec(
        select(col(DailyView.place_id), col(DailyView.day), col(DailyView.count))
        .join(Place)
        .where(is_own_place, DailyView.day >= days[0])
    )
    view_counts = defaultdict(int, {(place_id, day): count for place_id, day, count in view_rows})
    places = session.exec(select(Place).where(is_own_place).order_by(col(Place.id).desc()))
    return [
        build_statistics(place, [view_counts[place.id, day] for day in days]) for place in places
    ]


def build_statistics(place: Place, daily_views: list[int]) -> PlaceStatistics:
    return PlaceStatistics(
        place_id=place.id,
        name=place.name,
        type=place.type,
        country_name=get_country_name(place.country_code),
        views_7_days=sum(daily_views[-7:]),
        views_30_days=sum(daily_views),
        daily_views=daily_views,
        favourite_count=place.favourite_count,
        review_count=place.review_count,
        average_rating=compute_average_rating(place.rating_sum, place.review_count),
    )
