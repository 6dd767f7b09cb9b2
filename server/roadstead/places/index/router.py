from typing import Annotated

from fastapi import APIRouter, Query

from roadstead.database import SessionDependency
from roadstead.places.index.schemas import PlaceIndexCells, PlaceIndexManifest
from roadstead.places.index.service import read_cells, read_manifest

MAX_CELLS_PER_REQUEST = 256

router = APIRouter(prefix="/place-index")


@router.get("/manifest")
def get_place_index_manifest(session: SessionDependency) -> PlaceIndexManifest:
    return read_manifest(session)


@router.get("/cells")
def get_place_index_cells(
    session: SessionDependency,
    keys: Annotated[
        str,
        Query(
            pattern=rf"^[0-9]{{1,7}}(,[0-9]{{1,7}}){{0,{MAX_CELLS_PER_REQUEST - 1}}}$",
            description=f"Up to {MAX_CELLS_PER_REQUEST} comma-separated cell keys",
        ),
    ],
) -> PlaceIndexCells:
    return read_cells(session, sorted({int(key) for key in keys.split(",")}))
