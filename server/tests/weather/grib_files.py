"""Writes small GRIB files for tests."""

from datetime import UTC, datetime, timedelta

import eccodes
import numpy as np

from roadstead.places.location import PlaceLocation
from roadstead.weather.grib import read_grib_file
from roadstead.weather.interpolation import group_fields
from roadstead.weather.service import build_forecast

ISSUED_AT = datetime(2027, 1, 10, tzinfo=UTC)
MISSING_VALUE = 9999
LATITUDES = np.linspace(40, 37, 13)
LONGITUDES = np.linspace(19, 22, 13)
KNOT = 1852 / 3600


def encode_message(
    short_name,
    value,
    *,
    hour=0,
    issued_at=ISSUED_AT,
    latitudes=LATITUDES,
    longitudes=LONGITUDES,
    edition=2,
    **keys,
):
    """`value` is a number or a function of (lat, lon) arrays. `keys` are set last."""
    lon, lat = np.meshgrid(longitudes, latitudes)
    values = np.broadcast_to(value(lat, lon) if callable(value) else value, lat.shape)
    handle = eccodes.codes_grib_new_from_samples(f"regular_ll_sfc_grib{edition}")
    all_keys = {
        "centre": "kwbc",
        "generatingProcessIdentifier": 96,
        **({"productionStatusOfProcessedData": 0} if edition == 2 else {"table2Version": 2}),
        "dataDate": int(f"{issued_at:%Y%m%d}"),
        "dataTime": issued_at.hour * 100,
        "Ni": len(longitudes),
        "Nj": len(latitudes),
        "iScansNegatively": int(longitudes[1] < longitudes[0]),
        "jScansPositively": int(latitudes[1] > latitudes[0]),
        "latitudeOfFirstGridPointInDegrees": float(latitudes[0]),
        "latitudeOfLastGridPointInDegrees": float(latitudes[-1]),
        "longitudeOfFirstGridPointInDegrees": float(longitudes[0]),
        "longitudeOfLastGridPointInDegrees": float(longitudes[-1]),
        "iDirectionIncrementInDegrees": float(abs(longitudes[1] - longitudes[0])),
        "jDirectionIncrementInDegrees": float(abs(latitudes[1] - latitudes[0])),
        "bitmapPresent": int((values == MISSING_VALUE).any()),
        **({"shortName": short_name} if short_name else {}),
        "step": hour,
        **keys,
    }
    for key, key_value in all_keys.items():
        eccodes.codes_set(handle, key, key_value)
    order = "F" if keys.get("jPointsAreConsecutive") else "C"
    eccodes.codes_set_values(handle, values.astype(float).flatten(order))
    message = eccodes.codes_get_message(handle)
    eccodes.codes_release(handle)
    return message


def encode_wind(speed_kn, direction_deg=270, *, hours=(0,), **options):
    u = -speed_kn * KNOT * np.sin(np.radians(direction_deg))
    v = -speed_kn * KNOT * np.cos(np.radians(direction_deg))
    return b"".join(
        encode_message(short_name, value, hour=hour, **options)
        for hour in hours
        for short_name, value in (("10u", u), ("10v", v))
    )


def read_forecast(directory, *contents, lat=38.5, lon=20.5, start_hour=0):
    """Write each of `contents` as one file, and return the forecast that the files give."""
    fields = []
    for index, content in enumerate(contents):
        path = directory / f"{index}.grib"
        path.write_bytes(content)
        fields.extend(read_grib_file(path))
    place = PlaceLocation(1, lat, lon, "Europe/Athens")
    return build_forecast(group_fields(fields), place, ISSUED_AT + timedelta(hours=start_hour))
