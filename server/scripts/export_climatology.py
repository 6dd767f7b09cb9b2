"""Write the COADS monthly climatology of both seas to data/climatology.json.

Usage, from server/, with the Debian packages ferret-datasets and gdal-bin installed:
    .venv/bin/python scripts/export_climatology.py
"""

import json
import subprocess

import numpy as np
from numpy.typing import NDArray

from roadstead.weather.climatology import CLIMATOLOGY_PATH
from roadstead.weather.fields import SEA_BOUNDING_BOXES

SOURCE_PATH = "/usr/share/ferret-vis/data/coads_climatology.cdf"
SOURCE_VARIABLES = {"wind_speed": "WSPD", "wind_u": "UWND", "wind_v": "VWND", "pressure": "SLP"}
MISSING_VALUE_THRESHOLD = -1e30


def read_array(name: str) -> NDArray[np.float64]:
    command = ["gdalmdiminfo", "-detailed", "-array", name, SOURCE_PATH]
    return np.array(json.loads(subprocess.check_output(command))["values"], dtype=float)


def export_climatology() -> None:
    arrays = {key: read_array(name) for key, name in SOURCE_VARIABLES.items()}
    longitudes = (read_array("COADSX") + 180) % 360 - 180
    cells = []
    for row, lat in enumerate(read_array("COADSY")):
        for column, lon in enumerate(longitudes):
            months = {key: array[:, row, column] for key, array in arrays.items()}
            is_complete = all((means > MISSING_VALUE_THRESHOLD).all() for means in months.values())
            if is_complete and any(box.contains(lat, lon) for box in SEA_BOUNDING_BOXES):
                rounded = {key: means.round(2).tolist() for key, means in months.items()}
                cells.append(json.dumps({"lat": lat, "lon": lon, **rounded}, separators=(",", ":")))
    CLIMATOLOGY_PATH.write_text("[\n" + ",\n".join(cells) + "\n]\n")
    print(f"{len(cells)} cells")


if __name__ == "__main__":
    export_climatology()
