from dataclasses import asdict
from datetime import timedelta

from django.conf import settings
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from cordon.accounts.models import User
from cordon.accounts.serializers import SignInSerializer
from cordon.accounts.services.sessions import start_session
from cordon.accounts.services.throttling import enforce_rate_limit


class AnonymousView(APIView):
    authentication_classes = ()
    permission_classes = (AllowAny,)


class SignInView(AnonymousView):
    """Limits requests per IP address, generously, because a whole shift shares one NAT."""

    def check_throttles(self, request: Request) -> None:
        enforce_rate_limit(
            # get_ident trusts X-Forwarded-For only as far as NUM_PROXIES.
            key=BaseThrottle().get_ident(request),
            request_limit=settings.SIGN_IN_REQUESTS_PER_IP_PER_15_MINUTES,
            duration=timedelta(minutes=15),
        )


def create_session_response(user: User) -> Response:
    return Response(SignInSerializer({**asdict(start_session(user=user)), "user": user}).data)
