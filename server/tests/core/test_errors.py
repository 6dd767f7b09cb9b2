import logging

import psycopg
import pytest
from fastapi.testclient import TestClient

from roadstead.application import MAX_BODY_BYTES, create_app
from roadstead.config import Settings
from tests.support.database import create_test_database, get_database_url
from tests.support.mailbox import find_free_port


def test_unknown_route_uses_the_error_format(client):
    body = client.get("/unknown").json()

    assert (body["code"], body["fieldErrors"]) == ("not_found", [])


def test_malformed_json_is_rejected(client):
    response = client.post(
        "/auth/signin", content="{", headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


def test_oversized_body_is_rejected(client):
    response = client.post("/auth/signin", json={"email": "x" * MAX_BODY_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_unreachable_database_gives_503():
    app = create_app(Settings(database_url=f"postgresql://127.0.0.1:{find_free_port()}/absent"))

    response = TestClient(app).get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


@pytest.mark.parametrize("path", ["/places", "/guides"])
def test_database_outage_gives_503_and_the_next_request_after_it_succeeds(path):
    with (
        create_test_database() as database_url,
        psycopg.connect(get_database_url("postgres"), autocommit=True) as connection,
    ):
        app = create_app(Settings(database_url=database_url))
        client, engine = TestClient(app), app.state.database.engine
        status_codes = [client.get(path).status_code]

        connection.execute(f"ALTER DATABASE {engine.url.database} ALLOW_CONNECTIONS false")
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = %s AND backend_type = 'client backend'",
            [engine.url.database],
        )
        status_codes.append(client.get(path).status_code)

        connection.execute(f"ALTER DATABASE {engine.url.database} ALLOW_CONNECTIONS true")
        status_codes.append(client.get(path).status_code)
        engine.dispose()

    assert status_codes == [200, 503, 200]


def test_access_log_holds_the_route_template_and_no_query(client, caplog):
    with caplog.at_level(logging.INFO, logger="roadstead.access"):
        client.get("/health?bbox=20.5,38.5,20.9,38.9")

    [record] = [record for record in caplog.records if record.name == "roadstead.access"]
    assert record.getMessage().startswith("GET /health 200 ")


def test_cross_origin_requests_are_not_allowed_by_default(client):
    response = client.get("/health", headers={"Origin": "https://example.com"})

    assert "access-control-allow-origin" not in response.headers
