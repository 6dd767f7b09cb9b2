import pytest

from tests.support.images import build_camera_exif, decode_image, encode_image


def upload_avatar(client, member, content=None):
    files = {"file": ("avatar.jpg", content or encode_image(), "image/jpeg")}
    return client.put("/me/avatar", files=files, headers=member.headers)


def list_image_files(settings):
    return list(settings.media_directory.rglob("*.jpg"))


def test_update_changes_only_the_given_fields(client, factory):
    member = factory.create_member(display_name="Ana", home_port="Palma")
    client.patch("/me", json={"boatName": " Tern "}, headers=member.headers)
    account = client.get("/me", headers=member.headers).json()
    assert (account["displayName"], account["boatName"], account["homePort"]) == (
        "Ana",
        "Tern",
        "Palma",
    )


@pytest.mark.parametrize("value", [None, "", "  "])
def test_null_or_blank_text_clears_the_boat_name(client, factory, value):
    member = factory.create_member(boat_name="Tern")
    response = client.patch("/me", json={"boatName": value}, headers=member.headers)
    assert response.json()["boatName"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", None),
        ("displayName", " A "),
        ("displayName", "A" * 41),
        ("boatName", "A" * 61),
        ("homePort", "Pal\0ma"),
    ],
)
def test_an_invalid_value_names_its_field(client, member, field, value):
    response = client.patch("/me", json={field: value}, headers=member.headers)
    assert (response.status_code, response.json()["fieldErrors"][0]["field"]) == (422, field)


def test_update_ignores_privileged_fields(client, member):
    body = {"isModerator": True, "email": "other@example.com"}
    account = client.patch("/me", json=body, headers=member.headers).json()
    assert (account["isModerator"], account["email"]) == (False, member.email)


def test_a_suspended_member_cannot_change_their_name(client, factory):
    member = factory.create_member(is_suspended=True)
    response = client.patch("/me", json={"displayName": "New name"}, headers=member.headers)
    assert response.json()["code"] == "account_suspended"


def test_an_avatar_is_rotated_downscaled_and_stripped_of_metadata(client, member):
    content = encode_image((2048, 1024), exif=build_camera_exif(orientation=6))
    avatar_url = upload_avatar(client, member, content).json()["avatarUrl"]
    image = decode_image(client.get(avatar_url).content)
    assert (image.size, dict(image.getexif())) == ((256, 512), {})


def test_a_new_avatar_deletes_the_previous_files(client, settings, member):
    previous_url = upload_avatar(client, member).json()["avatarUrl"]
    previous_files = list_image_files(settings)
    upload_avatar(client, member)
    assert client.get(previous_url).status_code == 404
    assert len(set(previous_files) - set(list_image_files(settings))) == 2


def test_a_rejected_upload_keeps_the_avatar(client, member):
    avatar_url = upload_avatar(client, member).json()["avatarUrl"]
    assert upload_avatar(client, member, b"not an image").json()["code"] == "unsupported_image"
    assert client.get(avatar_url).status_code == 200


def test_a_removed_avatar_is_no_longer_served(client, member):
    avatar_url = upload_avatar(client, member).json()["avatarUrl"]
    assert client.delete("/me/avatar", headers=member.headers).json()["avatarUrl"] is None
    assert client.get(avatar_url).status_code == 404


def test_an_unverified_member_cannot_upload_an_avatar(client, factory):
    member = factory.create_member(is_email_verified=False)
    assert upload_avatar(client, member).json()["code"] == "email_unverified"


@pytest.mark.parametrize(
    ("setting", "expected"), [("crew@example.com", "crew@example.com"), ("", None), (None, None)]
)
def test_a_guest_reads_the_contact_address(client, monkeypatch, setting, expected):
    monkeypatch.setattr(client.app.state.settings, "contact_email", setting)
    assert client.get("/contact").json() == {"email": expected}
