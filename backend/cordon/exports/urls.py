from django.urls import path

from cordon.exports.views import HazardCsvView, HazardPdfView, HazardXlsxView

urlpatterns = [
    path("exports/hazards.csv", HazardCsvView.as_view()),
    path("exports/hazards.xlsx", HazardXlsxView.as_view()),
    path("exports/hazards/<uuid:id>.pdf", HazardPdfView.as_view()),
]
