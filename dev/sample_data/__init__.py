"""Sample content for development and screenshots. Run `python -m sample_data` in dev/."""
