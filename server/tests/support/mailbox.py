import re
import socket
from contextlib import contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message


class Mailbox(Message):
    def __init__(self, port):
        super().__init__()
        self.port = port
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)

    def get_last_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_payload()).group()


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_mailbox():
    mailbox = Mailbox(find_free_port())
    controller = Controller(mailbox, hostname="127.0.0.1", port=mailbox.port, ready_timeout=30)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
