from concurrent.futures import ThreadPoolExecutor

from roadstead.favourites import service


def add_favourite(client, member, place):
    return client.post("/favourites", json={"placeId": str(place.id)}, headers=member.headers)


def list_names(client, member):
    items = client.get("/favourites", headers=member.headers).json()["items"]
    return [item["place"]["name"] for item in items]


def get_favourite_count(client, place):
    return client.get(f"/places/{place.id}").json()["favouriteCount"]


def test_unverified_member_can_save_a_favourite(client, factory):
    member = factory.create_member(is_email_verified=False)

    add_favourite(client, member, factory.create_place(name="Vlicho"))

    assert list_names(client, member) == ["Vlicho"]


def test_favourites_are_private(client, factory):
    add_favourite(client, factory.create_member(), factory.create_place())

    assert list_names(client, factory.create_member()) == []


def test_saving_twice_counts_once(client, factory):
    member, place = factory.create_member(), factory.create_place()

    add_favourite(client, member, place)
    add_favourite(client, member, place)

    assert get_favourite_count(client, place) == 1


def test_removing_lowers_the_count(client, factory):
    member, place = factory.create_member(), factory.create_place()
    add_favourite(client, member, place)

    client.delete("/favourites", params={"placeId": place.id}, headers=member.headers)

    assert get_favourite_count(client, place) == 0


def test_fifty_concurrent_favourites_leave_an_exact_count(client, factory):
    place = factory.create_place()
    members = [factory.create_member() for _ in range(50)]

    with ThreadPoolExecutor(50) as executor:
        list(executor.map(lambda member: add_favourite(client, member, place), members))

    assert get_favourite_count(client, place) == 50


def test_favourite_past_the_limit_is_refused(client, factory, monkeypatch):
    monkeypatch.setattr(service, "MAX_FAVOURITES", 1)
    member = factory.create_member()
    add_favourite(client, member, factory.create_place())

    response = add_favourite(client, member, factory.create_place())

    assert response.json()["code"] == "too_many_favourites"
