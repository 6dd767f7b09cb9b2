"""ASGI entry point: `uvicorn roadstead.main:app`."""

import gc

from roadstead.application import create_app
from roadstead.config import load_settings
from roadstead.logs import configure_logging

configure_logging()
app = create_app(load_settings())

# A full garbage collection would otherwise scan every imported module, and pause requests for
# about 100 ms.
gc.freeze()
