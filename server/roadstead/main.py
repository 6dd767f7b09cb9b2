"""ASGI entry point: `uvicorn roadstead.main:app`."""

from roadstead.application import create_app
from roadstead.config import load_settings
from roadstead.logs import configure_logging

configure_logging()
app = create_app(load_settings())
