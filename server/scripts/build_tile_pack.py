"""Rebuild the MBTiles files in data/tiles. docs/chart.md lists the contents of SOURCE_DIRECTORY."""

from pathlib import Path

import typer
from tile_pack.chart import write_chart
from tile_pack.land import load_land
from tile_pack.satellite import write_satellite

DEFAULT_OUTPUT_DIRECTORY = Path(__file__).parent.parent / "data" / "tiles"


def build_tile_pack(
    source_directory: Path, output_directory: Path = DEFAULT_OUTPUT_DIRECTORY
) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    land = load_land(source_directory)
    write_chart(source_directory, land, output_directory)
    write_satellite(source_directory, land, output_directory)


if __name__ == "__main__":
    typer.run(build_tile_pack)
