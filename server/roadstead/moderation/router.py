from fastapi import APIRouter

from roadstead.auth.authors import serialize_author
from roadstead.auth.dependencies import Contributor, Member
from roadstead.database import SessionDependency
from roadstead.idempotency.dependencies import Idempotency
from roadstead.moderation import blocks
from roadstead.moderation.reports import add_report
from roadstead.moderation.schemas import BlockList, ReportCreate, ReportResponse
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
