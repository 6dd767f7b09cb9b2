"""Sample daily views."""

from datetime import timedelta
from random import Random

from sqlmodel import Session

from roadstead.auth.models import User
from roadstead.config import Settings
from roadstead.statistics.models import DailyView
from roadstead.statistics.views import RECENT_DAY_COUNT, get_first_recent_day, recount_views
from sample_data.places import list_sample_places

# The highest daily count for each place in `list_sample_places`.
PEAK_VIEW_COUNTS = [14, 8, 2, 5, 0, 9, 4, 3, 2, 6, 2, 7, 11, 12, 5, 4]


def load_samples(session: Session, settings: Settings, members: list[User]) -> None:
    random = Random(1)
    for place, peak_count in zip(list_sample_places(session), PEAK_VIEW_COUNTS, strict=True):
        for day_index in range(RECENT_DAY_COUNT):
            trend = 0.3 + 0.7 * day_index / RECENT_DAY_COUNT
            if count := round(peak_count * trend * random.uniform(0.5, 1)):
                day = get_first_recent_day() + timedelta(days=day_index)
                session.add(DailyView(place_id=place.id, day=day, count=count))
        recount_views(session, place)
