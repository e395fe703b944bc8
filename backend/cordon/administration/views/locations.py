from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from cordon.administration.selectors import locations as selectors
from cordon.administration.serializers.locations import (
    AdminLocationSerializer,
    AdminNewAreaSerializer,
    AdminNewZoneSerializer,
    AdminPlantDetailSerializer,
    AdminPlantSerializer,
    AdminZoneInputSerializer,
    AdminZoneSerializer,
    TimeZoneSerializer,
)
from cordon.administration.services import locations as services
from cordon.administration.views.base import AdminView, validate_patch
from cordon.common.serializers import validate_input
from cordon.locations.models import Area, Plant, Zone


def _respond_with_plant(plant_id: UUID, status_code: int = status.HTTP_200_OK) -> Response:
    plant = get_object_or_404(selectors.list_plants_with_zones(), id=plant_id)
    return Response(AdminPlantDetailSerializer(plant).data, status_code)


def _respond_with_zone(zone_id: UUID, status_code: int = status.HTTP_200_OK) -> Response:
    zone = get_object_or_404(selectors.list_zones(), id=zone_id)
    return Response(AdminZoneSerializer(zone).data, status_code)


class PlantListView(AdminView):
    @extend_schema(operation_id="listPlants", responses=AdminPlantSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(AdminPlantSerializer(selectors.list_plants(), many=True).data)

    @extend_schema(
        operation_id="createPlant",
        request=AdminPlantSerializer,
        responses={201: AdminPlantDetailSerializer},
    )
    def post(self, request: Request) -> Response:
        values = validate_input(AdminPlantSerializer, request.data)
        plant = services.create_plant(actor=self.actor, values=values)
        return _respond_with_plant(plant.id, status.HTTP_201_CREATED)


class PlantView(AdminView):
    @extend_schema(operation_id="getPlant", responses=AdminPlantDetailSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return _respond_with_plant(id)

    @extend_schema(
        operation_id="updatePlant",
        request=AdminPlantSerializer,
        responses=AdminPlantDetailSerializer,
    )
    def patch(self, request: Request, id: UUID) -> Response:
        values = validate_patch(AdminPlantSerializer, request)
        services.update_location(actor=self.actor, model=Plant, location_id=id, values=values)
        return _respond_with_plant(id)

    @extend_schema(operation_id="deletePlant", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.delete_location(actor=self.actor, model=Plant, location_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class AreaListView(AdminView):
    @extend_schema(
        operation_id="createArea",
        request=AdminNewAreaSerializer,
        responses={201: AdminLocationSerializer},
    )
    def post(self, request: Request) -> Response:
        values = validate_input(AdminNewAreaSerializer, request.data)
        plant_id = values.pop("plant_id")
        area = services.create_area(actor=self.actor, plant_id=plant_id, values=values)
        return Response(AdminLocationSerializer(area).data, status.HTTP_201_CREATED)


class AreaView(AdminView):
    @extend_schema(
        operation_id="updateArea",
        request=AdminLocationSerializer,
        responses=AdminLocationSerializer,
    )
    def patch(self, request: Request, id: UUID) -> Response:
        values = validate_patch(AdminLocationSerializer, request)
        services.update_location(actor=self.actor, model=Area, location_id=id, values=values)
        return Response(AdminLocationSerializer(get_object_or_404(Area, id=id)).data)

    @extend_schema(operation_id="deleteArea", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.delete_location(actor=self.actor, model=Area, location_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ZoneListView(AdminView):
    @extend_schema(
        operation_id="createZone",
        request=AdminNewZoneSerializer,
        responses={201: AdminZoneSerializer},
    )
    def post(self, request: Request) -> Response:
        values = validate_input(AdminNewZoneSerializer, request.data)
        area_id = values.pop("area_id")
        zone = services.create_zone(actor=self.actor, area_id=area_id, values=values)
        return _respond_with_zone(zone.id, status.HTTP_201_CREATED)


class ZoneView(AdminView):
    @extend_schema(operation_id="getZone", responses=AdminZoneSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return _respond_with_zone(id)

    @extend_schema(
        operation_id="updateZone", request=AdminZoneInputSerializer, responses=AdminZoneSerializer
    )
    def patch(self, request: Request, id: UUID) -> Response:
        values = validate_patch(AdminZoneInputSerializer, request)
        services.update_location(actor=self.actor, model=Zone, location_id=id, values=values)
        return _respond_with_zone(id)

    @extend_schema(operation_id="deleteZone", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.delete_location(actor=self.actor, model=Zone, location_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ZoneQrTokenView(AdminView):
    @extend_schema(operation_id="replaceZoneQrToken", request=None, responses=AdminZoneSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        services.replace_qr_token(actor=self.actor, zone_id=id)
        return _respond_with_zone(id)


class TimeZoneListView(AdminView):
    @extend_schema(operation_id="listTimeZones", responses=TimeZoneSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(TimeZoneSerializer(selectors.list_time_zones(), many=True).data)
