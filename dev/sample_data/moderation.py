"""Sample reports and moderators' actions, on content that is invented to be reported."""

from datetime import timedelta
from typing import Any

from sqlmodel import Session

from roadstead.auth.models import User
from roadstead.columns import get_current_time
from roadstead.config import Settings
from roadstead.media.images import process_image
from roadstead.media.models import Media
from roadstead.media.store import ImageStore
from roadstead.moderation.actions import apply_decision, set_member_suspended
from roadstead.moderation.models import TargetType
from roadstead.moderation.reports import add_report
from roadstead.places.creation import build_place, insert_places
from roadstead.places.schemas import PlaceFields
from roadstead.reviews.models import Review
from roadstead.reviews.service import recount_reviews
from sample_data.photo_drawing import draw_photo
from sample_data.places import list_sample_places

PHOTO_REASONS = [
    "Wrong or misleading: this is another bay altogether.",
    "Spam or advertising",
    "Wrong or misleading",
]


def load_samples(session: Session, settings: Settings, members: list[User]) -> None:
    *sailors, moderator = members
    places = list_sample_places(session)
    spilia, vlicho = places[3], places[5]
    now = get_current_time()

    advertiser = User(
        email="advertiser@example.com",
        display_name="Sunny Charters Sample",
        password_hash=moderator.password_hash,
        is_email_verified=True,
    )
    session.add(advertiser)
    session.flush()
    published: dict[str, Any] = {"user_id": advertiser.id, "created_at": now - timedelta(days=2)}

    store = ImageStore(session, settings.media_directory)
    photo = Media(
        place_id=spilia.id,
        kind="photo",
        caption="Sample: book your sunset cruise with us!",
        storage_key=store.save_image(process_image(draw_photo(20, "sunset", has_village=False))),
        **published,
    )
    note = Media(place_id=vlicho.id, kind="note", caption="Sample: cheap charters!", **published)
    review = Review(
        place_id=vlicho.id, stars=1, text="Sample: skip this bay and charter with us.", **published
    )
    duplicate = build_place(
        PlaceFields(
            name="Ormos Spilia (sample)",
            type="anchorage",
            lat=spilia.lat + 0.0018,
            lon=spilia.lon,
            depth_min_m=10,
            vhf_channel="12",
        )
    )
    duplicate.created_by = sailors[3].id
    duplicate.created_at = now - timedelta(days=3)
    session.add_all([photo, note, review])
    insert_places(session, [duplicate])
    recount_reviews(session, vlicho)

    def report_item(target_type: TargetType, target_id: int, reasons: list[str]) -> None:
        for index, reason in enumerate(reasons, start=1):
            report = add_report(session, sailors[index], target_type, target_id, reason)
            report.created_at = now - timedelta(hours=20 - 5 * index)

    report_item("media", note.id, ["Spam or advertising"])
    apply_decision(session, moderator, "media", note.id, "hide")
    report_item("media", photo.id, PHOTO_REASONS)
    report_item("review", review.id, ["Spam or advertising", "Spam or advertising"])
    report_item("place", duplicate.id, ["Duplicate: this is Spilia Bay under its Greek name."])
    set_member_suspended(session, moderator, advertiser.id, True)
