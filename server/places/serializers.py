from typing import Any

from rest_framework import serializers

from common.serializers import GeometryField
from places.models import (
    AlertCategory,
    Amenity,
    AmenityStatus,
    Campground,
    CampgroundType,
    Campsite,
    CampsiteKind,
    Difficulty,
    FactSource,
    Hookup,
    LongTrailPoint,
    Park,
    ParkAlert,
    Place,
    PlaceKind,
    RouteType,
    Shade,
    Trail,
    WaypointCategory,
)
from tiles.serializers import HeroPictureField


class FactSourceSerializer(serializers.Serializer[FactSource]):
    field = serializers.CharField()
    sourceName = serializers.CharField(source="source_name")
    sourceUrl = serializers.CharField(source="source_url")
    method = serializers.CharField()
    checkedAt = serializers.DateTimeField(source="checked_at", allow_null=True)


class TrailSerializer(serializers.Serializer[Trail]):
    routeType = serializers.ChoiceField(RouteType.choices, source="route_type")
    isRouteCalculated = serializers.BooleanField(source="is_route_calculated")
    trailheadName = serializers.CharField(source="trailhead_name")
    lengthM = serializers.FloatField(source="length_m")
    gainM = serializers.FloatField(source="gain_m", allow_null=True)
    estMinutes = serializers.IntegerField(source="est_minutes", allow_null=True)
    difficulty = serializers.ChoiceField(Difficulty.choices, allow_null=True)
    dogsAllowed = serializers.BooleanField(source="dogs_allowed", allow_null=True)
    accessible = serializers.BooleanField(allow_null=True)
    profile = serializers.ListField(child=serializers.FloatField())
    # Optional, because a page that a phone has stored can lack it.
    distanceAnchors = serializers.ListField(
        source="distance_anchors",
        child=serializers.ListField(child=serializers.IntegerField()),
        required=False,
        help_text="For a simplified route, [vertex index across all lines, true meters] pairs.",
    )
    permitText = serializers.CharField(source="permit_text")
    permitUrl = serializers.CharField(source="permit_url")
    seasonText = serializers.CharField(source="season_text")
    conditionsText = serializers.CharField(source="conditions_text")


class AgencyPhotoSerializer(serializers.Serializer[Any]):
    url = serializers.CharField()
    title = serializers.CharField()
    credit = serializers.CharField()


class AmenitySerializer(serializers.Serializer[Any]):
    name = serializers.ChoiceField(Amenity.choices)
    status = serializers.ChoiceField(AmenityStatus.choices)


class CampsiteSerializer(serializers.Serializer[Campsite]):
    id = serializers.CharField()
    siteCode = serializers.CharField(source="site_code")
    loop = serializers.CharField()
    kind = serializers.ChoiceField(CampsiteKind.choices, allow_null=True)
    typeName = serializers.CharField(source="type_name")
    isGroup = serializers.BooleanField(source="is_group")
    hookups = serializers.ListField(child=serializers.ChoiceField(Hookup.choices))
    absentHookups = serializers.ListField(
        child=serializers.ChoiceField(Hookup.choices), source="absent_hookups"
    )
    priceUsd = serializers.FloatField(source="price_usd", allow_null=True)
    maxVehicleFt = serializers.IntegerField(source="max_vehicle_ft", allow_null=True)
    bookingUrl = serializers.CharField(source="booking_url")
    maxPeople = serializers.IntegerField(source="max_people", allow_null=True)
    shade = serializers.ChoiceField(Shade.choices, allow_null=True)
    petsAllowed = serializers.BooleanField(source="pets_allowed", allow_null=True)
    waterAvailable = serializers.BooleanField(source="water_available", allow_null=True)
    accessible = serializers.BooleanField(allow_null=True)
    photos = AgencyPhotoSerializer(many=True)


class CampgroundSerializer(serializers.Serializer[Campground]):
    type = serializers.ChoiceField(CampgroundType.choices, allow_null=True)
    priceUsd = serializers.FloatField(source="price_usd", allow_null=True)
    siteCount = serializers.IntegerField(source="site_count", allow_null=True)
    bookingUrl = serializers.CharField(source="booking_url")
    maxVehicleFt = serializers.IntegerField(source="max_vehicle_ft", allow_null=True)
    checkInTime = serializers.CharField(source="check_in_time")
    checkOutTime = serializers.CharField(source="check_out_time")
    feeText = serializers.CharField(source="fee_text")
    seasonText = serializers.CharField(source="season_text")
    closureText = serializers.CharField(source="closure_text")
    amenities = AmenitySerializer(many=True)
    photos = AgencyPhotoSerializer(many=True)
    sites = CampsiteSerializer(many=True)


class ParkAlertSerializer(serializers.Serializer[ParkAlert]):
    title = serializers.CharField()
    description = serializers.CharField()
    category = serializers.ChoiceField(AlertCategory.choices)
    url = serializers.CharField()


class ParkSerializer(serializers.Serializer[Park]):
    phone = serializers.CharField(source="place.agency_phone")
    website = serializers.CharField(source="place.agency_url")
    designation = serializers.CharField()
    areaAcres = serializers.IntegerField(source="area_acres", allow_null=True)
    feeText = serializers.CharField(source="fee_text")
    hoursText = serializers.CharField(source="hours_text")
    alerts = ParkAlertSerializer(source="place.alerts", many=True)
    memberEnvelope = GeometryField(
        source="place.member_envelope",
        allow_null=True,
        required=False,
        help_text="The box around the park's trails and campgrounds.",
    )


class LongTrailPointSerializer(serializers.Serializer[LongTrailPoint]):
    id = serializers.CharField()
    category = serializers.ChoiceField(WaypointCategory.choices)
    name = serializers.CharField()
    note = serializers.CharField()
    isSeasonal = serializers.BooleanField(source="is_seasonal", allow_null=True)
    lon = serializers.FloatField()
    lat = serializers.FloatField()
    mileFromStart = serializers.FloatField(source="mile_from_start")
    offsetM = serializers.FloatField(source="offset_m")
    sourceName = serializers.CharField(source="source_name")
    sourceUrl = serializers.CharField(source="source_url")
    checkedAt = serializers.DateTimeField(source="checked_at")


class LongTrailSerializer(serializers.Serializer[Place]):
    waypoints = LongTrailPointSerializer(many=True)

    def get_attribute(self, instance: Place) -> Place | None:
        return instance if instance.kind == PlaceKind.LONG_TRAIL else None


class DataSourceSerializer(serializers.Serializer[Any]):
    key = serializers.CharField()
    name = serializers.CharField()
    url = serializers.CharField()
    license = serializers.CharField()
    supplies = serializers.CharField()
    checkedAt = serializers.DateTimeField(source="checked_at")
    recordCount = serializers.IntegerField(source="record_count")


class PlaceSerializer(serializers.Serializer[Place]):
    id = serializers.CharField()
    kind = serializers.ChoiceField(PlaceKind.choices)
    name = serializers.CharField()
    areaName = serializers.CharField(source="area_name")
    parkId = serializers.CharField(source="park_id", allow_null=True)
    description = serializers.CharField()
    geometry = GeometryField()
    lon = serializers.FloatField(source="point.x")
    lat = serializers.FloatField(source="point.y")
    agencyName = serializers.CharField(source="agency_name")
    agencyUrl = serializers.CharField(source="agency_url")
    agencyPhone = serializers.CharField(source="agency_phone")
    stateCode = serializers.CharField(source="state_code")
    photoUrl = serializers.CharField(source="photo_url")
    photoCredit = serializers.CharField(source="photo_credit")
    picture = HeroPictureField(source="*")
    updatedAt = serializers.DateTimeField(source="updated_at")
    removedAt = serializers.DateTimeField(source="removed_at", allow_null=True)
    sources = FactSourceSerializer(many=True)
    trail = TrailSerializer(allow_null=True)
    campground = CampgroundSerializer(allow_null=True)
    park = ParkSerializer(source="park_facts", allow_null=True)
    longTrail = LongTrailSerializer(allow_null=True)
