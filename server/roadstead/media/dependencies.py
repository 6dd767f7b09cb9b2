"""What a route needs to accept an image upload."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

import anyio
from fastapi import Depends, FastAPI, Request

from roadstead.config import SettingsDependency
from roadstead.database import SessionDependency
from roadstead.media.images import MAX_UPLOAD_BYTES
from roadstead.media.store import ImageStore

# Per worker. Decoding the largest accepted image takes a few hundred megabytes.
MAX_CONCURRENT_UPLOADS = 2
MAX_UPLOAD_BODY_BYTES = MAX_UPLOAD_BYTES + 64 * 1024


@asynccontextmanager
async def create_upload_semaphore(app: FastAPI) -> AsyncIterator[None]:
    app.state.upload_semaphore = anyio.Semaphore(MAX_CONCURRENT_UPLOADS)
    yield


async def hold_upload_semaphore(request: Request) -> AsyncIterator[None]:
    async with request.app.state.upload_semaphore:
        yield


# Goes in a route's `dependencies`, which run first: a waiting upload then holds neither a thread
# nor a database connection.
UPLOAD_CONCURRENCY_LIMIT = Depends(hold_upload_semaphore, scope="function")


async def get_image_store(session: SessionDependency, settings: SettingsDependency) -> ImageStore:
    return ImageStore(session, settings.media_directory)


ImageStoreDependency = Annotated[ImageStore, Depends(get_image_store)]
