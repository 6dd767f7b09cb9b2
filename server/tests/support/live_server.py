import socket
import threading
from contextlib import contextmanager

import httpx2
import uvicorn


@contextmanager
def run_live_server(app):
    """Serve `app` on a free loopback port, and yield its address."""
    config = uvicorn.Config(app, log_config=None, access_log=False, timeout_graceful_shutdown=1)
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=[[listener]])
        thread.start()
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            thread.join()


def parse_events(lines):
    for line in lines:
        if line.startswith("event: "):
            yield line.removeprefix("event: "), next(lines).removeprefix("data: ")


@contextmanager
def open_event_stream(url, headers=None):
    """Yield an iterator of (name, data) events, once the stream is subscribed."""
    with httpx2.stream("GET", url, headers=headers, timeout=10) as response:
        events = parse_events(response.raise_for_status().iter_lines())
        assert next(events)[0] == "ready"
        yield events
