import queue
import threading

from cordon.notifications import publisher
from cordon.notifications.publisher import BackgroundPublisher, Batch

TIMEOUT_SECONDS = 30


def test_batches_added_while_broker_blocks_are_merged(monkeypatch):
    calls = queue.Queue()
    broker_responds = threading.Event()

    def queue_tasks(task_names):
        calls.put(task_names)
        broker_responds.wait(TIMEOUT_SECONDS)

    monkeypatch.setattr(publisher, "queue_tasks", queue_tasks)
    background_publisher = BackgroundPublisher()
    background_publisher.add_batch(Batch({"first"}))
    calls.get(timeout=TIMEOUT_SECONDS)

    for task_name in ("second", "third", "second"):
        background_publisher.add_batch(Batch({task_name}))
    broker_responds.set()

    assert calls.get(timeout=TIMEOUT_SECONDS) == {"second", "third"}
