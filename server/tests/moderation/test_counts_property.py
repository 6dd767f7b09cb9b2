"""After any sequence of operations, every stored count equals the count of its rows."""

from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import text

from tests.support.community import create_thread, seed_community
from tests.support.contributions import post_review, post_warning
from tests.support.database import delete_all_rows
from tests.support.factories import PASSWORD
from tests.support.moderation import post_decision, post_merge, post_report

COUNT_MISMATCHES = text("""
    SELECT 'place', id FROM places p
    WHERE (rating_sum, review_count) <> (
            SELECT coalesce(sum(stars), 0), count(*) FROM reviews
            WHERE place_id = p.id AND status = 'visible')
        OR favourite_count <> (SELECT count(*) FROM favourites WHERE place_id = p.id)
        OR view_count <> (SELECT coalesce(sum(count), 0) FROM daily_views WHERE place_id = p.id)
        OR warning_count <> (
            SELECT count(*) FROM media
            WHERE place_id = p.id AND kind = 'warning' AND status = 'visible')
    UNION ALL SELECT 'thread', id FROM threads t
    WHERE reply_count <> (SELECT count(*) FROM posts WHERE thread_id = t.id AND status = 'visible')
    UNION ALL SELECT 'group', id FROM groups g
    WHERE member_count <> (SELECT count(*) FROM memberships WHERE group_id = g.id)
""")


class Scenario:
    """Three members, three places, a group and a thread. An operation may be refused."""

    def __init__(self, client, factory, database):
        delete_all_rows(database)
        self.client = client
        self.moderator = factory.create_moderator()
        self.members = [factory.create_member() for _ in range(3)]
        self.places = [factory.create_place() for _ in range(3)]
        self.group_path = seed_community(database)
        self.thread_path = create_thread(client, self.moderator)
        self.delete_paths = {"review": "/reviews", "media": "/media"}
        self.delete_paths["post"] = f"{self.thread_path}/posts"
        self.items = []
        self.write_review(self.members[0], 0)

    def record_item(self, target_type, response):
        if response.is_success:
            self.items.append((target_type, response.json()["id"]))

    def get_item(self, index):
        return self.items[index % len(self.items)]

    def get_place(self, index):
        return self.places[index % len(self.places)]

    def write_review(self, member, index):
        response = post_review(self.client, member, self.get_place(index), stars=index % 5 + 1)
        self.record_item("review", response)

    def write_warning(self, member, index):
        self.record_item("media", post_warning(self.client, member, self.get_place(index)))

    def write_reply(self, member, _):
        path = f"{self.thread_path}/posts"
        self.record_item("post", self.client.post(path, json={"text": "A"}, headers=member.headers))

    def add_favourite(self, member, index):
        body = {"placeId": str(self.get_place(index).id)}
        self.client.post("/favourites", json=body, headers=member.headers)

    def remove_favourite(self, member, index):
        params = {"placeId": self.get_place(index).id}
        self.client.delete("/favourites", params=params, headers=member.headers)

    def view_place(self, member, index):
        self.client.post(f"/places/{self.get_place(index).id}/views", headers=member.headers)

    def join_group(self, member, _):
        self.client.put(f"{self.group_path}/membership", headers=member.headers)

    def delete_item(self, _, index):
        target_type, target_id = self.get_item(index)
        path = f"{self.delete_paths[target_type]}/{target_id}"
        self.client.delete(path, headers=self.moderator.headers)

    def report_item(self, _, index):
        for member in self.members:
            post_report(self.client, member, *self.get_item(index))

    def hide_item(self, _, index):
        post_decision(self.client, self.moderator, *self.get_item(index), "hide")

    def restore_item(self, _, index):
        post_decision(self.client, self.moderator, *self.get_item(index), "restore")

    def merge_places(self, _, index):
        post_merge(self.client, self.moderator, self.get_place(index), self.get_place(index // 3))

    def delete_account(self, member, _):
        self.client.request("DELETE", "/me", json={"password": PASSWORD}, headers=member.headers)


OPERATIONS = [
    *[Scenario.write_review, Scenario.add_favourite] * 3,
    Scenario.write_warning,
    Scenario.write_reply,
    Scenario.remove_favourite,
    Scenario.view_place,
    Scenario.join_group,
    Scenario.delete_item,
    Scenario.report_item,
    Scenario.hide_item,
    Scenario.restore_item,
    Scenario.merge_places,
    Scenario.delete_account,
]
steps = st.tuples(st.sampled_from(OPERATIONS), st.integers(0, 2), st.integers(0, 14))


@settings(max_examples=20)
@given(st.lists(steps, min_size=20, max_size=30))
def test_counts_equal_their_rows(client, factory, database, sequence):
    scenario = Scenario(client, factory, database)

    for operation, member_index, index in sequence:
        operation(scenario, scenario.members[member_index], index)

        with database.engine.connect() as connection:
            assert connection.execute(COUNT_MISMATCHES).all() == []
