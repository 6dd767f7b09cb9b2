"""Coverage, countries, shoreline and shelter, computed from bundled data without a database."""
