from django.urls import path
from django.views.decorators.gzip import gzip_page

from cordon.hazards.views.hazards import HazardCountView, HazardDetailView, HazardListView
from cordon.hazards.views.photos import PhotoDownloadView, PhotoUploadView

urlpatterns = [
    path("hazards", gzip_page(HazardListView.as_view())),
    path("hazards/count", HazardCountView.as_view()),
    path("hazards/<uuid:id>", HazardDetailView.as_view()),
    path("photos", PhotoUploadView.as_view()),
    path("photos/<uuid:id>", PhotoDownloadView.as_view()),
]
