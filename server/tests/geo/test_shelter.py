import pytest

from roadstead.geo.shelter import COMPASS_POINTS, estimate_shelter


@pytest.mark.parametrize(
    ("lat", "lon", "expected_open_points"),
    [
        pytest.param(13.9665, -61.0275, {"W", "NW"}, id="Marigot Bay"),
        pytest.param(43.698, 7.318, {"S", "SW"}, id="Villefranche"),
        pytest.param(38.685, 20.705, set(), id="Vlicho"),
        pytest.param(38.5, 5.5, set(COMPASS_POINTS), id="open sea"),
    ],
)
def test_reference_anchorage_is_open_to_the_expected_points(lat, lon, expected_open_points):
    expected = [point for point in COMPASS_POINTS if point not in expected_open_points]
    assert estimate_shelter(lat, lon) == expected


def test_position_on_land_has_no_estimate():
    assert estimate_shelter(39.62, 2.95) is None


def test_land_in_the_adjacent_cell_gives_shelter():
    # Admiralty Bay, Bequia: the southern shore is on the other side of 13° N.
    assert "S" in estimate_shelter(13.003, -61.246)


@pytest.mark.parametrize(
    ("lat", "lon"),
    [
        pytest.param(45.47, 12.32, id="Venice"),
        pytest.param(45.73, 13.15, id="Marano"),
        pytest.param(38.34, 21.36, id="Messolonghi"),
        pytest.param(43.40, 3.62, id="Thau"),
        pytest.param(43.81, 15.875, id="Prokljan"),
        pytest.param(15.73, -88.88, id="Río Dulce"),
    ],
)
def test_lagoon_is_water(lat, lon):
    assert estimate_shelter(lat, lon) is not None
