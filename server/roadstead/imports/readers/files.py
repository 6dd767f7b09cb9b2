"""Selects the reader for a file by its extension."""

from pathlib import Path

from roadstead.imports.readers.json_formats import read_json
from roadstead.imports.readers.spreadsheet import read_csv
from roadstead.imports.readers.xml_formats import read_gpx, read_kml
from roadstead.imports.records import ImportFileError, SourceFile


def read_source_file(path: Path, csv_encoding: str = "utf-8") -> SourceFile:
    content = path.read_bytes()
    if not content.strip():
        raise ImportFileError("The file is empty.")
    match path.suffix.lower():
        case ".csv" | ".tsv" | ".txt":
            return read_csv(content, csv_encoding)
        case ".geojson" | ".json":
            return read_json(content)
        case ".gpx":
            return read_gpx(content)
        case ".kml":
            return read_kml(content)
        case suffix:
            raise ImportFileError(
                f"The extension {suffix!r} is not .csv, .geojson, .json, .gpx or .kml. "
                "Save a spreadsheet as CSV, and unzip a KMZ file."
            )
