from datetime import UTC, datetime, timedelta
from itertools import pairwise

import pytest

from roadstead.tides.prediction import Extreme, predict_extremes, remove_minor_extremes
from roadstead.tides.stations import StationConstituent, load_stations

START_TIME = datetime(2027, 8, 10, tzinfo=UTC)
DAY = timedelta(days=1)

# (UTC time on 10 August 2027, height in m) from @neaps/tide-predictor 0.11.
NEAPS_EXTREMES = {
    "ticon/trieste-829-ita-uhslc_fd": [("13:26", 0.625), ("23:23", 0.099)],
    "noaa/9755371": [("02:10", 0.216), ("06:19", 0.3), ("12:47", 0.002), ("20:39", 0.521)],
    "noaa/TEC4689": [("00:50", 0.163), ("07:41", 0.427), ("15:17", 0.044), ("22:23", 0.209)],
}


def get_station(station_id):
    return next(station for station in load_stations() if station.id == station_id)


@pytest.mark.parametrize("station_id", NEAPS_EXTREMES, ids=["Trieste", "San Juan", "Havana"])
def test_extremes_match_an_independent_predictor(station_id):
    extremes = predict_extremes(get_station(station_id), START_TIME - DAY, START_TIME + 2 * DAY)

    day_extremes = [extreme for extreme in extremes if extreme.time.date() == START_TIME.date()]
    for extreme, (time, height_m) in zip(day_extremes, NEAPS_EXTREMES[station_id], strict=True):
        expected_time = datetime.fromisoformat(f"2027-08-10T{time}Z")
        assert abs(extreme.time - expected_time) < timedelta(minutes=3)
        assert extreme.height_m == pytest.approx(height_m, abs=0.01)


def test_height_is_the_mean_level_above_datum_plus_the_tide():
    station = get_station("noaa/9755371").model_copy(
        update={"mean_level_m": 0.3, "constituents": [StationConstituent("S2", 0.2, 90)]}
    )

    high_water = predict_extremes(station, START_TIME, START_TIME + DAY)[0]

    assert (high_water.is_high, round(high_water.height_m, 3)) == (True, 0.5)


def test_3_mm_dip_near_high_water_leaves_one_high():
    extremes = [
        Extreme(START_TIME + timedelta(hours=3 * index), height_m, is_high=index % 2 == 1)
        for index, height_m in enumerate([0.1, 0.5, 0.497, 0.502, 0.1])
    ]

    assert [extreme.height_m for extreme in remove_minor_extremes(extremes)] == [0.1, 0.502, 0.1]


def test_highs_and_lows_alternate_in_time_order_at_every_station():
    for station in load_stations():
        extremes = predict_extremes(station, START_TIME, START_TIME + 14 * DAY)

        assert len(extremes) >= 14, station.name
        for first, second in pairwise(extremes):
            assert first.time < second.time, station.name
            assert first.is_high != second.is_high, station.name
            assert first.is_high == (first.height_m > second.height_m), station.name
