"""Daily jobs, run once however many workers there are."""

import logging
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

logger = logging.getLogger(__name__)

Job = Callable[[Session], None]

DAILY_JOBS: list[Job] = [
    roll_up_views,
    delete_expired_credentials,
    delete_expired_keys,
    delete_expired_counters,
]


def run_job_once(database: Database, job: Job, day: date) -> None:
    """Run `job` unless a worker has completed it on `day`.

    The claim has its own transaction, which ends after the job. Other workers wait on its insert,
    and a failure releases it even if the job has committed part of its work.
    """
    with database.begin_transaction() as claim_session:
        claim = insert(JobRun).values(job_name=job.__name__, day=day).on_conflict_do_nothing()
        if claim_session.exec(claim.returning(col(JobRun.day))).first():
            with database.begin_transaction() as job_session:
                job(job_session)
            logger.info("Job %s completed", job.__name__)


def run_daily_jobs(database: Database) -> None:
    for job in DAILY_JOBS:
        try:
            run_job_once(database, job, get_current_time().date())
        except Exception:  # One job's failure must not keep the others from running.
            logger.exception("Job %s failed", job.__name__)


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
