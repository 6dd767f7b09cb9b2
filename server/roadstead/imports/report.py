"""Formats the results of an import for the operator."""

from collections import Counter, defaultdict
from collections.abc import Iterator
from typing import get_args

from roadstead.imports.service import Action, RecordResult

MAX_EXAMPLE_COUNT = 5
MAX_IGNORED_COLUMN_COUNT = 10


def format_report(results: list[RecordResult], *, is_verbose: bool) -> Iterator[str]:
    """Yield the lines of the report. Without `is_verbose`, each group shows only examples."""
    lines_by_heading: defaultdict[str, list[str]] = defaultdict(list)
    for result in results:
        label = _format_label(result)
        if result.error:
            line = f"{label}: {result.error.detail}" if result.error.detail else label
            lines_by_heading[f"Skipped: {result.error.reason}"].append(line)
        elif result.fields and result.action != "unchanged":
            values = result.fields.model_dump(exclude={"name"}, exclude_unset=True)
            summary = " ".join(f"{name}={value!r:.60}" for name, value in sorted(values.items()))
            lines_by_heading[result.action.capitalize()].append(f"{label}: {summary}")
        for warning in result.warnings:
            lines_by_heading["Warning: Invalid value left out"].append(f"{label}: {warning}")

    for heading, lines in sorted(lines_by_heading.items()):
        shown_lines = lines if is_verbose else lines[:MAX_EXAMPLE_COUNT]
        yield f"{heading} ({len(lines)})"
        yield from (f"  {line}" for line in shown_lines)
        if remaining_count := len(lines) - len(shown_lines):
            yield f"  and {remaining_count} more (--verbose lists them)"

    counts = Counter(result.action for result in results)
    yield ", ".join(f"{counts[action]} {action}" for action in get_args(Action)) + "."


def format_ignored_columns(columns: list[str]) -> str:
    remaining_count = len(columns) - MAX_IGNORED_COLUMN_COUNT
    suffix = f" and {remaining_count} more" if remaining_count > 0 else ""
    return f"Ignored columns: {', '.join(map(repr, columns[:MAX_IGNORED_COLUMN_COUNT]))}{suffix}"


def _format_label(result: RecordResult) -> str:
    name = result.fields.name if result.fields else result.record.attributes.get("name")
    return f"{result.record.label} {name[:80]!r}" if name else result.record.label
