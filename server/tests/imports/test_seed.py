from itertools import combinations

from sqlmodel import select

from roadstead.geo.offsets import compute_distance_m
from roadstead.imports.seed import seed_places
from roadstead.places.models import Place
from roadstead.places.rules import DUPLICATE_DISTANCE_M

OLD_PORT_OF_MARSEILLE = {"source": "GeoNames", "source_id": "2969187"}


def run_seed(database):
    with database.begin_transaction() as session:
        seed_places(session)
        return session.exec(select(Place)).all()


def test_seed_loads_attributed_places_of_every_type(database):
    places = run_seed(database)

    assert len(places) > 1_300
    assert {place.type for place in places} == {"anchorage", "marina", "port"}
    assert all(place.source and place.source_id and place.license for place in places)


def test_seed_places_satisfy_the_duplicate_rule(database):
    positions = [(place.type, place.lat, place.lon) for place in run_seed(database)]

    distances_m = (
        compute_distance_m(*first[1:], *second[1:])
        for first, second in combinations(positions, 2)
        if first[0] == second[0]
    )
    assert min(distances_m) > DUPLICATE_DISTANCE_M


def test_repeated_seed_keeps_an_edited_and_hidden_place_as_it_is(database):
    place_count = len(run_seed(database))
    with database.begin_transaction() as session:
        place = session.exec(select(Place).filter_by(**OLD_PORT_OF_MARSEILLE)).one()
        place.name, place.status = "Vieux-Port", "hidden"

    places = run_seed(database)

    assert len(places) == place_count
    assert [(p.name, p.status) for p in places if p.id == place.id] == [("Vieux-Port", "hidden")]


def test_seed_skips_a_place_that_a_member_already_added(database, factory):
    factory.create_place(type="port", lat=43.296, lon=5.374)

    places = run_seed(database)

    assert OLD_PORT_OF_MARSEILLE["source_id"] not in {place.source_id for place in places}
