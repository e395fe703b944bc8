from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cordon.accounts.authentication import get_request_user
from cordon.accounts.serializers import (
    PasskeyAssertionSerializer,
    PasskeyCeremonySerializer,
    PasskeyRegistrationSerializer,
    PasskeySerializer,
    SignInSerializer,
)
from cordon.accounts.services.passkeys import (
    finish_assertion,
    finish_registration,
    start_assertion,
    start_registration,
)
from cordon.accounts.views.base import SignInView, create_session_response
from cordon.common.serializers import validate_input


class PasskeyListView(APIView):
    @extend_schema(operation_id="listPasskeys", responses=PasskeySerializer(many=True))
    def get(self, request: Request) -> Response:
        passkeys = get_request_user(request).passkeys.order_by("created_at")
        return Response(PasskeySerializer(passkeys, many=True).data)


class PasskeyDetailView(APIView):
    @extend_schema(operation_id="deletePasskey", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        get_object_or_404(get_request_user(request).passkeys, id=id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class RegistrationOptionsView(APIView):
    @extend_schema(
        operation_id="startPasskeyRegistration", request=None, responses=PasskeyCeremonySerializer
    )
    def post(self, request: Request) -> Response:
        ceremony = start_registration(user=get_request_user(request))
        return Response(PasskeyCeremonySerializer(ceremony).data)


class RegistrationView(APIView):
    @extend_schema(
        operation_id="registerPasskey",
        request=PasskeyRegistrationSerializer,
        responses={201: PasskeySerializer},
    )
    def post(self, request: Request) -> Response:
        registration = validate_input(PasskeyRegistrationSerializer, request.data)
        passkey = finish_registration(user=get_request_user(request), **registration)
        return Response(PasskeySerializer(passkey).data, status=status.HTTP_201_CREATED)


class AssertionOptionsView(SignInView):
    @extend_schema(
        operation_id="startPasskeyAssertion", request=None, responses=PasskeyCeremonySerializer
    )
    def post(self, request: Request) -> Response:
        return Response(PasskeyCeremonySerializer(start_assertion()).data)


class AssertionView(SignInView):
    @extend_schema(
        operation_id="assertPasskey", request=PasskeyAssertionSerializer, responses=SignInSerializer
    )
    def post(self, request: Request) -> Response:
        user = finish_assertion(**validate_input(PasskeyAssertionSerializer, request.data))
        return create_session_response(user)
