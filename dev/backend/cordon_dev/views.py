from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from cordon.accounts.models import normalize_email
from cordon.accounts.views.base import AnonymousView
from cordon.common.serializers import CamelCaseSerializer, validate_input
from cordon.escalations.services import run_sla_job
from cordon_dev.fake_push_gateway import sent_messages
from cordon_dev.isolated_sites import create_isolated_site
from cordon_dev.mail import sent_emails
from cordon_dev.storage import FailingStorage


class EmailListView(AnonymousView):
    def get(self, request: Request) -> Response:
        address = normalize_email(request.query_params.get("to", ""))
        return Response([email for email in sent_emails.copy() if address in ("", email["to"])])


class PushListView(AnonymousView):
    def get(self, request: Request) -> Response:
        return Response(
            [
                {
                    "userId": push.user_id,
                    "title": push.title,
                    "body": push.body,
                    "hazardId": push.hazard_id,
                }
                for push in sent_messages
            ]
        )


class SlaJobView(AnonymousView):
    def post(self, request: Request) -> Response:
        run_sla_job()
        return Response(status=status.HTTP_204_NO_CONTENT)


class StorageFailureSerializer(CamelCaseSerializer):
    failure_count = serializers.IntegerField(min_value=0)


class StorageFailureView(AnonymousView):
    def post(self, request: Request) -> Response:
        failure_count = validate_input(StorageFailureSerializer, request.data)["failure_count"]
        FailingStorage.remaining_failure_count = failure_count
        return Response(status=status.HTTP_204_NO_CONTENT)


class IsolatedSiteView(AnonymousView):
    def post(self, request: Request) -> Response:
        return Response(create_isolated_site(), status=status.HTTP_201_CREATED)
