"""Sample places around Lefkada, Meganisi and the Grenadines. Every fact in them is invented."""

from datetime import timedelta
from typing import Any

from sqlmodel import Session, col, select

from roadstead.auth.models import User
from roadstead.columns import get_current_time
from roadstead.config import Settings
from roadstead.places.creation import create_place
from roadstead.places.edits import apply_edit
from roadstead.places.models import Place
from roadstead.places.schemas import PlaceCreate

NAME_SUFFIX = " (sample)"
DISCLAIMER = "Sample data for development: these details are invented."


def build_place_fields(
    name: str,
    place_type: str,
    position: tuple[float, float],
    depths_m: tuple[float, float],
    seabed: str,
    *,
    notes: str,
    shelter: str = "",
    services: str = "",
    amenities: str = "",
    **other_fields: Any,
) -> PlaceCreate:
    """`shelter`, `services` and `amenities` are space-separated lists."""
    return PlaceCreate(
        name=name + NAME_SUFFIX,
        type=place_type,
        lat=position[0],
        lon=position[1],
        depth_min_m=depths_m[0],
        depth_max_m=depths_m[1],
        seabed=seabed,
        shelter_from=shelter.split(),
        services=services.split(),
        amenities=amenities.split(),
        description=f"{notes}\n\n{DISCLAIMER}",
        allow_duplicate=True,
        **other_fields,
    )


# The phone numbers are in the range that the United Kingdom reserves for fiction.
SAMPLE_PLACES = [
    build_place_fields("Abelike Bay", "anchorage", (38.6685, 20.7915), (5, 12), "sand",
      shelter="SE S SW W NW", amenities="restaurant",
      notes="Anchor in the inner cove and take a line ashore. A path leads to Vathi."),
    build_place_fields("Vathi Marina", "marina", (38.6655, 20.7822), (3, 6), "mud",
      shelter="E SE S SW W NW", services="water electricity showers wifi",
      amenities="grocery restaurant laundry", phone="+44 20 7946 0101", vhf_channel="72",
      notes="Stern-to with laid lines. Call ahead in August."),
    build_place_fields("Port Atheni", "anchorage", (38.6668, 20.8030), (4, 10), "mud",
      amenities="restaurant", notes="Keep clear of the reef in the middle of the entrance."),
    build_place_fields("Spilia Bay", "anchorage", (38.6632, 20.7600), (12, 22), "weed",
      shelter="E SE S SW W", services="water", amenities="grocery restaurant",
      notes="Deep right up to the beach. The tavernas have jetties."),
    build_place_fields("Kapali Cove", "anchorage", (38.6716, 20.7884), (6, 14), "mixed",
      shelter="S SW W NW N", notes="Room for a few boats with lines to the trees."),
    build_place_fields("Vlicho Bay", "anchorage", (38.6860, 20.7050), (5, 7), "mud",
      shelter="N NE E SE S SW W NW", services="water",
      amenities="grocery restaurant laundry chandlery",
      notes="Almost landlocked, with thick mud. Gusts come off the hills in thunderstorms."),
    build_place_fields("Tranquil Bay", "anchorage", (38.7020, 20.7150), (4, 9), "mud",
      shelter="NE E SE S SW W", amenities="grocery restaurant chandlery",
      notes="A short dinghy ride from Nidri. Crowded in the season."),
    build_place_fields("Nidri Quay", "port", (38.7075, 20.7125), (2.5, 4), "mud",
      shelter="S SW W NW", services="fuel water electricity",
      amenities="grocery restaurant laundry chandlery", phone="+44 20 7946 0102", vhf_channel="12",
      notes="Leave the ferry berths free. Fuel comes by tanker."),
    build_place_fields("Dessimi Bay", "anchorage", (38.6705, 20.7130), (8, 15), "sand",
      shelter="SW W NW N NE", amenities="grocery restaurant",
      notes="Stay outside the swimming buoys."),
    build_place_fields("Sivota Harbour", "port", (38.6225, 20.6835), (3, 8), "mud",
      shelter="N NE E S SW W NW", services="water electricity showers",
      amenities="grocery restaurant laundry", vhf_channel="69",
      notes="The entrance is hard to see until you are close."),
    build_place_fields("Rouda Bay", "anchorage", (38.6265, 20.6965), (7, 16), "weed",
      shelter="W NW N NE E", amenities="restaurant", notes="Look for a patch of sand."),
    build_place_fields("Lefkada Town Marina", "marina", (38.8290, 20.7135), (3, 4), "mud",
      shelter="N NE E SE S SW W NW", services="fuel water electricity showers wifi pump-out",
      amenities="grocery restaurant laundry chandlery", phone="+44 20 7946 0103", vhf_channel="69",
      notes="Call on VHF from the canal and a tender leads you in."),
    build_place_fields("Admiralty Bay", "anchorage", (13.0060, -61.2450), (4, 12), "sand",
      shelter="N NE E SE S", services="fuel water", amenities="grocery restaurant laundry",
      vhf_channel="68", notes="Keep the ferry channel clear. A northerly swell makes it roll."),
    build_place_fields("Tobago Cays", "anchorage", (12.6320, -61.3540), (2, 6), "sand",
      shelter="W NW", notes="The reef stops the sea but not the wind. Turtles graze here."),
    build_place_fields("Salt Whistle Bay", "anchorage", (12.6478, -61.3915), (2, 5), "sand",
      shelter="NE E SE S", amenities="restaurant", notes="Arrive before noon to find room."),
    build_place_fields("Clifton Harbour", "port", (12.5955, -61.4135), (4, 12), "mixed",
      shelter="W NW N", services="fuel water wifi", amenities="grocery restaurant laundry",
      phone="+44 20 7946 0104", vhf_channel="68", notes="Mind the reef in the middle."),
]  # fmt: skip

# (age in days, index of the member, changes), applied to the first place.
SAMPLE_EDITS: list[tuple[int, int, dict[str, Any]]] = [
    (95, 3, {"depth_min_m": 4.0, "seabed": "weed"}),
    (40, 1, {"depth_min_m": 5.0, "seabed": "sand"}),
    (6, 2, {"amenities": ["grocery", "restaurant"]}),
]


def list_sample_places(session: Session) -> list[Place]:
    """Return the places in the order of SAMPLE_PLACES: twelve in Greece, then the Grenadines."""
    statement = select(Place).where(
        col(Place.name).endswith(NAME_SUFFIX), col(Place.source).is_(None)
    )
    return list(session.exec(statement.order_by(col(Place.id))))


def load_samples(session: Session, settings: Settings, members: list[User]) -> None:
    """The first member adds every fourth place and the second one, and others edit the first."""
    places = [
        create_place(session, fields, members[0 if index == 1 else index % 4].id)
        for index, fields in enumerate(SAMPLE_PLACES)
    ]
    for days_ago, member_index, changes in SAMPLE_EDITS:
        if edit := apply_edit(session, places[0], changes, user_id=members[member_index].id):
            edit.created_at = places[0].updated_at = get_current_time() - timedelta(days=days_ago)
