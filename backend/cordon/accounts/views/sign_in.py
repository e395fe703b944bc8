from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from cordon.accounts.serializers import (
    EmailAddressSerializer,
    RefreshTokenSerializer,
    SignInCodeSerializer,
    SignInSerializer,
    TokenPairSerializer,
)
from cordon.accounts.services.sessions import end_session, refresh_session
from cordon.accounts.services.sign_in_codes import send_sign_in_code, verify_sign_in_code
from cordon.accounts.views.base import AnonymousView, SignInView, create_session_response
from cordon.common.serializers import ErrorResponseSerializer, validate_input


class RequestCodeView(SignInView):
    @extend_schema(
        operation_id="requestCode",
        request=EmailAddressSerializer,
        responses={204: None, 503: ErrorResponseSerializer},
    )
    def post(self, request: Request) -> Response:
        send_sign_in_code(**validate_input(EmailAddressSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyCodeView(SignInView):
    @extend_schema(
        operation_id="verifyCode", request=SignInCodeSerializer, responses=SignInSerializer
    )
    def post(self, request: Request) -> Response:
        user = verify_sign_in_code(**validate_input(SignInCodeSerializer, request.data))
        return create_session_response(user)


class RefreshView(AnonymousView):
    @extend_schema(
        operation_id="refreshSession", request=RefreshTokenSerializer, responses=TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        tokens = refresh_session(**validate_input(RefreshTokenSerializer, request.data))
        return Response(TokenPairSerializer(tokens).data)


class SignOutView(AnonymousView):
    @extend_schema(operation_id="signOut", request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        end_session(**validate_input(RefreshTokenSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)
