from django.urls import path

from cordon.administration.views import (
    audit,
    imports,
    labels,
    link_pages,
    locations,
    settings,
    users,
)

urlpatterns = [
    path("admin/plants", locations.PlantListView.as_view()),
    path("admin/plants/<uuid:id>", locations.PlantView.as_view()),
    path("admin/plants/<uuid:id>/labels.pdf", labels.PlantLabelsView.as_view()),
    path("admin/areas", locations.AreaListView.as_view()),
    path("admin/areas/<uuid:id>", locations.AreaView.as_view()),
    path("admin/zones", locations.ZoneListView.as_view()),
    path("admin/zones/<uuid:id>", locations.ZoneView.as_view()),
    path("admin/zones/<uuid:id>/qr-token", locations.ZoneQrTokenView.as_view()),
    path("admin/zones/<uuid:id>/label.pdf", labels.ZoneLabelView.as_view()),
    path("admin/time-zones", locations.TimeZoneListView.as_view()),
    path("admin/users", users.UserListView.as_view()),
    path("admin/users/<uuid:id>", users.UserView.as_view()),
    path("admin/users/<uuid:id>/open-hazards", users.UserHazardsView.as_view()),
    path("admin/users/<uuid:id>/reassign", users.UserReassignmentView.as_view()),
    path("admin/sla-settings", settings.SlaSettingListView.as_view()),
    path("admin/sla-settings/<str:risk>", settings.SlaSettingView.as_view()),
    path("admin/setup-check", settings.SetupCheckView.as_view()),
    path("admin/audit-log", audit.AuditLogView.as_view()),
    path("admin/imports/<str:kind>", imports.ImportView.as_view()),
    path("admin/imports/<str:kind>/preview", imports.ImportPreviewView.as_view()),
    path("admin/imports/<str:kind>/template.<str:extension>", imports.ImportTemplateView.as_view()),
    path("z/<slug:qr_token>", link_pages.render_zone_page),
    path("h/<uuid:hazard_id>", link_pages.render_hazard_page),
]
