from django.urls import path

from cordon.notifications import views

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/read", views.MarkReadView.as_view()),
    path("devices", views.RegisterDeviceView.as_view()),
    path("devices/unregister", views.UnregisterDeviceView.as_view()),
]
