import pytest

from cordon.notifications.models import NotificationType
from cordon.notifications.tests.factories import NotificationFactory
from cordon.notifications.texts import render_text


@pytest.mark.parametrize("language", ["es", "hi"])
@pytest.mark.parametrize("timer", ["ack", "close"])
@pytest.mark.parametrize("notification_type", NotificationType.values)
def test_every_type_is_translated(notification_type, timer, language):
    notification = NotificationFactory.build(type=notification_type, params__timer=timer)

    english, translated = render_text(notification, "en"), render_text(notification, language)

    assert translated.title != english.title
    assert translated.body != english.body
    assert "H-000123" in translated.body


def test_anonymous_actor_is_called_the_reporter():
    notification = NotificationFactory.build(type="comment")

    text = render_text(notification, "en")

    assert text.body == "The reporter commented on H-000123 in Boiler room."
