from django.urls import include, path

urlpatterns = [
    path("", include("cordon.accounts.urls")),
    path("", include("cordon.notifications.urls")),
    path("", include("cordon.hazards.urls")),
    path("", include("cordon.dashboard.urls")),
    path("", include("cordon.exports.urls")),
    path("", include("cordon.sync.urls")),
    path("", include("cordon.administration.urls")),
]

handler400 = "cordon.common.errors.handle_bad_request"
handler404 = "cordon.common.errors.handle_not_found"
handler500 = "cordon.common.errors.handle_server_error"
