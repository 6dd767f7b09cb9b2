from fastapi import APIRouter

from roadstead.database import SessionDependency
from roadstead.places.location import StartTimeDependency, get_place_location
from roadstead.schemas import Id
from roadstead.tides.schemas import Tides
from roadstead.tides.service import build_tides

router = APIRouter(tags=["tides"])


@router.get("/places/{place_id}/tides")
def get_tides(place_id: Id, start_time: StartTimeDependency, session: SessionDependency) -> Tides:
    """High and low waters for 14 days from `startTime`. Empty where no station is in range."""
    return build_tides(get_place_location(session, place_id), start_time)
