from sqlmodel import Session, col, delete, func, select

from roadstead.auth.models import User
from roadstead.errors import ForbiddenError, NotFoundError
from roadstead.events import publish_event
from roadstead.groups.models import Group, Membership
from roadstead.groups.schemas import GroupResponse
from roadstead.posts.models import Post
from roadstead.posts.service import delete_post, insert_post


def get_group(session: Session, group_id: int, *, is_locking: bool = False) -> Group:
    lock = {"key_share": True} if is_locking else None  # FOR NO KEY UPDATE
    group = session.get(Group, group_id, with_for_update=lock, populate_existing=is_locking)
    if group is None:
        raise NotFoundError(f"No group has id {group_id}", code="group_not_found")
    return group


def lock_group(session: Session, group_id: int) -> Group:
    return get_group(session, group_id, is_locking=True)


def get_joined_group_ids(session: Session, viewer: User | None) -> set[int]:
    if viewer is None:
        return set()
    return set(session.exec(select(Membership.group_id).where(Membership.user_id == viewer.id)))


def serialize_group(group: Group, *, is_member: bool) -> GroupResponse:
    return GroupResponse(**group.model_dump(exclude={"slug", "sort_index"}), is_member=is_member)


def list_groups(session: Session, viewer: User | None) -> list[GroupResponse]:
    joined_ids = get_joined_group_ids(session, viewer)
    groups = session.exec(select(Group).order_by(col(Group.sort_index)))
    return [serialize_group(group, is_member=group.id in joined_ids) for group in groups]


def recount_members(session: Session, group: Group) -> None:
    """Set `member_count` from the membership rows. `group` must be locked."""
    statement = select(func.count()).where(Membership.group_id == group.id)
    group.member_count = session.exec(statement).one()


def add_member(session: Session, group_id: int, member: User) -> Group:
    group = lock_group(session, group_id)
    if session.get(Membership, (group_id, member.id)) is None:
        session.add(Membership(group_id=group_id, user_id=member.id))
        recount_members(session, group)
    return group


def remove_member(session: Session, group_id: int, member: User) -> Group:
    group = lock_group(session, group_id)
    session.exec(delete(Membership).filter_by(group_id=group_id, user_id=member.id))
    recount_members(session, group)
    return group


def leave_all_groups(session: Session, member: User) -> None:
    # Locking in id order prevents a deadlock between two concurrent calls.
    for group_id in sorted(get_joined_group_ids(session, member)):
        remove_member(session, group_id, member)


def get_feed_topic(group_id: int) -> str:
    return f"group:{group_id}"


def publish_feed_change(session: Session, group_id: int) -> None:
    """Tell open streams to refetch. The event names no post, so it reveals no hidden one."""
    publish_event(session, get_feed_topic(group_id), "feed", {"groupId": str(group_id)})


def add_feed_post(session: Session, group_id: int, author: User, text: str) -> Post:
    lock_group(session, group_id)
    if session.get(Membership, (group_id, author.id)) is None:
        raise ForbiddenError(f"Only members of group {group_id} may post", code="not_group_member")
    post = insert_post(session, author, text, group_id=group_id)
    publish_feed_change(session, group_id)
    return post


def remove_feed_post(session: Session, group_id: int, post_id: int, member: User) -> None:
    lock_group(session, group_id)
    delete_post(session, col(Post.group_id) == group_id, post_id, member)
    publish_feed_change(session, group_id)
