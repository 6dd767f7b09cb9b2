from datetime import timedelta

from fastapi import APIRouter
from sse_starlette import EventSourceResponse

from roadstead.auth.dependencies import Member, Viewer
from roadstead.database import SessionDependency
from roadstead.events import EventBrokerDependency
from roadstead.places.changes import get_statistics_topic
from roadstead.places.lookup import lock_place
from roadstead.rate_limits.dependencies import ClientIp
from roadstead.rate_limits.service import RateLimit, count_attempt
from roadstead.schemas import Id
from roadstead.statistics.schemas import PlaceStatisticsList, ViewCreate
from roadstead.statistics.service import list_place_statistics
from roadstead.statistics.views import count_view

router = APIRouter(tags=["statistics"])

GUEST_VIEWS_PER_IP = RateLimit("guest_views_per_ip", 1000, timedelta(hours=1))


@router.post("/places/{place_id}/views", status_code=204)
def count_place_view(
    place_id: Id,
    session: SessionDependency,
    viewer: Viewer,
    client_ip: ClientIp,
    body: ViewCreate | None = None,
) -> None:
    """Ignores repeats within a UTC day, and views by the member who added the place."""
    if viewer is None:
        count_attempt(session, GUEST_VIEWS_PER_IP, client_ip)
        installation_id = body.installation_id if body else None
        count_view(session, lock_place(session, place_id), f"guest:{installation_id or client_ip}")
        return
    place = lock_place(session, place_id)
    if place.created_by != viewer.id:
        count_view(session, place, f"member:{viewer.id}")


@router.get("/me/places/stats")
def get_place_statistics(session: SessionDependency, member: Member) -> PlaceStatisticsList:
    return PlaceStatisticsList(items=list_place_statistics(session, member))


@router.get("/me/places/stats/stream", response_class=EventSourceResponse)
async def stream_place_statistics(
    member: Member, broker: EventBrokerDependency
) -> EventSourceResponse:
    """Sends `changed` with a `placeId` whenever the statistics of one of the places change."""
    return await broker.open_stream(get_statistics_topic(member.id))
