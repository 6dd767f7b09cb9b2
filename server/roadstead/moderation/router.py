from fastapi import APIRouter

from roadstead.auth.authors import serialize_author
from roadstead.auth.dependencies import Contributor, Member, Moderator
from roadstead.database import SessionDependency
from roadstead.idempotency.dependencies import Idempotency
from roadstead.moderation import actions, blocks, queue
from roadstead.moderation.reports import add_report
from roadstead.moderation.schemas import (
    BlockList,
    DecisionCreate,
    MergeCreate,
    ModerationLog,
    ModerationQueue,
    ReportCreate,
    ReportResponse,
    SuspensionList,
)
from roadstead.pagination import CursorQuery
from roadstead.places.schemas import PlaceDetail
from roadstead.places.serialization import serialize_place
from roadstead.schemas import Id

router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=201)
def create_report(
    body: ReportCreate, session: SessionDependency, member: Contributor, idempotency: Idempotency
) -> ReportResponse:
    report = add_report(session, member, body.get_target_type(), body.target_id, body.reason)
    return idempotency.store_response(ReportResponse.model_validate(report))


@router.get("/me/blocks")
def list_blocks(session: SessionDependency, member: Member) -> BlockList:
    users = blocks.list_blocked_users(session, member)
    return BlockList(items=[serialize_author(user) for user in users])


@router.put("/me/blocks/{user_id}", status_code=204)
def block_member(user_id: Id, session: SessionDependency, member: Member) -> None:
    blocks.add_block(session, member, user_id)


@router.delete("/me/blocks/{user_id}", status_code=204)
def unblock_member(user_id: Id, session: SessionDependency, member: Member) -> None:
    blocks.remove_block(session, member, user_id)


@router.get("/moderation/queue")
def get_moderation_queue(session: SessionDependency, _: Moderator) -> ModerationQueue:
    return queue.load_queue(session)


@router.get("/moderation/log")
def get_moderation_log(
    session: SessionDependency, _: Moderator, cursor: CursorQuery = None
) -> ModerationLog:
    return queue.load_log(session, cursor)


@router.post("/moderation/decisions", status_code=204)
def decide_on_item(body: DecisionCreate, session: SessionDependency, moderator: Moderator) -> None:
    actions.apply_decision(session, moderator, body.target_type, body.target_id, body.decision)


@router.post("/moderation/merges")
def merge_place(body: MergeCreate, session: SessionDependency, moderator: Moderator) -> PlaceDetail:
    return serialize_place(
        actions.merge_duplicate(session, moderator, body.source_place_id, body.target_place_id)
    )


@router.post("/moderation/edits/{edit_id}/revert")
def revert_place_edit(edit_id: Id, session: SessionDependency, moderator: Moderator) -> PlaceDetail:
    return serialize_place(actions.revert_place_edit(session, moderator, edit_id))


@router.get("/moderation/suspensions")
def list_suspensions(session: SessionDependency, _: Moderator) -> SuspensionList:
    users = actions.list_suspended_users(session)
    return SuspensionList(items=[serialize_author(user) for user in users])


@router.put("/moderation/suspensions/{user_id}", status_code=204)
def suspend_member(user_id: Id, session: SessionDependency, moderator: Moderator) -> None:
    actions.set_member_suspended(session, moderator, user_id, True)


@router.delete("/moderation/suspensions/{user_id}", status_code=204)
def unsuspend_member(user_id: Id, session: SessionDependency, moderator: Moderator) -> None:
    actions.set_member_suspended(session, moderator, user_id, False)
