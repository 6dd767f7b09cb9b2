"""Sample photos, notes and warnings on the sample places. Everything in them is invented."""

from datetime import timedelta
from typing import Any

from sqlmodel import Session

from roadstead.auth.models import User
from roadstead.columns import get_current_time
from roadstead.config import Settings
from roadstead.media.images import process_image
from roadstead.media.models import Media, WarningAnswer, WarningCategory
from roadstead.media.service import recount_media
from roadstead.media.store import ImageStore
from sample_data.photo_drawing import Light, draw_photo
from sample_data.places import list_sample_places

# The first value of each row is the index of a sample place.
PHOTOS: list[tuple[int, Light, str]] = [
    (0, "noon", "Looking out from the inner cove."),
    (0, "sunset", "Four boats and not a breath of wind."),
    (0, "dawn", "First light, before the day boats arrive."),
    (1, "sunset", "The village from the end of the pontoon."),
    (1, "noon", "The approach from the north."),
    (5, "dawn", "Flat calm at seven in the morning."),
    (9, "noon", "Inside the dogleg."),
    (12, "sunset", "Sundowners in the anchorage."),
    (13, "noon", "Three metres over white sand."),
]
NOTES = [
    (0, "Leave the dinghy at the small jetty by the taverna. The walk to town takes 15 minutes."),
    (0, "Bins are at the top of the track. Wasps arrive at breakfast and leave by ten."),
    (0, "Good phone signal on the east side, none in the inner cove."),
    (1, "The water tokens are sold at the kiosk, which closes for lunch."),
    (5, "Give the chain a good wash: this mud does not come off once it dries."),
    (12, "Boats come round in the morning with bread, ice and laundry service."),
]
WARNINGS: list[tuple[int, WarningCategory, str]] = [
    (0, "hazard", "Sample: old chain across the inner cove."),
    (2, "hazard", "Sample: the reef in the entrance has lost its marker."),
    (8, "prohibition", "Sample: no anchoring inside the yellow buoys."),
    (13, "prohibition", "Sample: no anchoring in the turtle area."),
    (13, "hazard", "Sample: coral heads south of the islands. Enter with the sun high."),
    (13, "other", "Sample: rangers collect the park fee, in cash only."),
]


def load_samples(session: Session, settings: Settings, members: list[User]) -> None:
    places = list_sample_places(session)
    store = ImageStore(session, settings.media_directory)
    now = get_current_time()

    def add_media(index: int, place_index: int, **fields: Any) -> Media:
        media = Media(
            place_id=places[place_index].id,
            user_id=members[(index + 1) % len(members)].id,
            created_at=now - timedelta(days=6 + 4 * index),
            **fields,
        )
        session.add(media)
        return media

    for index, (place_index, light, caption) in enumerate(PHOTOS):
        photo = draw_photo(index, light, has_village=places[place_index].type != "anchorage")
        storage_key = store.save_image(process_image(photo))
        add_media(index, place_index, kind="photo", caption=caption, storage_key=storage_key)
    for index, (place_index, caption) in enumerate(NOTES):
        add_media(index, place_index, kind="note", caption=caption)
    warnings = [
        add_media(index, place_index, kind="warning", caption=caption, warning_category=category)
        for index, (place_index, category, caption) in enumerate(WARNINGS)
    ]
    session.flush()

    for warning_index, member_index, is_still_there, age_days in [
        (0, 2, True, 3),
        (0, 3, True, 5),
        (4, 1, True, 12),
        (4, 2, False, 2),
    ]:
        session.add(
            WarningAnswer(
                media_id=warnings[warning_index].id,
                user_id=members[member_index].id,
                is_still_there=is_still_there,
                answered_at=now - timedelta(days=age_days),
            )
        )
    for place in places:
        recount_media(session, place)
