"""Requests and row access for tests that need reviews, photos, notes or warnings."""

from tests.support.images import encode_image

JPEG = encode_image()


def post_review(client, member, place, **fields):
    body = {"stars": 4, "text": "Good holding in sand."} | fields
    return client.post(f"/places/{place.id}/reviews", json=body, headers=member.headers)


def post_media(client, member, place, file=None, **fields):
    parts = {name: (None, str(value)) for name, value in ({"placeId": place.id} | fields).items()}
    if file is not None:
        parts["file"] = ("photo.jpg", file, "image/jpeg")
    return client.post("/media", files=parts, headers=member.headers)


def post_photo(client, member, place, **fields):
    return post_media(client, member, place, **{"kind": "photo", "file": JPEG} | fields)


def post_note(client, member, place, **fields):
    defaults = {"kind": "note", "caption": "Bins are behind the chapel."}
    return post_media(client, member, place, **defaults | fields)


def post_warning(client, member, place, **fields):
    defaults = {"kind": "warning", "caption": "Old chain.", "warningCategory": "hazard"}
    return post_media(client, member, place, **defaults | fields)


def insert_rows(database, *rows):
    with database.begin_transaction() as session:
        session.add_all(rows)


def read_row(database, model, row_id):
    with database.begin_transaction() as session:
        return session.get(model, int(row_id))


def update_row(database, model, row_id, **fields):
    with database.begin_transaction() as session:
        session.get_one(model, int(row_id)).sqlmodel_update(fields)
