"""Helpers that create groups, threads and posts, and read their lists."""

from sqlmodel import select, update

from roadstead.auth.models import Block
from roadstead.forum.seed import seed_categories
from roadstead.groups.models import Group
from roadstead.groups.seed import seed_groups


def seed_community(database):
    """Load the groups and categories, and return the URL path of the Balearics group."""
    with database.begin_transaction() as session:
        seed_groups(session)
        seed_categories(session)
        return f"/groups/{session.exec(select(Group.id).where(Group.name == 'Balearics')).one()}"


def create_thread(client, author, title="Which anchor for weed?", category="anchoring"):
    """Create a thread and return its URL path."""
    body = {"category": category, "title": title, "text": "Opening text"}
    response = client.post("/threads", json=body, headers=author.headers)
    return f"/threads/{response.raise_for_status().json()['id']}"


def create_post(client, parent_path, author, text="Fuel dock is open"):
    """Post to the group or thread at `parent_path`, and return the post."""
    response = client.post(f"{parent_path}/posts", json={"text": text}, headers=author.headers)
    return response.raise_for_status().json()


def list_values(client, path, field, viewer=None, **params):
    """Return `field` of every item of the list at `path`, following cursors to the end."""
    headers = viewer and viewer.headers
    page = client.get(path, params=params, headers=headers).raise_for_status().json()
    values = [item[field] for item in page["items"]]
    if page.get("nextCursor") is None:
        return values
    next_params = params | {"cursor": page["nextCursor"]}
    return values + list_values(client, path, field, viewer, **next_params)


def hide_rows(database, model):
    with database.begin_transaction() as session:
        session.exec(update(model).values(status="hidden"))


def block_author(database, viewer, author):
    with database.begin_transaction() as session:
        session.add(Block(user_id=viewer.id, blocked_user_id=author.id))
