from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cordon.accounts.authentication import get_request_user
from cordon.accounts.serializers import CurrentUserSerializer, PreferencesSerializer
from cordon.common.serializers import validate_input


class CurrentUserView(APIView):
    @extend_schema(operation_id="getCurrentUser", responses=CurrentUserSerializer)
    def get(self, request: Request) -> Response:
        return Response(CurrentUserSerializer(request.user).data)

    @extend_schema(
        operation_id="updatePreferences",
        request=PreferencesSerializer,
        responses=CurrentUserSerializer,
    )
    def patch(self, request: Request) -> Response:
        user = get_request_user(request)
        preferences = validate_input(PreferencesSerializer, request.data)
        for field_name, value in preferences.items():
            setattr(user, field_name, value)
        user.save(update_fields=preferences)
        return Response(CurrentUserSerializer(user).data)
