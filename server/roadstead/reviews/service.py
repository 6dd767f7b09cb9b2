"""Writes reviews and keeps each place's rating equal to its visible reviews."""

from sqlmodel import Session, func, select

from roadstead.auth.authors import require_author_or_moderator
from roadstead.auth.models import User
from roadstead.columns import get_current_time
from roadstead.errors import NotFoundError
from roadstead.places.changes import record_place_change
from roadstead.places.lookup import lock_place
from roadstead.places.models import Place
from roadstead.reviews.models import Review
from roadstead.reviews.queries import select_visible_reviews
from roadstead.reviews.schemas import ReviewRequest


def upsert_review(session: Session, place_id: int, author: User, request: ReviewRequest) -> Review:
    """Create `author`'s review of the place, or rewrite it without changing its status."""
    place = lock_place(session, place_id)
    review = session.exec(
        select(Review).where(Review.place_id == place.id, Review.user_id == author.id)
    ).first()
    if review is None:
        review = Review(place_id=place.id, user_id=author.id, **request.model_dump())
        session.add(review)
    else:
        review.sqlmodel_update(request.model_dump())
    review.updated_at = get_current_time()
    recount_reviews(session, place)
    return review


def remove_review(session: Session, review_id: int, member: User) -> None:
    review, place = lock_review(session, review_id)
    require_author_or_moderator(member, review.user_id)
    session.delete(review)
    recount_reviews(session, place)


def lock_review(session: Session, review_id: int) -> tuple[Review, Place]:
    """Lock the review's place, then read the review, whether or not either is hidden."""
    place_id = session.exec(select(Review.place_id).where(Review.id == review_id)).first()
    if place_id is not None:
        place = lock_place(session, place_id, include_hidden=True)
        if review := session.get(Review, review_id, populate_existing=True):
            return review, place
    raise NotFoundError(f"No review has id {review_id}", code="review_not_found")


def recount_reviews(session: Session, place: Place) -> None:
    """Recompute `rating_sum` and `review_count` of a locked `place` from its rows."""
    reviews = select_visible_reviews(None).where(Review.place_id == place.id).subquery()
    place.rating_sum, place.review_count = session.exec(
        select(func.coalesce(func.sum(reviews.c.stars), 0), func.count())
    ).one()
    record_place_change(session, place)
