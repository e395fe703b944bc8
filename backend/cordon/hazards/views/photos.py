from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.exceptions import NotFound
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cordon.accounts.authentication import get_request_user
from cordon.common.serializers import CamelCaseSerializer, IdField, validate_input
from cordon.hazards.choices import PhotoKind
from cordon.hazards.models import Photo
from cordon.hazards.services.photos import upload_photo
from cordon.hazards.visibility import filter_visible_hazards


class PhotoUploadSerializer(CamelCaseSerializer):
    id = IdField()
    hazard_id = IdField()
    kind = serializers.ChoiceField(PhotoKind.values)
    file = serializers.FileField()


class UploadedPhotoSerializer(CamelCaseSerializer):
    remote_id = serializers.UUIDField()


class PhotoQuerySerializer(CamelCaseSerializer):
    size = serializers.ChoiceField(["full", "thumbnail"], required=False)


class PhotoUploadView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="uploadPhoto", request=PhotoUploadSerializer, responses=UploadedPhotoSerializer
    )
    def post(self, request: Request) -> Response:
        upload = validate_input(PhotoUploadSerializer, request.data)
        upload_photo(
            user=get_request_user(request),
            photo_id=upload["id"],
            hazard_id=upload["hazard_id"],
            kind=upload["kind"],
            content=upload["file"].read(),
        )
        return Response({"remoteId": upload["id"]})


class PhotoDownloadView(APIView):
    @extend_schema(
        operation_id="getPhoto",
        parameters=[PhotoQuerySerializer],
        responses={(200, "image/jpeg"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, id: UUID) -> HttpResponse:
        size = validate_input(PhotoQuerySerializer, request.query_params).get("size")
        visible_hazards = filter_visible_hazards(get_request_user(request))
        photo = Photo.objects.filter(id=id, hazard__in=visible_hazards).first()
        if photo is None:
            raise NotFound
        if photo.uploaded_at is None:
            raise NotFound("The photo has not been uploaded yet.", code="photo_not_uploaded")

        try:
            with (photo.thumbnail if size == "thumbnail" else photo.file).open() as file:
                return HttpResponse(file.read(), content_type="image/jpeg")
        except FileNotFoundError as error:
            raise NotFound("The photo's file is missing from the storage.") from error
