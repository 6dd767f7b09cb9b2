"""Daily jobs, run once however many workers there are."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import UTC, date

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col

from roadstead.auth.service import delete_expired_credentials
from roadstead.columns import get_current_time
from roadstead.database import Database
from roadstead.idempotency.service import delete_expired_keys
from roadstead.jobs.models import JobRun
from roadstead.rate_limits.service import delete_expired_counters
from roadstead.statistics.rollup import roll_up_views

Job = Callable[[Session], None]

DAILY_JOBS: list[Job] = [
    roll_up_views,
    delete_expired_credentials,
    delete_expired_keys,
    delete_expired_counters,
]


def run_job_once(database: Database, job: Job, day: date) -> None:
    """Claim `day` and run `job` in one transaction, so that a failure releases the claim."""
    with database.begin_transaction() as session:
        claim = insert(JobRun).values(job_name=job.__name__, day=day).on_conflict_do_nothing()
        if session.exec(claim.returning(col(JobRun.day))).first():
            job(session)


def run_daily_jobs(database: Database) -> None:
    for job in DAILY_JOBS:
        run_job_once(database, job, get_current_time().date())


@contextmanager
def run_scheduler(database: Database) -> Iterator[None]:
    """Try the jobs every hour, so that downtime or a failure at midnight only delays them."""
    scheduler = BackgroundScheduler(timezone=UTC)
    scheduler.add_job(run_daily_jobs, "cron", args=[database], minute=5, misfire_grace_time=None)
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
