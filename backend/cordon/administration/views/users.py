from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from cordon.accounts.models import User
from cordon.administration.selectors.users import list_assigned_open_hazards, search_users
from cordon.administration.serializers.users import (
    AdminUserInputSerializer,
    AdminUserPageSerializer,
    AdminUserQuerySerializer,
    AdminUserSerializer,
    AssignedHazardSerializer,
    ReassignmentSerializer,
)
from cordon.administration.services.reassignment import reassign_open_hazards
from cordon.administration.services.users import create_user, delete_user, update_user
from cordon.administration.views.base import AdminView, select_page, validate_patch
from cordon.common.serializers import validate_input


def _respond_with_user(user_id: UUID, status_code: int = status.HTTP_200_OK) -> Response:
    return Response(AdminUserSerializer(get_object_or_404(User, id=user_id)).data, status_code)


class UserListView(AdminView):
    @extend_schema(
        operation_id="listUsers",
        parameters=[AdminUserQuerySerializer],
        responses=AdminUserPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(AdminUserQuerySerializer, request.query_params)
        offset = query.pop("offset")
        return Response(AdminUserPageSerializer(select_page(search_users(**query), offset)).data)

    @extend_schema(
        operation_id="createUser",
        request=AdminUserInputSerializer,
        responses={201: AdminUserSerializer},
    )
    def post(self, request: Request) -> Response:
        values = validate_input(AdminUserInputSerializer, request.data)
        user_id = create_user(actor=self.actor, values=values)
        return _respond_with_user(user_id, status.HTTP_201_CREATED)


class UserView(AdminView):
    @extend_schema(operation_id="getUser", responses=AdminUserSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return _respond_with_user(id)

    @extend_schema(
        operation_id="updateUser", request=AdminUserInputSerializer, responses=AdminUserSerializer
    )
    def patch(self, request: Request, id: UUID) -> Response:
        values = validate_patch(AdminUserInputSerializer, request)
        update_user(actor=self.actor, user_id=id, values=values)
        return _respond_with_user(id)

    @extend_schema(operation_id="deleteUser", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        delete_user(actor=self.actor, user_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class UserHazardsView(AdminView):
    @extend_schema(
        operation_id="listUserOpenHazards", responses=AssignedHazardSerializer(many=True)
    )
    def get(self, request: Request, id: UUID) -> Response:
        hazards = list_assigned_open_hazards(get_object_or_404(User, id=id).id)
        return Response(AssignedHazardSerializer(hazards, many=True).data)


class UserReassignmentView(AdminView):
    @extend_schema(
        operation_id="reassignUserHazards",
        request=ReassignmentSerializer,
        responses=AdminUserSerializer,
    )
    def post(self, request: Request, id: UUID) -> Response:
        values = validate_input(ReassignmentSerializer, request.data)
        reassign_open_hazards(
            actor=self.actor,
            user_id=id,
            assignee_ids_by_plant_id={
                assignment["plant_id"]: assignment["assignee_id"]
                for assignment in values["assignments"]
            },
            should_deactivate=values["deactivate"],
        )
        return _respond_with_user(id)
