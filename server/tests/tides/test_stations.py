import pytest

from roadstead.tides.stations import find_station


@pytest.mark.parametrize(
    ("lat", "lon", "expected_name"),
    [
        pytest.param(45.548, 13.724, "Trieste", id="Koper"),
        pytest.param(13.005, -61.242, "Kingstown", id="Bequia"),
        pytest.param(40.651, 17.961, "Otranto", id="Brindisi, nearer to Taranto over land"),
        pytest.param(9.0, -79.6, "Cristobal", id="Panama, nearer to a Pacific gauge"),
        pytest.param(14.075, -60.95, "Fort-de-France", id="Rodney Bay, nearer to a subordinate"),
        pytest.param(23.09, -82.5, "Havana", id="Marina Hemingway, subordinate only"),
    ],
)
def test_station_choice(lat, lon, expected_name):
    assert find_station(lat, lon).station.name.startswith(expected_name)


@pytest.mark.parametrize(
    ("lat", "lon"),
    [
        pytest.param(38.685, 20.705, id="Lefkada"),
        pytest.param(35.9, 14.51, id="Malta"),
        pytest.param(38.91, 1.44, id="Ibiza"),
    ],
)
def test_no_station_beyond_100_km(lat, lon):
    assert find_station(lat, lon) is None
