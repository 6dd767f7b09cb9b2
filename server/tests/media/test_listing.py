from roadstead.auth.models import Block
from roadstead.media.models import Media
from roadstead.media.queries import load_place_media
from tests.support.contributions import insert_rows, post_note, post_photo, post_warning, update_row

SECTIONS = ("warnings", "notes", "photos")


def get_media(client, place, viewer=None):
    return client.get(f"/places/{place.id}/media", headers=viewer.headers if viewer else {}).json()


def count_items(media):
    return [len(media[section]["items"]) for section in SECTIONS]


def post_one_of_each(client, member, place):
    return [post(client, member, place).json() for post in (post_warning, post_note, post_photo)]


def insert_notes(database, place, note_count):
    notes = [Media(place_id=place.id, kind="note", caption=str(i)) for i in range(note_count)]
    insert_rows(database, *notes)


def test_one_request_lists_each_kind(client, member, place):
    items = post_one_of_each(client, member, place)

    media = get_media(client, place)

    assert [media[section]["items"] for section in SECTIONS] == [[item] for item in items]


def test_cursor_continues_after_the_first_twenty(client, database, place):
    insert_notes(database, place, 22)
    cursor = get_media(client, place)["notes"]["nextCursor"]

    page = client.get(f"/places/{place.id}/media/note?cursor={cursor}").json()

    assert ([note["caption"] for note in page["items"]], page["nextCursor"]) == (["1", "0"], None)


def test_hidden_items_are_not_listed(client, database, member, place):
    for item in post_one_of_each(client, member, place):
        update_row(database, Media, item["id"], status="hidden")

    media = get_media(client, place)

    assert (count_items(media), media["categoriesUnderReview"]) == ([0, 0, 0], [])


def test_warning_under_review_shows_only_its_category(client, database, member, place):
    warning = post_warning(client, member, place, warningCategory="prohibition").json()
    update_row(database, Media, warning["id"], status="hidden", is_under_review=True)

    media = get_media(client, place)

    assert (count_items(media), media["categoriesUnderReview"]) == ([0, 0, 0], ["prohibition"])


def test_block_filters_everything_except_warnings(client, factory, database, member, place):
    post_one_of_each(client, member, place)
    blocker = factory.create_member()
    insert_rows(database, Block(user_id=blocker.id, blocked_user_id=member.id))

    assert count_items(get_media(client, place, blocker)) == [1, 0, 0]


def test_batch_load_limits_each_place_separately(factory, database):
    places = [factory.create_place() for _ in range(3)]
    for place, note_count in zip(places, (25, 2, 0), strict=True):
        insert_notes(database, place, note_count)

    with database.begin_transaction() as session:
        media = load_place_media(session, [place.id for place in places], None)

    assert [len(media[place.id].notes.items) for place in places] == [20, 2, 0]
