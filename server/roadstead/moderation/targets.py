"""Locks, hides and restores any item that can be reported, keeping its parent's counts exact."""

from sqlmodel import Session

from roadstead.errors import NotFoundError
from roadstead.forum.models import Thread
from roadstead.forum.service import lock_thread, recount_replies
from roadstead.groups.service import lock_group, publish_feed_change
from roadstead.media.models import Media
from roadstead.media.service import lock_media, recount_media
from roadstead.moderation.models import TargetType
from roadstead.places.changes import record_place_change
from roadstead.places.lookup import lock_place
from roadstead.places.models import Place
from roadstead.posts.models import Post
from roadstead.reviews.models import Review
from roadstead.reviews.service import lock_review, recount_reviews

Target = Place | Review | Media | Post | Thread


def lock_target(session: Session, target_type: TargetType, target_id: int) -> Target:
    """Return the item, hidden or not, with the row that serializes its changes locked."""
    match target_type:
        case "place":
            return lock_place(session, target_id, include_hidden=True)
        case "review":
            return lock_review(session, target_id)[0]
        case "media":
            return lock_media(session, target_id)[0]
        case "post":
            return lock_post(session, target_id)
        case "thread":
            return lock_thread(session, target_id, include_hidden=True)


def lock_post(session: Session, post_id: int) -> Post:
    if post := session.get(Post, post_id):
        if post.thread_id is not None:
            lock_thread(session, post.thread_id, include_hidden=True)
        if post.group_id is not None:
            lock_group(session, post.group_id)
        if post := session.get(Post, post_id, populate_existing=True):
            return post
    raise NotFoundError(f"No post has id {post_id}", code="post_not_found")


def set_target_hidden(
    session: Session, target: Target, is_hidden: bool, *, is_under_review: bool = False
) -> None:
    """Hide or restore a locked `target`. `is_under_review` means that no moderator has decided."""
    if isinstance(target, Place):
        target.status = "hidden" if is_hidden else "active"
        record_place_change(session, target)
        return
    target.status = "hidden" if is_hidden else "visible"
    match target:
        case Review():
            recount_reviews(session, session.get_one(Place, target.place_id))
        case Media():
            target.is_under_review = is_under_review
            recount_media(session, session.get_one(Place, target.place_id))
        case Post(thread_id=int(thread_id)):
            recount_replies(session, session.get_one(Thread, thread_id))
        case Post(group_id=int(group_id)):
            publish_feed_change(session, group_id)
