"""The files by which iOS and Android let the app use this domain's passkeys and links."""

from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from cordon.accounts.views.base import AnonymousView


class AppleAssociationView(AnonymousView):
    @extend_schema(operation_id="getAppleAssociation", responses={200: {"type": "object"}})
    def get(self, request: Request) -> Response:
        app_ids = (
            [f"{settings.IOS_TEAM_ID}.{settings.IOS_BUNDLE_ID}"] if settings.IOS_TEAM_ID else []
        )
        link_patterns = [{"/": "/z/*"}, {"/": "/h/*"}]
        return Response(
            {
                "applinks": {"details": [{"appIDs": app_ids, "components": link_patterns}]},
                "webcredentials": {"apps": app_ids},
            }
        )


class AndroidAssociationView(AnonymousView):
    @extend_schema(
        operation_id="getAndroidAssociation",
        responses={200: {"type": "array", "items": {"type": "object"}}},
    )
    def get(self, request: Request) -> Response:
        statement = {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": settings.ANDROID_PACKAGE_NAME,
                "sha256_cert_fingerprints": settings.ANDROID_CERTIFICATE_FINGERPRINTS,
            },
        }
        return Response([statement] if settings.ANDROID_PACKAGE_NAME else [])
