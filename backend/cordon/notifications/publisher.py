"""Publishes socket messages and task requests to Redis without blocking the caller.

Everything published is a hint to read the database, so duplicates are merged and a failure is
only logged: beat restarts delivery, and phones pull on a timer.
"""

import asyncio
import logging
import threading
import time
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field
from typing import NamedTuple

from asgiref.sync import async_to_sync
from celery import current_app, signature
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

logger = logging.getLogger(__name__)

MIN_FLUSH_INTERVAL_SECONDS = 0.25
SEND_TIMEOUT_SECONDS = 5


class GroupMessage(NamedTuple):
    group_name: str
    # The name of the consumer method that handles it.
    type: str


@dataclass
class Batch:
    task_names: set[str] = field(default_factory=set)
    messages: set[GroupMessage] = field(default_factory=set)


class BackgroundPublisher:
    """Merges the batches of one process and flushes them from a single thread."""

    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._pending: Batch | None = None
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="publisher")
        # The channel layer keeps one Redis connection per event loop, so the loop is reused.
        self._runner = asyncio.Runner()

    def add_batch(self, batch: Batch) -> None:
        with self._lock:
            if self._pending is None:
                self._pending = Batch()
                self._executor.submit(self._flush_pending)
            self._pending.task_names |= batch.task_names
            self._pending.messages |= batch.messages

    def _flush_pending(self) -> None:
        with self._lock:
            batch, self._pending = self._pending or Batch(), None
        queue_tasks(batch.task_names)
        self._runner.run(send_messages(batch.messages))
        time.sleep(MIN_FLUSH_INTERVAL_SECONDS)


_background_publisher = BackgroundPublisher()


def publish_on_commit(
    *, task_names: Iterable[str] = (), messages: Iterable[GroupMessage] = ()
) -> None:
    batch = Batch(set(task_names), set(messages))
    transaction.on_commit(lambda: publish_batch(batch), robust=True)


def publish_batch(batch: Batch) -> None:
    if current_app.conf.task_always_eager:
        # No broker to wait for, and an eager task belongs on the caller's database connection.
        queue_tasks(batch.task_names)
        async_to_sync(send_messages)(batch.messages)
    else:
        _background_publisher.add_batch(batch)


def queue_tasks(task_names: Iterable[str]) -> None:
    for task_name in task_names:
        try:
            signature(task_name).apply_async(retry=False)
        except Exception as error:
            logger.warning("Could not queue task %s: %r", task_name, error)


async def send_messages(messages: Iterable[GroupMessage]) -> None:
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    try:
        for message in messages:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await channel_layer.group_send(message.group_name, {"type": message.type})
    except Exception as error:
        logger.warning("Could not send socket messages: %r", error)
