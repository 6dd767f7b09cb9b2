from concurrent.futures import ThreadPoolExecutor
from datetime import date
from unittest.mock import Mock

import pytest

from roadstead.jobs.scheduler import run_job_once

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
