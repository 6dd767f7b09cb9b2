"""ASGI middleware applied to every request."""

import logging
import time

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from roadstead.errors import PayloadTooLargeError

logger = logging.getLogger("roadstead.access")


class AccessLogMiddleware:
    """Log the route template instead of the URL, whose bbox or tile address is a position."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                logger.info(
                    "%s %s %d %.1f ms",
                    scope["method"],
                    scope["route"].path if "route" in scope else "(no route)",
                    message["status"],
                    (time.perf_counter() - start_time) * 1000,
                )
            await send(message)

        await self.app(scope, receive, send_and_log)


class BodyLimitResponseMiddleware:
    """Replace the plain-text 413 of the body size limit with the API's error format."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                error = PayloadTooLargeError("The request body exceeds this route's size limit")
                await error.build_response()(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
