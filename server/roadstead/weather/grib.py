"""Decodes GRIB 1 and 2 files with ecCodes."""

import os
from datetime import UTC, datetime
from pathlib import Path
from typing import BinaryIO

import eccodes
import numpy as np
from numpy.typing import NDArray

from roadstead.weather.fields import (
    SEA_BOUNDING_BOXES,
    BoundingBox,
    FloatArray,
    GribFileError,
    Grid,
    ModelField,
    Run,
    Variable,
)

END_MARKER = b"7777"
# Between messages: record padding or a WMO bulletin header.
MAX_PADDING_BYTES = 128
MAX_POINT_COUNT = 20_000_000

VARIABLES_BY_SHORT_NAME = {
    "10u": Variable.WIND_U,
    "10v": Variable.WIND_V,
    "gust": Variable.GUST,
    "10fg": Variable.GUST,
    "10fg3": Variable.GUST,
    "i10fg": Variable.GUST,
    "max_i10fg": Variable.GUST,
    "msl": Variable.PRESSURE,
    "prmsl": Variable.PRESSURE,
    "swh": Variable.WAVE_HEIGHT,
    "dirpw": Variable.WAVE_DIRECTION,
    "mwd": Variable.WAVE_DIRECTION,
    "perpw": Variable.WAVE_PERIOD,
    "mwp": Variable.WAVE_PERIOD,
}
# GFS-Wave uses these names at the surface; GFS uses them for upper-air wind.
SURFACE_VARIABLES_BY_SHORT_NAME = {"u": Variable.WIND_U, "v": Variable.WIND_V}
# NCEP's GRIB 1 table 2, for the parameters that ecCodes does not name consistently.
VARIABLES_BY_NCEP_PARAMETER = {
    100: Variable.WAVE_HEIGHT,
    107: Variable.WAVE_DIRECTION,
    108: Variable.WAVE_PERIOD,
    180: Variable.GUST,
}
# Instantaneous and time-interval products. Excludes ensembles and period-band wave heights.
PRODUCT_TEMPLATE_NUMBERS = {0, 8}
# The "test products" entries of GRIB 2 code table 1.3.
TEST_PRODUCTION_STATUSES = {1, 5, 7, 9, 11, 13}
NCEP_MODELS_BY_PROCESS = {11: "GFS-Wave", 81: "GFS", 96: "GFS"}

# A value outside these limits indicates a corrupt data section.
VALUE_LIMITS = {
    Variable.WIND_U: (-150, 150),
    Variable.WIND_V: (-150, 150),
    Variable.GUST: (-1, 200),
    Variable.PRESSURE: (80_000, 115_000),
    Variable.WAVE_HEIGHT: (-1, 50),
    Variable.WAVE_DIRECTION: (-361, 361),
    Variable.WAVE_PERIOD: (-1, 60),
}


def read_grib_file(path: Path) -> list[ModelField]:
    """Return the supported fields of `path`, cropped to each sea that they overlap.

    Not thread-safe: multi-field support is global state in ecCodes.
    """
    require_end_marker(path)
    with path.open("rb") as file:
        try:
            require_contiguous_messages(path)
            eccodes.codes_grib_multi_support_on()
            fields = read_messages(file)
        except (eccodes.CodesInternalError, ValueError) as error:
            raise GribFileError(f"decoding failed: {error}") from error
        finally:
            eccodes.codes_grib_multi_support_reset_file(file)
    if not fields:
        raise GribFileError("no wind, pressure or wave field overlaps the covered seas")
    return fields


def require_end_marker(path: Path) -> None:
    """Reject truncated, empty, HTML and compressed files, which ecCodes reads without an error."""
    with path.open("rb") as file:
        file.seek(max(0, file.seek(0, os.SEEK_END) - MAX_PADDING_BYTES))
        if not file.read().rstrip(b"\0\r\n\x03").endswith(END_MARKER):
            raise GribFileError("no GRIB end marker: the file is truncated, compressed or not GRIB")


def require_contiguous_messages(path: Path) -> None:
    """Reject a file with a damaged region, which ecCodes skips without an error."""
    eccodes.codes_grib_multi_support_off()
    previous_end = 0
    for offset, size in eccodes.codes_extract_offsets_sizes(str(path), eccodes.CODES_PRODUCT_GRIB):
        if offset - previous_end > MAX_PADDING_BYTES:
            raise GribFileError(f"bytes {previous_end} to {offset} are not a GRIB message")
        previous_end = offset + size


def require_point_counts(handle: int) -> None:
    """Check the header before it determines the size of an allocation."""
    point_count = get_integer(handle, "Ni") * get_integer(handle, "Nj")
    stored_counts = (get_integer(handle, key) for key in ("numberOfDataPoints", "numberOfValues"))
    if not 0 < max(stored_counts) <= point_count <= MAX_POINT_COUNT:
        raise GribFileError(f"Ni * Nj = {point_count} is too large or contradicts the data")


def read_messages(file: BinaryIO) -> list[ModelField]:
    fields: list[ModelField] = []
    while (handle := eccodes.codes_grib_new_from_file(file)) is not None:
        try:
            variable = identify_variable(handle)
            if variable is not None:
                fields.extend(decode_message(handle, variable))
        finally:
            eccodes.codes_release(handle)
    return fields


def get_integer(handle: int, key: str) -> int:
    return int(eccodes.codes_get(handle, key, int))


def get_string(handle: int, key: str) -> str:
    return str(eccodes.codes_get(handle, key, str))


def identify_variable(handle: int) -> Variable | None:
    if get_integer(handle, "edition") == 1:
        parameter = get_integer(handle, "indicatorOfParameter")
        is_ncep_table = get_integer(handle, "table2Version") <= 3
        if is_ncep_table and parameter in VARIABLES_BY_NCEP_PARAMETER:
            return VARIABLES_BY_NCEP_PARAMETER[parameter]
    elif get_integer(handle, "productDefinitionTemplateNumber") not in PRODUCT_TEMPLATE_NUMBERS:
        return None
    short_name = get_string(handle, "shortName")
    if short_name in SURFACE_VARIABLES_BY_SHORT_NAME:
        is_surface = get_string(handle, "typeOfLevel") == "surface"
        return SURFACE_VARIABLES_BY_SHORT_NAME[short_name] if is_surface else None
    return VARIABLES_BY_SHORT_NAME.get(short_name)


def read_time(handle: int, date_key: str, time_key: str) -> datetime:
    digits = f"{get_integer(handle, date_key):08d}{get_integer(handle, time_key):04d}"
    return datetime.strptime(digits, "%Y%m%d%H%M").replace(tzinfo=UTC)


def read_source(handle: int) -> str:
    centre = get_string(handle, "centre")
    if centre == "kwbc":
        process = get_integer(handle, "generatingProcessIdentifier")
        return NCEP_MODELS_BY_PROCESS.get(process, "NOAA")
    return "ECMWF" if centre == "ecmf" else get_string(handle, "centreDescription")


def read_run(handle: int) -> Run:
    is_sample = (
        get_integer(handle, "edition") == 2
        and get_integer(handle, "productionStatusOfProcessedData") in TEST_PRODUCTION_STATUSES
    )
    return Run(read_source(handle), read_time(handle, "dataDate", "dataTime"), is_sample)


def read_axes(handle: int) -> tuple[FloatArray, FloatArray]:
    """Build the axes from the corners and point counts: stored increments can be invalid."""
    grid_type = get_string(handle, "gridType")
    if grid_type != "regular_ll":
        raise GribFileError(f"gridType is {grid_type}; only regular_ll is supported")
    require_point_counts(handle)
    first_lat, last_lat, first_lon, last_lon = (
        eccodes.codes_get(handle, f"{axis}Of{corner}GridPointInDegrees", float)
        for axis in ("latitude", "longitude")
        for corner in ("First", "Last")
    )
    lon_sign = -1 if get_integer(handle, "iScansNegatively") else 1
    lon_span = (lon_sign * (last_lon - first_lon)) % 360 or 360
    latitudes = np.linspace(first_lat, last_lat, get_integer(handle, "Nj"))
    longitudes = first_lon + lon_sign * np.linspace(0, lon_span, get_integer(handle, "Ni"))
    return latitudes.round(5), ((longitudes + 180) % 360 - 180).round(5)


def select_indexes(axis: FloatArray, minimum: float, maximum: float) -> NDArray[np.intp]:
    """Return the indexes of `axis` that enclose [minimum, maximum], by ascending coordinate."""
    coordinates, indexes = np.unique(axis, return_index=True)
    start = max(0, int(np.searchsorted(coordinates, minimum, side="right")) - 1)
    stop = int(np.searchsorted(coordinates, maximum)) + 1
    return indexes[start:stop]


def decode_message(handle: int, variable: Variable) -> list[ModelField]:
    latitudes, longitudes = read_axes(handle)
    values = eccodes.codes_get_values(handle).reshape(
        (len(latitudes), len(longitudes)),
        order="F" if get_integer(handle, "jPointsAreConsecutive") else "C",
    )
    # ECMWF fills the maximum gust of step 0, an empty interval, with zeros.
    if variable is Variable.GUST and get_integer(handle, "endStep") == 0 and not values.any():
        return []
    run = read_run(handle)
    valid_at = read_time(handle, "validityDate", "validityTime")
    fields = []
    for box in SEA_BOUNDING_BOXES:
        rows = select_indexes(latitudes, box.south, box.north)
        columns = select_indexes(longitudes, box.west, box.east)
        if len(rows) < 2 or len(columns) < 2:
            continue
        cropped = values[np.ix_(rows, columns)]
        cropped[cropped == eccodes.codes_get(handle, "missingValue", float)] = np.nan
        require_value_limits(variable, cropped)
        south, north = latitudes[rows[[0, -1]]].tolist()
        west, east = longitudes[columns[[0, -1]]].tolist()
        grid = Grid(BoundingBox(west, south, east, north), len(rows), len(columns))
        fields.append(ModelField(run, grid, variable, valid_at, cropped.astype(np.float32)))
    return fields


def require_value_limits(variable: Variable, values: FloatArray) -> None:
    minimum, maximum = VALUE_LIMITS[variable]
    if (values < minimum).any() or (values > maximum).any():
        raise GribFileError(f"{variable} has values outside [{minimum}, {maximum}]")
