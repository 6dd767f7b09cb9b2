import pytest

from roadstead.places.changes import record_place_change
from roadstead.places.lookup import lock_place


@pytest.fixture
def post_place(client, member):
    def send_post(**fields):
        body = {"name": "Abelike Bay", "type": "anchorage", "lat": 38.6715, "lon": 20.7903}
        return client.post("/places", json=body | fields, headers=member.headers)

    return send_post


@pytest.fixture
def patch_place(client, member):
    def send_patch(place_id, **fields):
        return client.patch(f"/places/{place_id}", json=fields, headers=member.headers)

    return send_patch


@pytest.fixture
def list_names(client):
    def fetch_names(**parameters):
        response = client.get("/places", params=parameters)
        assert response.status_code == 200, response.text
        return [item["name"] for item in response.json()["items"]]

    return fetch_names


@pytest.fixture
def change_place(database):
    """Set columns as another package would."""

    def update_columns(place_id, **columns):
        with database.begin_transaction() as session:
            place = lock_place(session, place_id, include_hidden=True)
            place.sqlmodel_update(columns)
            record_place_change(session, place)

    return update_columns
