"""Loads reportable items with their author and parent, whatever their status."""

from collections.abc import Iterable, Iterator
from typing import Any

from sqlmodel import Session, col, select

from roadstead.auth.authors import serialize_author
from roadstead.auth.models import User
from roadstead.forum.models import Thread
from roadstead.groups.models import Group
from roadstead.media.models import Media
from roadstead.moderation.schemas import ItemParent, ModeratedItem
from roadstead.moderation.targets import Target
from roadstead.places.models import Place
from roadstead.posts.models import Post
from roadstead.reviews.models import Review

ItemKey = tuple[str, int]


def load_items(session: Session, keys: Iterable[ItemKey]) -> dict[ItemKey, ModeratedItem]:
    """Return the items that still exist, by (target type, id), in one query per target type."""
    keys = list(keys)
    items: dict[ItemKey, ModeratedItem] = {}
    for target_type, load in LOADERS.items():
        if ids := [target_id for key_type, target_id in keys if key_type == target_type]:
            items |= {(target_type, item.target_id): item for item in load(session, ids)}
    return items


def describe_target(target: Target, author: User | None) -> dict[str, Any]:
    return {
        "target_id": target.id,
        "is_hidden": target.status == "hidden",
        "author": serialize_author(author),
        "is_author_suspended": author is not None and author.is_suspended,
        "created_at": target.created_at,
    }


def load_places(session: Session, ids: list[int]) -> Iterator[ModeratedItem]:
    for place, author in session.exec(
        select(Place, User).outerjoin(User).where(col(Place.id).in_(ids))
    ):
        item = ModeratedItem(
            **describe_target(place, author),
            target_type="place",
            kind="place",
            title=place.name,
            text=place.description,
        )
        yield item.model_copy(update={"author": None}) if place.source else item


def load_reviews(session: Session, ids: list[int]) -> Iterator[ModeratedItem]:
    for review, author, place_name in session.exec(
        select(Review, User, Place.name)
        .join(Place, col(Place.id) == Review.place_id)
        .outerjoin(User, col(User.id) == Review.user_id)
        .where(col(Review.id).in_(ids))
    ):
        yield ModeratedItem(
            **describe_target(review, author),
            target_type="review",
            kind="review",
            parent=ItemParent(type="place", id=review.place_id, name=place_name),
            text=review.text,
            stars=review.stars,
        )


def load_media(session: Session, ids: list[int]) -> Iterator[ModeratedItem]:
    for media, author, place_name in session.exec(
        select(Media, User, Place.name)
        .join(Place, col(Place.id) == Media.place_id)
        .outerjoin(User, col(User.id) == Media.user_id)
        .where(col(Media.id).in_(ids))
    ):
        yield ModeratedItem(
            **describe_target(media, author),
            target_type="media",
            kind=media.kind,
            parent=ItemParent(type="place", id=media.place_id, name=place_name),
            text=media.caption,
            storage_key=media.storage_key,
            warning_category=media.warning_category,
        )


def load_posts(session: Session, ids: list[int]) -> Iterator[ModeratedItem]:
    for post, author, group, thread in session.exec(
        select(Post, User, Group, Thread)
        .outerjoin(User, col(User.id) == Post.user_id)
        .outerjoin(Group, col(Group.id) == Post.group_id)
        .outerjoin(Thread, col(Thread.id) == Post.thread_id)
        .where(col(Post.id).in_(ids))
    ):
        parent = (
            ItemParent(type="group", id=group.id, name=group.name)
            if group
            else ItemParent(type="thread", id=thread.id, name=thread.title)
        )
        yield ModeratedItem(
            **describe_target(post, author),
            target_type="post",
            kind="post",
            parent=parent,
            text=post.text,
        )


def load_threads(session: Session, ids: list[int]) -> Iterator[ModeratedItem]:
    for thread, author in session.exec(
        select(Thread, User).outerjoin(User).where(col(Thread.id).in_(ids))
    ):
        yield ModeratedItem(
            **describe_target(thread, author),
            target_type="thread",
            kind="thread",
            title=thread.title,
            text=thread.text,
        )


LOADERS = {
    "place": load_places,
    "review": load_reviews,
    "media": load_media,
    "post": load_posts,
    "thread": load_threads,
}
