import pytest

from cordon.notifications.selectors import PAGE_SIZE
from cordon.notifications.tests.factories import NotificationFactory


@pytest.fixture
def client(user, create_client):
    return create_client(user)


def list_ids(page):
    return [int(notification["id"]) for notification in page["notifications"]]


def list_unread(user):
    return list(user.notifications.filter(is_read=False).order_by("id"))


def test_list_holds_only_own_notifications(user, client):
    own_notification = NotificationFactory(user=user)
    NotificationFactory()

    assert list_ids(client.get("/notifications").json()) == [own_notification.id]


def test_pages_cover_everything_newest_first(user, client):
    notifications = NotificationFactory.create_batch(PAGE_SIZE + 2, user=user)

    first_page = client.get("/notifications").json()
    last_page = client.get("/notifications", {"cursor": first_page["nextCursor"]}).json()

    assert list_ids(first_page) + list_ids(last_page) == [row.id for row in reversed(notifications)]
    assert last_page["nextCursor"] is None


def test_unread_count_covers_all_pages(user, client):
    NotificationFactory.create_batch(PAGE_SIZE + 2, user=user)
    NotificationFactory(user=user, is_read=True)

    assert client.get("/notifications").json()["unreadCount"] == PAGE_SIZE + 2


def test_list_uses_requested_language(user, client):
    NotificationFactory(user=user, type="comment")

    page = client.get("/notifications", {"language": "es"}).json()

    assert page["notifications"][0]["title"] == "Nuevo comentario"


@pytest.mark.parametrize("cursor", ["abc", "-1", "9" * 30])
def test_invalid_cursor_is_refused(client, cursor):
    response = client.get("/notifications", {"cursor": cursor})

    assert (response.status_code, list(response.json()["error"]["fields"])) == (422, ["cursor"])


def test_mark_read_by_id(user, client):
    older, newer = NotificationFactory.create_batch(2, user=user)

    client.post("/notifications/read", {"ids": [str(newer.id)]})

    assert list_unread(user) == [older]


def test_mark_all_read_leaves_later_notification_unread(user, client):
    _, last_seen, unseen = NotificationFactory.create_batch(3, user=user)

    client.post("/notifications/read", {"upToId": str(last_seen.id)})

    assert list_unread(user) == [unseen]


def test_mark_read_ignores_notifications_of_other_users(client):
    notification = NotificationFactory()

    client.post("/notifications/read", {"ids": [notification.id], "upToId": notification.id})

    assert list_unread(notification.user) == [notification]
