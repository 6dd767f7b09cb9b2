"""Reads CSV files as spreadsheets save them, the World Port Index included."""

import csv
import io
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from roadstead.imports.column_names import find_attribute, normalize_name
from roadstead.imports.records import (
    Attributes,
    ImportFileError,
    RecordError,
    SkipReason,
    SourceFile,
    SourceRecord,
)

DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 50
BLANK_VALUES = frozenset({"", "-", "–", "—", "?", "n/a", "#n/a", "na", "null", "none", "nan"})


@dataclass(frozen=True)
class Header:
    line_number: int
    delimiter: str
    cells: list[str]
    attributes: list[str | None]


def read_csv(content: bytes, encoding: str) -> SourceFile:
    lines = io.StringIO(_decode_text(content, encoding), newline=None).readlines()
    header = _find_header(lines)
    _check_unique_columns(header)
    is_world_port_index = "worldportindexnumber" in map(normalize_name, header.cells)
    defaults = {"type": "port"} if is_world_port_index else {}
    return SourceFile(
        records=[
            _convert_row(header, line_number, cells, defaults)
            for line_number, cells in _read_rows(lines, header)
        ],
        source="World Port Index" if is_world_port_index else None,
        license="Public domain" if is_world_port_index else None,
        ignored_columns=[cell for cell in header.cells if cell and not find_attribute(cell)],
    )


def _decode_text(content: bytes, encoding: str) -> str:
    try:
        return content.decode(encoding).removeprefix("\ufeff")
    except LookupError as error:
        raise ImportFileError(f"--encoding {encoding!r} is not a known encoding.") from error
    except UnicodeDecodeError as error:
        line_number = content.count(b"\n", 0, error.start) + 1
        raise ImportFileError(
            f"line {line_number}: byte {content[error.start]:#x} is not valid {encoding}. Save the "
            'file as "CSV UTF-8", or pass its encoding, such as --encoding cp1252 or utf-16.'
        ) from error


def _find_header(lines: list[str]) -> Header:
    """Return the first line that names a position, with the delimiter that makes it do so."""
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE_NUMBER), start=1):
        for delimiter in DELIMITERS:
            # The slice keeps a file without line breaks under the csv module's field limit.
            row = next(csv.reader([line[:100_000]], delimiter=delimiter, skipinitialspace=True))
            cells = [cell.strip() for cell in row]
            attributes = [find_attribute(cell) for cell in cells]
            if {"lat", "lon"} <= set(attributes) or {"name", "position"} <= set(attributes):
                return Header(line_number, delimiter, cells, attributes)
    raise ImportFileError(
        f"No header in the first {MAX_HEADER_LINE_NUMBER} lines (line 1 is {lines[0][:80]!r}). "
        "Add a row that names the columns name, latitude and longitude."
    )


def _check_unique_columns(header: Header) -> None:
    for index, attribute in enumerate(header.attributes):
        first_index = header.attributes.index(attribute)
        if attribute and first_index != index:
            raise ImportFileError(
                f"line {header.line_number}: the columns {header.cells[first_index]!r} and "
                f"{header.cells[index]!r} both mean {attribute}. Rename or delete one."
            )


def _read_rows(lines: list[str], header: Header) -> Iterator[tuple[int, list[str]]]:
    """Yield each data row with its first line number, without blank rows or repeated headers."""
    reader = csv.reader(
        lines[header.line_number :], delimiter=header.delimiter, skipinitialspace=True, strict=True
    )
    line_number = header.line_number + 1
    try:
        for row in reader:
            cells = [cell.strip() for cell in row]
            if any(cells) and cells != header.cells:
                yield line_number, cells
            line_number = header.line_number + reader.line_num + 1
    except csv.Error as error:
        raise ImportFileError(
            f"line {line_number}: {error} in {lines[line_number - 1].strip()[:80]!r}. "
            'Close each quotation mark, and write one inside a value as "".'
        ) from error


def _convert_row(
    header: Header, line_number: int, cells: list[str], defaults: Attributes
) -> SourceRecord:
    attributes = defaults | {
        attribute: cell
        for attribute, cell in zip(header.attributes, cells, strict=False)
        if attribute and cell.lower() not in BLANK_VALUES
    }
    extra_cells = cells[len(header.cells) :]
    # An unquoted decimal comma leaves whole degrees, and may push only blank cells off the end.
    has_whole_degrees = attributes.get("lat", "").isdigit() and "lat_minutes" not in attributes
    error = None
    if any(extra_cells) or (extra_cells and has_whole_degrees):
        error = RecordError(
            SkipReason.MALFORMED_ROW,
            f"{len(cells)} values for {len(header.cells)} columns; "
            f"put quotation marks around values that contain {header.delimiter!r}",
        )
    return SourceRecord(f"line {line_number}", attributes, error)
