from django.urls import path

from cordon.dashboard.views import DashboardView

urlpatterns = [path("dashboard", DashboardView.as_view())]
