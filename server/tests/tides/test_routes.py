from datetime import datetime, timedelta

START_TIME = "2027-08-10T12:00:00Z"
BEQUIA = {"lat": 13.005, "lon": -61.242, "time_zone": "America/St_Vincent"}


def fetch_tides(client, place, start_time=START_TIME):
    return client.get(f"/places/{place.id}/tides", params={"startTime": start_time}).json()


def test_tides_name_the_station_its_distance_and_the_datum(client, factory):
    station = fetch_tides(client, factory.create_place(**BEQUIA))["station"]

    assert (station["name"], station["datum"]) == ("Kingstown", "LAT")
    assert 14_000 < station["distanceM"] < 15_000


def test_extremes_cover_14_days_from_the_start_time(client, factory):
    tides = fetch_tides(client, factory.create_place(**BEQUIA))

    previous, first, last = (
        datetime.fromisoformat(extreme["time"]) - datetime.fromisoformat(START_TIME)
        for extreme in (tides["previousExtreme"], tides["extremes"][0], tides["extremes"][-1])
    )

    assert previous < timedelta() <= first
    assert timedelta(days=13) < last <= timedelta(days=14)


def test_times_follow_a_clock_change_at_the_place(client, factory):
    place = factory.create_place(lat=45.64, lon=13.75, time_zone="Europe/Rome")

    extremes = fetch_tides(client, place, "2027-10-30T00:00:00Z")["extremes"]

    assert (extremes[0]["time"][-6:], extremes[-1]["time"][-6:]) == ("+02:00", "+01:00")


def test_place_without_a_station_has_no_extremes(client, factory):
    place = factory.create_place(lat=38.685, lon=20.705)

    assert fetch_tides(client, place) == {"station": None, "previousExtreme": None, "extremes": []}


def test_hidden_place_is_not_found(client, factory):
    place = factory.create_place(status="hidden")

    assert client.get(f"/places/{place.id}/tides").status_code == 404
