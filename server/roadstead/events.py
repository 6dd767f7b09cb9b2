"""Events between workers over PostgreSQL LISTEN/NOTIFY, delivered as server-sent events."""

import asyncio
import json
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager, suppress
from typing import Annotated

import psycopg
from fastapi import Depends, Request
from sqlmodel import Session, func, select
from sse_starlette import EventSourceResponse, ServerSentEvent

from roadstead.database import CONNECT_TIMEOUT_SECONDS
from roadstead.errors import UnavailableError

logger = logging.getLogger(__name__)

CHANNEL = "roadstead_events"
MAX_QUEUED_EVENTS = 100
PING_INTERVAL_SECONDS = 15
RECONNECT_DELAY_SECONDS = 1
SEND_TIMEOUT_SECONDS = 30

# None ends the stream. The client then reconnects and refetches, so it misses nothing.
EventQueue = asyncio.Queue[bytes | None]


def publish_event(session: Session, topic: str, name: str, data: Mapping[str, str]) -> None:
    """Send `data` to the streams of `topic` when the transaction commits. Send ids only."""
    payload = json.dumps({"topic": topic, "name": name, "data": data})
    session.exec(select(func.pg_notify(CHANNEL, payload)))


class EventBroker:
    """Holds one LISTEN connection and fans its notifications out to this worker's streams."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._queues: defaultdict[str, set[EventQueue]] = defaultdict(set)
        self._is_listening = asyncio.Event()

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnect())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def open_stream(self, topic: str) -> EventSourceResponse:
        """Return a stream that sends `ready` once subscribed, then the events of `topic`."""
        try:
            await asyncio.wait_for(self._is_listening.wait(), CONNECT_TIMEOUT_SECONDS)
        except TimeoutError:
            raise UnavailableError("The event listener has no database connection") from None
        return EventSourceResponse(
            self._read_events(topic), ping=PING_INTERVAL_SECONDS, send_timeout=SEND_TIMEOUT_SECONDS
        )

    async def _read_events(self, topic: str) -> AsyncIterator[bytes]:
        queue = EventQueue()
        self._queues[topic].add(queue)
        try:
            yield ServerSentEvent("{}", event="ready").encode()
            while self._is_listening.is_set() and (event := await queue.get()) is not None:
                yield event
        finally:
            self._queues[topic].discard(queue)
            if not self._queues[topic]:
                del self._queues[topic]

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._listen_for_notifications()
            except psycopg.Error as error:
                logger.warning("Event listener disconnected: %s", type(error).__name__)
            self._is_listening.clear()
            for queues in self._queues.values():
                for queue in queues:
                    queue.put_nowait(None)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_for_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=PING_INTERVAL_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._is_listening.set()
            async for notification in connection.notifies():
                self._dispatch_event(notification.payload)

    def _dispatch_event(self, payload: str) -> None:
        message = json.loads(payload)
        event = ServerSentEvent(json.dumps(message["data"]), event=message["name"]).encode()
        for queue in self._queues.get(message["topic"], ()):
            if queue.qsize() < MAX_QUEUED_EVENTS:
                queue.put_nowait(event)
            elif queue.qsize() == MAX_QUEUED_EVENTS:
                queue.put_nowait(None)


async def get_event_broker(request: Request) -> EventBroker:
    broker: EventBroker = request.app.state.event_broker
    return broker


EventBrokerDependency = Annotated[EventBroker, Depends(get_event_broker)]
