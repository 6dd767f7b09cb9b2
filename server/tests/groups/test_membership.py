from concurrent.futures import ThreadPoolExecutor
from itertools import groupby

from roadstead.auth.models import User
from roadstead.groups.service import leave_all_groups
from tests.support.community import list_values, seed_community


def get_balearics(client, viewer=None):
    groups = client.get("/groups", headers=viewer and viewer.headers).json()["items"]
    return next(group for group in groups if group["name"] == "Balearics")


def test_groups_of_one_region_are_adjacent(client, group_path):
    regions = [region for region, _ in groupby(list_values(client, "/groups", "region"))]

    assert len(regions) == len(set(regions))
    assert {"Western Mediterranean", "Eastern Caribbean"} <= set(regions)


def test_membership_is_reported_only_to_the_member(client, group_member):
    assert get_balearics(client, group_member)["isMember"]
    assert not get_balearics(client)["isMember"]


def test_joining_twice_counts_once(client, group_path, group_member):
    response = client.put(f"{group_path}/membership", headers=group_member.headers)

    assert response.json()["memberCount"] == 1


def test_leaving_twice_counts_once(client, group_path, group_member):
    for _ in range(2):
        response = client.delete(f"{group_path}/membership", headers=group_member.headers)

    assert (response.json()["memberCount"], response.json()["isMember"]) == (0, False)


def test_concurrent_joins_keep_the_count_exact(client, factory, group_path):
    members = [factory.create_member() for _ in range(8)]

    with ThreadPoolExecutor(8) as executor:
        for member in members * 2:
            executor.submit(client.put, f"{group_path}/membership", headers=member.headers)

    assert get_balearics(client)["memberCount"] == 8


def test_leave_all_groups_corrects_the_count(client, database, group_member):
    with database.begin_transaction() as session:
        leave_all_groups(session, session.get(User, group_member.id))

    assert get_balearics(client)["memberCount"] == 0


def test_guest_cannot_join(client, group_path):
    assert client.put(f"{group_path}/membership").status_code == 401


def test_repeated_seed_keeps_ids_and_member_counts(client, database, group_member):
    expected = client.get("/groups").json()

    seed_community(database)

    assert client.get("/groups").json() == expected
