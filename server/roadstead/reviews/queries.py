"""Reads reviews as a given viewer may see them."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import true
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from roadstead.auth.authors import exclude_blocked_authors, serialize_author
from roadstead.auth.models import User
from roadstead.pagination import PAGE_SIZE
from roadstead.places.models import Place
from roadstead.reviews.models import Review
from roadstead.reviews.schemas import ReviewPage, ReviewResponse


def select_visible_reviews(viewer: User | None) -> SelectOfScalar[Review]:
    """Select the reviews that `viewer` may see. The caller checks that the place is visible."""
    return select(Review).where(
        Review.status == "visible", exclude_blocked_authors(col(Review.user_id), viewer)
    )


def serialize_review(review: Review, author: User | None, viewer: User | None) -> ReviewResponse:
    is_author = viewer is not None and viewer.id == review.user_id
    return ReviewResponse(
        id=review.id,
        place_id=review.place_id,
        user_id=review.user_id,
        author=serialize_author(author),
        stars=review.stars,
        text=review.text,
        visit_date=review.visit_date if is_author else None,
        visit_month=f"{review.visit_date:%Y-%m}" if review.visit_date else None,
        created_at=review.created_at,
        updated_at=review.updated_at,
        status=review.status,
    )


def load_review_pages(
    session: Session, place_ids: Sequence[int], viewer: User | None, page: int = 1
) -> dict[int, ReviewPage]:
    """Return one page of reviews for each of `place_ids`, in at most two queries."""
    reviews_by_place = _load_reviews(session, place_ids, viewer, page)
    own_reviews = _load_own_reviews(session, place_ids, viewer)
    pages = {}
    for place_id in place_ids:
        reviews = reviews_by_place[place_id]
        own_review = own_reviews.get(place_id)
        is_hidden = own_review is not None and own_review.status == "hidden"
        pages[place_id] = ReviewPage(
            items=reviews[:PAGE_SIZE],
            next_page=page + 1 if len(reviews) > PAGE_SIZE else None,
            viewer_review=None if is_hidden else own_review,
            is_viewer_review_hidden=is_hidden,
        )
    return pages


def _load_reviews(
    session: Session, place_ids: Sequence[int], viewer: User | None, page: int
) -> defaultdict[int, list[ReviewResponse]]:
    """Load each place's page, plus one review that shows whether another page follows."""
    page_rows = (
        select_visible_reviews(viewer)
        .where(Review.place_id == Place.id)
        .order_by(col(Review.updated_at).desc(), col(Review.id).desc())
        .offset((page - 1) * PAGE_SIZE)
        .limit(PAGE_SIZE + 1)
        .lateral()
    )
    statement = (
        select(aliased(Review, page_rows), User)
        .select_from(Place)
        .join(page_rows, true())
        .outerjoin(User, col(User.id) == page_rows.c.user_id)
        .where(col(Place.id).in_(place_ids))
        .order_by(page_rows.c.updated_at.desc(), page_rows.c.id.desc())
    )
    reviews_by_place = defaultdict(list)
    for review, author in session.exec(statement):
        reviews_by_place[review.place_id].append(serialize_review(review, author, viewer))
    return reviews_by_place


def _load_own_reviews(
    session: Session, place_ids: Sequence[int], viewer: User | None
) -> dict[int, ReviewResponse]:
    if viewer is None:
        return {}
    statement = select(Review).where(
        Review.user_id == viewer.id, col(Review.place_id).in_(place_ids)
    )
    return {
        review.place_id: serialize_review(review, viewer, viewer)
        for review in session.exec(statement)
    }
