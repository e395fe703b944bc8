from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cordon.accounts.authentication import get_request_user
from cordon.common.serializers import validate_input
from cordon.notifications.push.gateway import get_push_gateway
from cordon.notifications.selectors import count_unread_notifications, get_notification_page
from cordon.notifications.serializers import (
    DeviceSerializer,
    DeviceTokenSerializer,
    MarkReadSerializer,
    NotificationPageSerializer,
    NotificationQuerySerializer,
    build_notification_data,
)
from cordon.notifications.services import mark_notifications_read


class NotificationListView(APIView):
    @extend_schema(
        operation_id="listNotifications",
        parameters=[NotificationQuerySerializer],
        responses=NotificationPageSerializer,
    )
    def get(self, request: Request) -> Response:
        user = get_request_user(request)
        query = validate_input(NotificationQuerySerializer, request.query_params)
        language = query.get("language", user.language)
        page = get_notification_page(user_id=user.id, cursor=query.get("cursor"))
        body = {
            "notifications": [build_notification_data(row, language) for row in page.notifications],
            "next_cursor": page.next_cursor,
            "unread_count": count_unread_notifications(user_id=user.id),
        }
        return Response(NotificationPageSerializer(body).data)


class MarkReadView(APIView):
    @extend_schema(
        operation_id="markNotificationsRead", request=MarkReadSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        selection = validate_input(MarkReadSerializer, request.data)
        mark_notifications_read(user_id=get_request_user(request).id, **selection)
        return Response(status=status.HTTP_204_NO_CONTENT)


class RegisterDeviceView(APIView):
    @extend_schema(operation_id="registerDevice", request=DeviceSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        device = validate_input(DeviceSerializer, request.data)
        get_push_gateway().register(
            user_id=get_request_user(request).id,
            device_token=device["token"],
            platform=device["platform"],
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class UnregisterDeviceView(APIView):
    @extend_schema(
        operation_id="unregisterDevice", request=DeviceTokenSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        device = validate_input(DeviceTokenSerializer, request.data)
        get_push_gateway().unregister(
            user_id=get_request_user(request).id, device_token=device["token"]
        )
        return Response(status=status.HTTP_204_NO_CONTENT)
