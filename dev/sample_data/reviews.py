"""Sample reviews of the sample places. Every word in them is invented."""

import random
from datetime import timedelta

from sqlmodel import Session

from roadstead.auth.models import User
from roadstead.columns import get_current_time
from roadstead.config import Settings
from roadstead.reviews.models import Review
from roadstead.reviews.service import recount_reviews
from sample_data.places import list_sample_places

ANCHORAGE_REVIEWS = [
    (5, "Set first time and never moved. The breeze died at sunset and we slept like stones."),
    (5, "Clear enough to watch the anchor dig in. Arrive by mid-afternoon for the best spots."),
    (4, "Good holding once we found a clean patch. A little wash from passing boats until dusk."),
    (5, "We meant to stay one night and stayed three. Easy dinghy landing on the beach."),
    (4, "Gusts came down the hill around midnight, but 40 m of chain held without a murmur."),
    (3, "Pretty, but crowded by five and the swell crept in before dawn. Fine for lunch."),
]
HARBOUR_REVIEWS = [
    (5, "They answered on the first call and took our lines. Spotless showers."),
    (4, "Easy approach and fair prices. The bakery opens early and is two minutes away."),
    (4, "Well sheltered. Watch the crosswind when you go in astern in the afternoon."),
    (5, "A friendly welcome and everything we needed within a short walk."),
    (3, "Handy for provisions, but noisy until late. We moved on after one night."),
    (4, "Water pressure is low in the evening, so fill the tanks in the morning."),
]
# By the index of the place. Some have none, to show the empty state.
REVIEW_COUNTS = [5, 4, 3, 2, 0, 5, 3, 2, 1, 4, 0, 3, 5, 5, 3, 2]


def load_samples(session: Session, settings: Settings, members: list[User]) -> None:
    generator = random.Random(1)
    places = list_sample_places(session)
    for index, (place, review_count) in enumerate(zip(places, REVIEW_COUNTS, strict=False)):
        texts = ANCHORAGE_REVIEWS if place.type == "anchorage" else HARBOUR_REVIEWS
        # The first member has not reviewed the first place, so that they can try the form there.
        authors = generator.sample(members[1:] if index == 0 else members, review_count)
        written_at = get_current_time()
        for offset, author in enumerate(authors):
            stars, text = texts[(index + offset) % len(texts)]
            written_at -= timedelta(days=generator.randint(2, 40))
            session.add(
                Review(
                    place_id=place.id,
                    user_id=author.id,
                    stars=stars,
                    text=text,
                    visit_date=(written_at - timedelta(days=1)).date() if offset != 2 else None,
                    created_at=written_at,
                    updated_at=written_at,
                )
            )
        recount_reviews(session, place)
