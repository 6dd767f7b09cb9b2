"""What moderators do. Every action adds a line to the log."""

from collections.abc import Sequence

from sqlmodel import Session, col, select

from roadstead.auth.models import User
from roadstead.errors import ConflictError, ForbiddenError, NotFoundError
from roadstead.moderation.merge import lock_place_pair, merge_places
from roadstead.moderation.models import ModerationAction, TargetType
from roadstead.moderation.reports import resolve_reports
from roadstead.moderation.schemas import Decision
from roadstead.moderation.targets import lock_target, set_target_hidden
from roadstead.places.edits import revert_edit
from roadstead.places.models import Place


def apply_decision(
    session: Session, moderator: User, target_type: TargetType, target_id: int, decision: Decision
) -> None:
    """Resolve the item's reports. Only `hide` leaves the item hidden."""
    target = lock_target(session, target_type, target_id)
    if target.id != target_id:
        raise ConflictError(f"Place {target_id} is already merged", code="place_merged")
    report_count = resolve_reports(session, target_type, target.id)
    if decision == "dismiss" and report_count == 0:
        # Another moderator has decided, and a dismissal must not undo their hiding.
        raise ConflictError(f"{target_type} {target_id} has no open report", code="already_decided")
    set_target_hidden(session, target, decision == "hide")
    session.add(
        ModerationAction(
            moderator_id=moderator.id, action=decision, target_type=target_type, target_id=target.id
        )
    )


def merge_duplicate(session: Session, moderator: User, source_id: int, target_id: int) -> Place:
    source, target = lock_place_pair(session, source_id, target_id)
    merge_places(session, source, target, moderator.id)
    resolve_reports(session, "place", source.id)
    session.add(
        ModerationAction(
            moderator_id=moderator.id,
            action="merge",
            target_type="place",
            target_id=source.id,
            related_id=target.id,
        )
    )
    return target


def revert_place_edit(session: Session, moderator: User, edit_id: int) -> Place:
    place = revert_edit(session, edit_id, moderator.id)
    session.add(
        ModerationAction(
            moderator_id=moderator.id,
            action="revert",
            target_type="place",
            target_id=place.id,
            related_id=edit_id,
        )
    )
    return place


def set_member_suspended(
    session: Session, moderator: User, user_id: int, is_suspended: bool
) -> None:
    user = session.get(User, user_id)
    if user is None:
        raise NotFoundError(f"No user has id {user_id}")
    if user.is_moderator and is_suspended:
        raise ForbiddenError(f"User {user_id} is a moderator", code="cannot_suspend_moderator")
    user.is_suspended = is_suspended
    session.add(
        ModerationAction(
            moderator_id=moderator.id,
            action="suspend" if is_suspended else "unsuspend",
            target_type="user",
            target_id=user_id,
        )
    )


def list_suspended_users(session: Session) -> Sequence[User]:
    statement = select(User).where(col(User.is_suspended)).order_by(col(User.display_name))
    return session.exec(statement).all()
