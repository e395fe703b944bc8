from django.urls import path
from django.views.decorators.gzip import gzip_page
from django.views.decorators.http import conditional_page

from cordon.sync import views

urlpatterns = [
    path("reference", gzip_page(conditional_page(views.ReferenceView.as_view()))),
    path("sync/push", gzip_page(views.PushView.as_view())),
    path("sync/pull", gzip_page(views.PullView.as_view())),
    path("sync/open-summaries", gzip_page(conditional_page(views.OpenSummariesView.as_view()))),
    path("health", views.HealthView.as_view()),
]
