"""The closed value sets of a place. The place index encodes values by their order here."""

from typing import Literal, get_args

PlaceType = Literal["anchorage", "marina", "port"]
PlaceStatus = Literal["active", "hidden", "merged"]
Seabed = Literal["sand", "mud", "weed", "rock", "mixed"]
CompassPoint = Literal["N", "NE", "E", "SE", "S", "SW", "W", "NW"]
Service = Literal["fuel", "water", "electricity", "showers", "wifi", "pump-out"]
Amenity = Literal["grocery", "restaurant", "laundry", "chandlery"]

PLACE_TYPES: tuple[PlaceType, ...] = get_args(PlaceType)
PLACE_STATUSES: tuple[PlaceStatus, ...] = get_args(PlaceStatus)
SEABEDS: tuple[Seabed, ...] = get_args(Seabed)
COMPASS_POINTS: tuple[CompassPoint, ...] = get_args(CompassPoint)
SERVICES: tuple[Service, ...] = get_args(Service)
AMENITIES: tuple[Amenity, ...] = get_args(Amenity)
