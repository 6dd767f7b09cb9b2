"""Keeps the runs of FORECAST_DIRECTORY in memory, and reloads the files that change."""

import logging
import multiprocessing
import threading
from collections import defaultdict
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from pathlib import Path
from typing import NamedTuple

from roadstead.weather.fields import Grid, ModelField, Run
from roadstead.weather.interpolation import GriddedRun, group_fields

logger = logging.getLogger(__name__)

SCAN_INTERVAL_SECONDS = 5
# Per model and grid. Bounds the memory when an operator never deletes old files.
MAX_RUN_COUNT = 3
IGNORED_SUFFIXES = {".idx", ".index", ".part", ".tmp"}


class FileVersion(NamedTuple):
    modified_at_ns: int
    size: int


def decode_file(path: Path) -> list[ModelField]:
    # Imported here so that only the decoder process loads the ecCodes native libraries.
    from roadstead.weather.grib import read_grib_file

    return read_grib_file(path)


class ForecastStore:
    """One thread calls `refresh_runs`, which replaces `runs` atomically for request threads."""

    def __init__(self, directory: Path | None) -> None:
        self.runs: list[GriddedRun] = []
        self.initial_load = threading.Event()
        self._directory = directory
        self._stop_request = threading.Event()
        self._versions: dict[Path, FileVersion] = {}
        self._fields: dict[Path, list[ModelField]] = {}
        self._evicted_paths: set[Path] = set()

    def watch_directory(self) -> None:
        """Refresh at intervals until `stop_watching` is called."""
        while not self._stop_request.is_set():
            try:
                self.refresh_runs()
            except Exception:
                logger.exception("Scanning FORECAST_DIRECTORY=%s failed", self._directory)
            self.initial_load.set()
            self._stop_request.wait(SCAN_INTERVAL_SECONDS)

    def stop_watching(self) -> None:
        self._stop_request.set()

    def refresh_runs(self) -> None:
        versions = self._list_files()
        if versions == self._versions:
            return
        changed_paths = {path for path in versions if versions[path] != self._versions.get(path)}
        if self._versions.keys() - versions.keys():
            # A deleted run can bring an evicted one back under MAX_RUN_COUNT.
            changed_paths |= self._evicted_paths & versions.keys()
            self._evicted_paths.clear()
        self._fields = {path: fields for path, fields in self._fields.items() if path in versions}
        pending_paths = sorted(changed_paths, key=versions.__getitem__)
        while pending_paths and not self._stop_request.is_set():
            self._load_files(pending_paths)
        self._versions = versions
        self.runs = group_fields(field for fields in self._fields.values() for field in fields)

    def _list_files(self) -> dict[Path, FileVersion]:
        if self._directory is None:
            return {}
        versions = {}
        for path in self._directory.rglob("*"):
            is_hidden = any(part[0] == "." for part in path.relative_to(self._directory).parts)
            if not is_hidden and path.suffix not in IGNORED_SUFFIXES and path.is_file():
                status = path.stat()
                versions[path] = FileVersion(status.st_mtime_ns, status.st_size)
        return versions

    def _load_files(self, pending_paths: list[Path]) -> None:
        """Consume `pending_paths` until it is empty or the decoder process exits.

        ecCodes aborts its process on some corrupt input, so it runs in a child process. A file
        that fails keeps the fields of its previous version.
        """
        with ProcessPoolExecutor(1, mp_context=multiprocessing.get_context("spawn")) as executor:
            while pending_paths and not self._stop_request.is_set():
                path = pending_paths.pop(0)
                try:
                    self._fields[path] = executor.submit(decode_file, path).result()
                except BrokenProcessPool:
                    logger.warning("Ignored forecast file %s: the decoder process exited", path)
                    return
                except Exception as error:  # No single file may stop the others from loading.
                    logger.warning("Ignored forecast file %s: %r", path, error)
                self._evict_superseded_runs()

    def _evict_superseded_runs(self) -> None:
        runs_by_model: dict[tuple[str, Grid], set[Run]] = defaultdict(set)
        for fields in self._fields.values():
            for field in fields:
                runs_by_model[field.run.source, field.grid].add(field.run)
        superseded = {
            (run, grid)
            for (_, grid), runs in runs_by_model.items()
            for run in sorted(runs, key=lambda run: run.issued_at)[:-MAX_RUN_COUNT]
        }
        if not superseded:
            return
        for path, fields in self._fields.items():
            retained = [field for field in fields if (field.run, field.grid) not in superseded]
            if len(retained) < len(fields):
                self._fields[path] = retained
                self._evicted_paths.add(path)
