"""Sample group posts and forum threads. All of it is invented, and signed by the sample members."""

from datetime import timedelta

from sqlmodel import Session, select

from roadstead.auth.models import User
from roadstead.columns import get_current_time
from roadstead.config import Settings
from roadstead.forum.schemas import ThreadRequest
from roadstead.forum.service import add_reply, add_thread, recount_replies
from roadstead.groups.models import Group
from roadstead.groups.service import add_feed_post, add_member

ANA, BEN, CHLOE, DIMITRI, ELIF, MARA = range(6)

MEMBERS_BY_GROUP = {
    "Balearics": [ANA, BEN, CHLOE, ELIF, MARA],
    "Côte d’Azur": [CHLOE, MARA],
    "Corsica & Sardinia": [BEN, CHLOE, DIMITRI],
    "Ionian Islands": [BEN, DIMITRI, ELIF],
    "Windward Islands": [ANA, ELIF],
}

# Messages are (author, age in hours, text), oldest first.
POSTS_BY_GROUP = {
    "Balearics": [
        (MARA, 120, "Welcome. Share what has changed: buoys, fuel, water and anything to avoid."),
        (ELIF, 49, "The seagrass patrol came by and helped us to move onto sand. Very friendly."),
        (CHLOE, 20, "Swell worked into the bay after midnight. A stern anchor made it bearable."),
        (ANA, 5, "We have a spare gas bottle to give away. Blue ketch, come and say hello."),
        (BEN, 1, "Crossing from Mallorca to Menorca at first light on Friday. Anyone joining?"),
    ],
    "Ionian Islands": [(DIMITRI, 8, "Beach barbecue on Saturday. Bring something to grill.")],
    "Windward Islands": [(ELIF, 30, "Lumpy in the channel today. We were glad of two reefs.")],
}

# The first message of a thread is its opening text.
THREADS = {
    ("anchoring", "How much chain do you put out in a crowded bay?"): [
        (BEN, 72, "We like five times the depth, but in August there is no room. What do you do?"),
        (DIMITRI, 70, "Four to one, a long snubber, and I swim out to look at the anchor."),
        (ANA, 26, "We ask the neighbours how much they have out, so that we all swing alike."),
        (CHLOE, 2, "If I cannot have the scope I want, I find another bay."),
    ],
    ("anchoring", "Long lines ashore: rope or webbing?"): [
        (ELIF, 96, "Our first season of tying back to rocks. Is a reel of webbing worth it?"),
        (DIMITRI, 50, "Webbing stows well but hums in a breeze. We use floating rope."),
    ],
    ("anchoring", "Which anchor alarm lets you sleep?"): [
        (ANA, 140, "Mine wakes me at every wind shift. How large a circle do you set?"),
    ],
    ("passages", "Sardinia to Sicily with children aboard"): [
        (CHLOE, 45, "It will be our first two nights at sea. How do you arrange the watches?"),
        (BEN, 12, "Three hours on, three off, and cook everything before you leave."),
    ],
    ("maintenance", "Windlass trips its breaker under load"): [
        (DIMITRI, 30, "It runs well until the anchor breaks out. Motor or cables?"),
    ],
}


def load_groups(session: Session, members: list[User]) -> None:
    group_ids = {group.name: group.id for group in session.exec(select(Group))}
    for name, member_indexes in MEMBERS_BY_GROUP.items():
        for index in member_indexes:
            add_member(session, group_ids[name], members[index])
    for name, messages in POSTS_BY_GROUP.items():
        for index, age_hours, text in messages:
            post = add_feed_post(session, group_ids[name], members[index], text)
            post.created_at = get_current_time() - timedelta(hours=age_hours)


def load_threads(session: Session, members: list[User]) -> None:
    for (category, title), [(author_index, age_hours, text), *replies] in THREADS.items():
        request = ThreadRequest(category=category, title=title, text=text)
        thread = add_thread(session, members[author_index], request)
        thread.created_at = get_current_time() - timedelta(hours=age_hours)
        for index, reply_age_hours, reply_text in replies:
            reply = add_reply(session, thread.id, members[index], reply_text)
            reply.created_at = get_current_time() - timedelta(hours=reply_age_hours)
        recount_replies(session, thread)


def load_samples(session: Session, settings: Settings, members: list[User]) -> None:
    load_groups(session, members)
    load_threads(session, members)
