"""ASGI entry point: `uvicorn roadstead.main:app`."""

import logging

from roadstead.application import create_app
from roadstead.config import Settings

logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
logging.getLogger("roadstead").setLevel(logging.INFO)
# Uvicorn's access log holds full URLs. AccessLogMiddleware replaces it.
logging.getLogger("uvicorn.access").disabled = True

app = create_app(Settings())
