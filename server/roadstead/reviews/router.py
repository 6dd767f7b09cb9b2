from typing import Annotated

from fastapi import APIRouter, Query

from roadstead.auth.dependencies import Contributor, Member, Viewer
from roadstead.database import SessionDependency
from roadstead.idempotency.dependencies import Idempotency
from roadstead.places.lookup import get_place
from roadstead.reviews.queries import load_review_pages, serialize_review
from roadstead.reviews.schemas import ReviewPage, ReviewRequest, ReviewResponse
from roadstead.reviews.service import remove_review, upsert_review
from roadstead.schemas import Id

MAX_PAGE = 10_000

router = APIRouter(tags=["reviews"])


@router.get("/places/{place_id}/reviews")
def list_reviews(
    place_id: Id,
    session: SessionDependency,
    viewer: Viewer,
    page: Annotated[int, Query(ge=1, le=MAX_PAGE)] = 1,
) -> ReviewPage:
    """List the place's reviews, the most recently written first, 20 to a page."""
    place = get_place(session, place_id)
    return load_review_pages(session, [place.id], viewer, page)[place.id]


@router.post("/places/{place_id}/reviews")
def write_review(
    place_id: Id,
    body: ReviewRequest,
    session: SessionDependency,
    member: Contributor,
    idempotency: Idempotency,
) -> ReviewResponse:
    """Create the member's review of the place, or replace their earlier one."""
    review = upsert_review(session, place_id, member, body)
    return idempotency.store_response(serialize_review(review, member, member))


@router.delete("/reviews/{review_id}", status_code=204)
def delete_review(
    review_id: Id, session: SessionDependency, member: Member, _idempotency: Idempotency
) -> None:
    """Delete a review as its author or as a moderator."""
    remove_review(session, review_id, member)
