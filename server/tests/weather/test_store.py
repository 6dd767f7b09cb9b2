import os
from datetime import timedelta
from pathlib import Path

import pytest

from roadstead.weather.store import MAX_RUN_COUNT, FileVersion, ForecastStore
from tests.weather.grib_files import ISSUED_AT, encode_wind

NEXT_CYCLE = ISSUED_AT + timedelta(hours=6)


@pytest.fixture
def store(tmp_path):
    """A store whose directory has one run that is not loaded yet."""
    (tmp_path / "run.grib2").write_bytes(encode_wind(10))
    return ForecastStore(tmp_path)


def list_issue_times(store):
    return [gridded_run.run.issued_at for gridded_run in store.runs]


def test_new_file_in_a_subdirectory_is_loaded(store, tmp_path):
    store.refresh_runs()
    (tmp_path / "next").mkdir()
    (tmp_path / "next" / "gfs.t06z.f000").write_bytes(encode_wind(10, issued_at=NEXT_CYCLE))

    store.refresh_runs()

    assert list_issue_times(store) == [NEXT_CYCLE, ISSUED_AT]


def test_deleted_file_is_unloaded(store, tmp_path):
    store.refresh_runs()
    (tmp_path / "run.grib2").unlink()

    store.refresh_runs()

    assert store.runs == []


def test_half_written_replacement_is_logged_once_and_changes_nothing(store, tmp_path, caplog):
    store.refresh_runs()
    (tmp_path / "run.grib2").write_bytes(encode_wind(20, hours=[0, 3], issued_at=NEXT_CYCLE)[:-9])

    store.refresh_runs()
    store.refresh_runs()

    assert list_issue_times(store) == [ISSUED_AT]
    assert caplog.text.count("run.grib2") == 1


class AbortingPath(type(Path())):
    """Ends the decoder process that unpickles it, as an ecCodes assertion failure does."""

    def __reduce__(self):
        return os._exit, (1,)


def test_decoder_exit_skips_only_the_file_being_decoded(store, tmp_path, caplog, monkeypatch):
    versions = {
        AbortingPath(tmp_path / "corrupt.grib2"): FileVersion(modified_at_ns=1, size=1),
        tmp_path / "run.grib2": FileVersion(modified_at_ns=2, size=1),
    }
    monkeypatch.setattr(store, "_list_files", lambda: versions)

    store.refresh_runs()

    assert list_issue_times(store) == [ISSUED_AT]
    assert "corrupt.grib2" in caplog.text


def test_temporary_and_index_files_are_not_read(tmp_path, caplog):
    for name in ["run.grib2.part", "run.idx", ".run.grib2"]:
        (tmp_path / name).write_bytes(b"GRIB")

    ForecastStore(tmp_path).refresh_runs()

    assert caplog.text == ""


def test_only_the_newest_runs_of_a_model_stay_in_memory(store, tmp_path):
    issue_times = [NEXT_CYCLE + timedelta(days=day) for day in range(MAX_RUN_COUNT)]
    for index, issued_at in enumerate(issue_times):
        (tmp_path / f"{index}.grib2").write_bytes(encode_wind(10, issued_at=issued_at))

    store.refresh_runs()

    assert list_issue_times(store) == issue_times[::-1]
