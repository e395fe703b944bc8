"""A TCP proxy that simulates an outage of a shared service without stopping the service."""

import select
import socket
import threading
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer

from cordon_dev.deployment.processes import LOOPBACK_HOST
from cordon_dev.deployment.waiting import wait_until

POLL_INTERVAL_SECONDS = 0.05
BUFFER_SIZE = 65536


class TcpProxy(ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = 128

    def __init__(self, target_address: tuple[str, int]) -> None:
        super().__init__((LOOPBACK_HOST, 0), ForwardingHandler)
        self.target_address = target_address
        self.outage = threading.Event()
        self.connections: set[socket.socket] = set()

    @contextmanager
    def simulate_outage(self) -> Iterator[None]:
        """Drop every open connection, and each new one, until the block ends."""
        self.outage.set()
        try:
            wait_until(lambda: not self.connections, "the proxied connections to close")
            yield
        finally:
            self.outage.clear()


class ForwardingHandler(BaseRequestHandler):
    server: TcpProxy

    def setup(self) -> None:
        self.server.connections.add(self.request)

    def finish(self) -> None:
        self.server.connections.remove(self.request)

    def handle(self) -> None:
        with suppress(OSError), socket.create_connection(self.server.target_address) as target:
            peers = {self.request: target, target: self.request}
            for peer in peers:
                peer.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
            while not self.server.outage.is_set():
                readable, _, _ = select.select(list(peers), [], [], POLL_INTERVAL_SECONDS)
                for source in readable:
                    data = source.recv(BUFFER_SIZE)
                    if not data or self.server.outage.is_set():
                        return
                    peers[source].sendall(data)
