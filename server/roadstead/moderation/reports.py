"""Members' reports, and the automatic hiding that they trigger."""

from datetime import timedelta

from sqlmodel import Session, select, update

from roadstead.auth.models import User
from roadstead.moderation.models import ModerationAction, Report, TargetType
from roadstead.moderation.targets import lock_target, set_target_hidden
from roadstead.rate_limits.service import RateLimit, count_attempt

AUTO_HIDE_REPORTER_COUNT = 3
REPORTS_PER_MEMBER = RateLimit("reports_per_member", 100, timedelta(hours=1))


def add_report(
    session: Session, reporter: User, target_type: TargetType, target_id: int, reason: str
) -> Report:
    """Return the reporter's open report on the item, creating it if there is none."""
    count_attempt(session, REPORTS_PER_MEMBER, str(reporter.id))
    target = lock_target(session, target_type, target_id)
    statement = select(Report).where(
        Report.target_type == target_type, Report.target_id == target.id
    )
    reports = list(session.exec(statement))
    for report in reports:
        if report.user_id == reporter.id and report.state == "open":
            return report

    report = Report(
        target_type=target_type, target_id=target.id, user_id=reporter.id, reason=reason
    )
    session.add(report)
    session.flush()
    has_enough_reporters = count_new_reporters([*reports, report]) >= AUTO_HIDE_REPORTER_COUNT
    if has_enough_reporters and target.status != "hidden":
        set_target_hidden(session, target, True, is_under_review=True)
        session.add(
            ModerationAction(action="auto_hide", target_type=target_type, target_id=target.id)
        )
    return report


def count_new_reporters(reports: list[Report]) -> int:
    """Count the members with an open report, except those a moderator has already answered."""
    open_ids = {report.user_id for report in reports if report.state == "open"}
    answered_ids = {report.user_id for report in reports if report.state == "resolved"}
    return len(open_ids - answered_ids - {None})


def resolve_reports(session: Session, target_type: TargetType, target_id: int) -> int:
    """Resolve the item's open reports, and return how many there were."""
    statement = update(Report).filter_by(target_type=target_type, target_id=target_id, state="open")
    return session.exec(statement.values(state="resolved")).rowcount
