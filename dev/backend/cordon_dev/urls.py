from django.urls import include, path

from config.urls import handler400, handler404, handler500
from cordon_dev import views

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("dev/emails", views.EmailListView.as_view()),
    path("dev/pushes", views.PushListView.as_view()),
    path("dev/sla-job", views.SlaJobView.as_view()),
    path("dev/storage-failures", views.StorageFailureView.as_view()),
    path("dev/sites", views.IsolatedSiteView.as_view()),
    path("", include("config.urls")),
]
