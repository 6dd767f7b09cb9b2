from concurrent.futures import ThreadPoolExecutor

KEY = {"Idempotency-Key": "7f1c6a0e-3f0b-4a57-9d55-0c1f3a9a2b11"}
PLACE = {"name": "Vlicho", "type": "anchorage", "lat": 38.685, "lon": 20.705}


def create_place(client, member, **fields):
    body = PLACE | {"allowDuplicate": True} | fields
    return client.post("/places", json=body, headers=member.headers | KEY)


def test_repeated_key_returns_the_first_response(client, factory):
    member = factory.create_member()

    first, second = create_place(client, member), create_place(client, member)

    assert (second.status_code, second.json()) == (first.status_code, first.json())


def test_concurrent_requests_with_one_key_write_once(client, factory):
    member = factory.create_member()

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: create_place(client, member), range(8)))

    assert len({response.json()["id"] for response in responses}) == 1


def test_keys_are_scoped_to_the_member(client, factory):
    first = create_place(client, factory.create_member())
    second = create_place(client, factory.create_member())

    assert first.json()["id"] != second.json()["id"]


def test_rejected_request_does_not_use_up_its_key(client, factory):
    member = factory.create_member()
    create_place(client, member, lat=56, lon=3)

    assert create_place(client, member).json()["name"] == "Vlicho"


def test_key_cannot_be_reused_for_another_operation(client, factory):
    member = factory.create_member()
    place_id = create_place(client, member).json()["id"]

    response = client.post("/favourites", json={"placeId": place_id}, headers=member.headers | KEY)

    assert response.json()["code"] == "idempotency_key_reused"
