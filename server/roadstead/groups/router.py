from typing import Annotated

from fastapi import APIRouter, Depends
from sqlmodel import col
from sse_starlette import EventSourceResponse

from roadstead.auth.dependencies import Contributor, Member, Viewer
from roadstead.database import SessionDependency
from roadstead.events import EventBrokerDependency
from roadstead.groups import service
from roadstead.groups.models import Group
from roadstead.groups.schemas import GroupList, GroupResponse
from roadstead.idempotency.dependencies import Idempotency
from roadstead.pagination import CursorQuery
from roadstead.posts.models import Post
from roadstead.posts.schemas import PostPage, PostRequest, PostResponse
from roadstead.posts.service import list_posts, serialize_post
from roadstead.schemas import Id

router = APIRouter(prefix="/groups", tags=["groups"])


def get_requested_group(session: SessionDependency, group_id: Id) -> Group:
    return service.get_group(session, group_id)


RequestedGroup = Annotated[Group, Depends(get_requested_group)]


@router.get("")
def list_groups(session: SessionDependency, viewer: Viewer) -> GroupList:
    """Every group, in display order, with the groups of one region adjacent."""
    return GroupList(items=service.list_groups(session, viewer))


@router.put("/{group_id}/membership")
def join_group(session: SessionDependency, member: Member, group_id: Id) -> GroupResponse:
    return service.serialize_group(service.add_member(session, group_id, member), is_member=True)


@router.delete("/{group_id}/membership")
def leave_group(session: SessionDependency, member: Member, group_id: Id) -> GroupResponse:
    group = service.remove_member(session, group_id, member)
    return service.serialize_group(group, is_member=False)


@router.get("/{group_id}/posts")
def list_group_posts(
    session: SessionDependency, viewer: Viewer, group: RequestedGroup, cursor: CursorQuery = None
) -> PostPage:
    """The feed, newest first."""
    return list_posts(session, col(Post.group_id) == group.id, viewer, cursor, is_newest_first=True)


@router.post("/{group_id}/posts", status_code=201)
def create_group_post(
    session: SessionDependency,
    member: Contributor,
    idempotency: Idempotency,
    group_id: Id,
    body: PostRequest,
) -> PostResponse:
    post = service.add_feed_post(session, group_id, member, body.text)
    return idempotency.store_response(serialize_post(post, member))


@router.delete("/{group_id}/posts/{post_id}", status_code=204)
def delete_group_post(
    session: SessionDependency, member: Member, _: Idempotency, group_id: Id, post_id: Id
) -> None:
    service.remove_feed_post(session, group_id, post_id, member)


@router.get("/{group_id}/stream", response_class=EventSourceResponse)
async def stream_group_feed(
    broker: EventBrokerDependency, group: RequestedGroup
) -> EventSourceResponse:
    """Sends `ready`, then `feed` whenever the feed changes. Refetch the feed after either."""
    return await broker.open_stream(service.get_feed_topic(group.id))
