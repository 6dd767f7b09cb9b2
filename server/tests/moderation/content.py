"""One item of every content type, by one author. Each text names its type: "Marker review"."""

from tests.support.community import create_post, seed_community
from tests.support.contributions import post_note, post_photo, post_review, post_warning

BBOX = "20.5,38.5,20.7,38.7"


def create_content(client, database, factory, author):
    """Return the items' ids, by the names that path templates use."""
    place = factory.create_place(name="Marker place", lat=38.6, lon=20.6, created_by=author.id)
    group_path = seed_community(database)
    client.put(f"{group_path}/membership", headers=author.headers).raise_for_status()
    client.post("/favourites", json={"placeId": str(place.id)}, headers=author.headers)
    thread_body = {"category": "anchoring", "title": "Marker thread", "text": "Opening text"}
    thread = client.post("/threads", json=thread_body, headers=author.headers).json()
    photo = post_photo(client, author, place, caption="Marker photo").json()
    return {
        "place_id": str(place.id),
        "review_id": post_review(client, author, place, text="Marker review").json()["id"],
        "photo_id": photo["id"],
        "storage_key": photo["storageKey"],
        "note_id": post_note(client, author, place, caption="Marker note").json()["id"],
        "warning_id": post_warning(client, author, place, caption="Marker warning").json()["id"],
        "group_id": group_path.removeprefix("/groups/"),
        "post_id": create_post(client, group_path, author, "Marker post")["id"],
        "thread_id": thread["id"],
        "reply_id": create_post(client, f"/threads/{thread['id']}", author, "Marker reply")["id"],
    }
