import gzip

import numpy as np
import pytest

from roadstead.weather.fields import GribFileError
from roadstead.weather.grib import read_grib_file
from tests.weather.grib_files import KNOT, encode_message, encode_wind, read_forecast


def compute_position_pressure(lat, lon):
    """A field in Pa whose value identifies the position."""
    return 100_000 + 100 * lat + 10 * ((lon + 180) % 360 - 180)


@pytest.mark.parametrize(
    "options",
    [
        pytest.param({"longitudes": np.arange(-30, 12.5, 0.5), "edition": 1}, id="-30..12"),
        pytest.param({"longitudes": np.arange(330, 372.5, 0.5) % 360}, id="330..12"),
        pytest.param({"longitudes": np.arange(0, 360)}, id="0..359"),
        pytest.param({"longitudes": np.arange(0, 361)}, id="0..360"),
        pytest.param({"longitudes": np.arange(180, 540, 0.25) % 360}, id="180..179.75"),
        pytest.param({"longitudes": np.arange(12, -31, -1), "edition": 1}, id="east to west"),
        pytest.param({"latitudes": np.arange(37, 41)}, id="south to north"),
        pytest.param({"jPointsAreConsecutive": 1}, id="column-major"),
        pytest.param({"jDirectionIncrement": 12, "edition": 1}, id="invalid increment"),
    ],
)
def test_grid_layout_gives_the_value_at_the_position(tmp_path, options):
    options = {"longitudes": np.arange(0, 360), **options}
    message = encode_message("msl", compute_position_pressure, **options)

    forecast = read_forecast(tmp_path, message, lat=38.3, lon=-0.9)

    assert forecast.steps[0].pressure_hpa == 1038.2


def test_global_field_is_cropped_to_the_two_seas(tmp_path):
    path = tmp_path / "global.grib2"
    axes = {"latitudes": np.arange(90, -91, -1), "longitudes": np.arange(360)}
    path.write_bytes(encode_message("prmsl", 101_300, **axes))

    bounds = [field.grid.bounds for field in read_grib_file(path)]

    assert bounds == [(-7, 29, 38, 47), (-90, 7, -58, 25)]


@pytest.mark.parametrize("short_name", ["msl", "prmsl"])
def test_pressure_is_at_sea_level_and_never_surface_pressure(tmp_path, short_name):
    content = encode_message(short_name, 101_300) + encode_message("sp", 95_000)

    assert read_forecast(tmp_path, content).steps[0].pressure_hpa == 1013


def test_grib1_parameter_180_is_the_gust(tmp_path):
    gust = encode_message(None, 20 * KNOT, edition=1, indicatorOfParameter=180)

    assert read_forecast(tmp_path, gust).steps[0].gust_kn == 20


def test_ecmwf_maximum_gust_is_valid_at_the_end_of_its_interval(tmp_path):
    gust = encode_message("10fg", 20 * KNOT, centre="ecmf", stepType="max", stepRange="2-3")

    forecast = read_forecast(tmp_path, encode_wind(10, hours=(0, 3), centre="ecmf") + gust)

    assert [step.gust_kn for step in forecast.steps] == [None, 20]


def test_zero_filled_gust_of_step_0_is_missing(tmp_path):
    content = encode_wind(10, centre="ecmf") + encode_message("10fg", 0, centre="ecmf")

    assert read_forecast(tmp_path, content).steps[0].gust_kn is None


def test_wave_model_wind_is_named_u_and_v(tmp_path):
    keys = {"typeOfLevel": "surface", "generatingProcessIdentifier": 11}
    content = encode_message("u", 12 * KNOT, **keys) + encode_message("v", 0, **keys)

    forecast = read_forecast(tmp_path, content)

    assert (forecast.source, forecast.steps[0].wind_kn) == ("GFS-Wave", 12)


def test_upper_air_wind_is_ignored(tmp_path):
    upper_air = encode_message("u", 40, typeOfLevel="isobaricInhPa", level=500)

    assert read_forecast(tmp_path, encode_wind(10) + upper_air).steps[0].wind_kn == 10


def test_period_band_wave_height_is_ignored(tmp_path):
    band = encode_message("swh", 0.2, centre="ecmf", productDefinitionTemplateNumber=103)

    forecast = read_forecast(tmp_path, encode_message("swh", 1.5, centre="ecmf") + band)

    assert forecast.steps[0].wave_m == 1.5


def test_multi_field_message_gives_every_field(tmp_path):
    u, v = encode_message("10u", 0), encode_message("10v", -10 * KNOT)
    section_offset = 16
    while v[section_offset + 4] != 4:
        section_offset += int.from_bytes(v[section_offset : section_offset + 4])
    body = u[16:-4] + v[section_offset:]
    message = u[:8] + (16 + len(body)).to_bytes(8) + body

    step = read_forecast(tmp_path, message).steps[0]

    assert (step.wind_kn, step.wind_deg) == (10, 0)


@pytest.mark.parametrize(("production_status", "is_sample"), [(0, False), (1, True)])
def test_production_status_marks_a_sample(tmp_path, production_status, is_sample):
    content = encode_wind(10, productionStatusOfProcessedData=production_status)

    assert read_forecast(tmp_path, content).is_sample is is_sample


@pytest.mark.parametrize(
    "transform",
    [
        pytest.param(lambda content: b"", id="empty"),
        pytest.param(lambda content: b"<html>404 Not Found</html>", id="HTML"),
        pytest.param(gzip.compress, id="compressed"),
        pytest.param(lambda content: content[:-20], id="truncated"),
        pytest.param(lambda content: content + b"GR", id="truncated in a header"),
        pytest.param(lambda content: content + bytes(500) + content, id="unwritten region"),
        pytest.param(lambda content: content[:67] + b"\x7f" + content[68:], id="huge Ni"),
        pytest.param(lambda content: encode_message("2t", 290), id="no supported field"),
        pytest.param(lambda content: encode_message("10u", 5000), id="impossible value"),
    ],
)
def test_unusable_file_is_rejected(tmp_path, transform):
    with pytest.raises(GribFileError):
        read_forecast(tmp_path, transform(encode_wind(10)))
