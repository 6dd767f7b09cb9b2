from concurrent.futures import ThreadPoolExecutor
from datetime import date
from unittest.mock import Mock

import pytest

from roadstead.jobs.scheduler import run_daily_jobs, run_job_once

DAY = date(2027, 1, 10)


def test_concurrent_workers_run_a_job_once(database):
    job = Mock(__name__="job")

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: run_job_once(database, job, DAY), range(4)))

    assert job.call_count == 1


def test_failed_job_runs_again(database):
    job = Mock(__name__="job", side_effect=[RuntimeError("first run"), None])
    with pytest.raises(RuntimeError):
        run_job_once(database, job, DAY)

    run_job_once(database, job, DAY)

    assert job.call_count == 2


def test_job_that_fails_after_a_commit_runs_again(database):
    def commit_and_fail(session):
        session.commit()
        raise RuntimeError("after the commit")

    job = Mock(__name__="job", side_effect=commit_and_fail)

    for _ in range(2):
        with pytest.raises(RuntimeError):
            run_job_once(database, job, DAY)


def test_failed_job_does_not_stop_the_next_one(database, monkeypatch):
    jobs = [Mock(__name__="first", side_effect=RuntimeError), Mock(__name__="second")]
    monkeypatch.setattr("roadstead.jobs.scheduler.DAILY_JOBS", jobs)

    run_daily_jobs(database)

    assert jobs[1].call_count == 1
