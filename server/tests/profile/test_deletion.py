from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest
from sqlmodel import func, select

from roadstead.auth.models import Block, SessionToken, User
from roadstead.auth.router import PASSWORDS_PER_EMAIL
from roadstead.favourites.models import Favourite
from roadstead.groups.models import Group, Membership
from roadstead.places.models import Place
from tests.support.community import block_author, list_values
from tests.support.contributions import read_row, update_row
from tests.support.factories import PASSWORD
from tests.support.images import encode_image


def delete_account(client, member, password=PASSWORD):
    return client.request("DELETE", "/me", json={"password": password}, headers=member.headers)


def add_favourite(client, member, place):
    return client.post("/favourites", json={"placeId": place.id}, headers=member.headers)


def join_group(client, member, group_path):
    return client.put(f"{group_path}/membership", headers=member.headers)


def read_scalar(database, statement):
    with database.begin_transaction() as session:
        return session.exec(statement).one()


def count_rows(database, table):
    return read_scalar(database, select(func.count()).select_from(table))


def run_concurrently(calls):
    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(lambda call: call(), calls))


def test_a_wrong_password_deletes_nothing(client, member):
    response = delete_account(client, member, "wrong password")
    assert response.json()["fieldErrors"][0]["code"] == "wrong_password"
    assert client.get("/me", headers=member.headers).status_code == 200


def test_password_attempts_are_rate_limited(client, member):
    for _ in range(PASSWORDS_PER_EMAIL.max_attempts):
        delete_account(client, member, "wrong password")
    assert delete_account(client, member).status_code == 429


@pytest.mark.parametrize("fields", [{"is_email_verified": False}, {"is_suspended": True}])
def test_a_member_who_cannot_publish_can_delete_the_account(client, factory, fields):
    assert delete_account(client, factory.create_member(**fields)).status_code == 204


def test_private_rows_are_deleted(client, database, factory, member, place, group_path):
    other_member = factory.create_member()
    add_favourite(client, member, place).raise_for_status()
    join_group(client, member, group_path).raise_for_status()
    block_author(database, member, other_member)
    block_author(database, other_member, member)
    delete_account(client, member).raise_for_status()
    tables = (User, SessionToken, Favourite, Membership, Block)
    assert [count_rows(database, table) for table in tables] == [1, 1, 0, 0, 0]


def test_the_avatar_files_are_deleted(client, settings, member):
    files = {"file": ("avatar.jpg", encode_image(), "image/jpeg")}
    avatar_url = client.put("/me/avatar", files=files, headers=member.headers).json()["avatarUrl"]
    pattern = f"{avatar_url.removeprefix('/media/')}*"
    assert len(list(settings.media_directory.rglob(pattern))) == 2
    delete_account(client, member)
    assert list(settings.media_directory.rglob(pattern)) == []


def test_all_content_stays_under_former_sailor(client, member, place, group_path, thread_path):
    delete_account(client, member).raise_for_status()
    list_paths = [
        f"/places/{place.id}/reviews",
        *(f"/places/{place.id}/media/{kind}" for kind in ("photo", "note", "warning")),
        f"{group_path}/posts",
        f"{thread_path}/posts",
        "/threads",
    ]
    authors = [author for path in list_paths for author in list_values(client, path, "author")]
    assert [author["displayName"] for author in authors] == ["Former sailor"] * len(list_paths)


@pytest.mark.usefixtures("thread_path")
@pytest.mark.parametrize("status", ["active", "hidden"])
def test_popularity_loses_the_favourite_and_keeps_the_review(
    client, database, member, place, status
):
    add_favourite(client, member, place).raise_for_status()
    update_row(database, Place, place.id, status=status)
    delete_account(client, member).raise_for_status()
    row = read_row(database, Place, place.id)
    assert (row.favourite_count, row.review_count, row.popularity) == (0, 1, 2)


def test_concurrent_deletions_and_writes_leave_exact_counts(client, database, factory, group_path):
    deleted_members = [factory.create_member() for _ in range(4)]
    other_members = [factory.create_member() for _ in range(4)]
    places = [factory.create_place(created_by=member.id) for member in deleted_members]
    for member in deleted_members:
        join_group(client, member, group_path).raise_for_status()
        for place in places:
            add_favourite(client, member, place).raise_for_status()

    responses = run_concurrently(
        [partial(delete_account, client, member) for member in deleted_members]
        + [partial(join_group, client, member, group_path) for member in other_members]
        + [partial(add_favourite, client, m, place) for m in other_members for place in places]
    )

    assert all(response.is_success for response in responses)
    assert [read_row(database, Place, place.id).favourite_count for place in places] == [4] * 4
    assert read_scalar(database, select(func.sum(Group.member_count))) == 4


def test_the_members_own_concurrent_writes_leave_no_count(client, database, factory, member):
    places = [factory.create_place() for _ in range(60)]
    with ThreadPoolExecutor(4) as executor:
        deletion = executor.submit(delete_account, client, member)
        list(executor.map(partial(add_favourite, client, member), places))
    assert deletion.result().status_code == 204
    assert read_scalar(database, select(func.sum(Place.favourite_count))) == 0
