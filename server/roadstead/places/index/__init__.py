"""The compact copy of every active place that phones keep, split into versioned cells."""
