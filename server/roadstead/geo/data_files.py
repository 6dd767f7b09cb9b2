"""Paths of the bundled geographic data files. `docs/data.md` describes each one."""

from roadstead.config import DATA_DIRECTORY

COVERAGE_PATH = DATA_DIRECTORY / "coverage.geojson"
SHORELINE_PATH = DATA_DIRECTORY / "shoreline.zip"
SEED_PLACES_PATH = DATA_DIRECTORY / "seed_places.csv"
