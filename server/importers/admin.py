"""Lets an operator correct a fact or curate a waypoint. Both survive later imports."""

from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils import timezone

from importers.models import Correction, LinkCheck
from importers.normalization.text import MAX_URL_LENGTH
from importers.resolution.corrections import get_correctable_fields, parse_correction
from importers.resolution.resolver import resolve_places
from importers.waypoints import load_full_line, locate_waypoints
from places.models import DataSource, FactSource, LongTrailPoint, Place

MAX_CURATED_OFFSET_M = 80_000
SOURCE_URL_FIELD = forms.URLField(required=False, max_length=MAX_URL_LENGTH, assume_scheme="https")


class ReadOnlyMixin:
    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False


class CorrectionForm(forms.ModelForm[Correction]):
    source_url = SOURCE_URL_FIELD

    def __init__(self, *args: Any, place_kind: str, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.place_kind = place_kind
        names = ["", *sorted(get_correctable_fields(place_kind))]
        self.fields["field"] = forms.ChoiceField(
            label="Fact", choices=[(name, name) for name in names]
        )

    def clean_value(self) -> str:
        value: str = self.cleaned_data["value"]
        if fact_name := self.cleaned_data.get("field"):
            parse_correction(self.place_kind, fact_name, value)
        return value


class CorrectionFormSet(forms.BaseInlineFormSet[Correction, Place, forms.ModelForm[Correction]]):
    def get_form_kwargs(self, index: int | None) -> dict[str, Any]:
        return {"place_kind": self.instance.kind}


class CorrectionInline(admin.StackedInline[Correction, Place]):
    model = Correction
    form = CorrectionForm
    formset = CorrectionFormSet
    extra = 0


class FactSourceInline(ReadOnlyMixin, admin.TabularInline[FactSource, Place]):
    model = FactSource
    fields = ["field", "source_name", "method", "checked_at"]


@admin.register(Place)
class PlaceAdmin(admin.ModelAdmin[Place]):
    """Imports own a place's columns, so it is edited only through its corrections."""

    list_display = ["name", "kind", "area_name", "state_code", "removed_at"]
    list_filter = ["kind"]
    search_fields = ["name", "id"]
    fields = readonly_fields = ("id", "name", "kind", "area_name", "agency_url", "updated_at")
    inlines = [CorrectionInline, FactSourceInline]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Place]:
        return super().get_queryset(request).defer("geometry")

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Place | None = None) -> bool:
        return False

    def save_model(self, request: HttpRequest, obj: Place, form: Any, change: bool) -> None:
        """Saving the loaded row could overwrite what an import has written since."""

    def save_related(self, request: HttpRequest, form: Any, formsets: Any, change: bool) -> None:
        super().save_related(request, form, formsets, change)
        resolve_places([form.instance.id])


class WaypointForm(forms.ModelForm[LongTrailPoint]):
    source_url = SOURCE_URL_FIELD
    lon = forms.FloatField(label="Longitude", min_value=-180, max_value=180)
    lat = forms.FloatField(label="Latitude", min_value=-90, max_value=90)

    def clean(self) -> None:
        if self.errors:
            return
        point = self.instance
        point.lon, point.lat = self.cleaned_data["lon"], self.cleaned_data["lat"]
        locate_waypoints(load_full_line(self.cleaned_data["long_trail"]), [point])
        if point.offset_m > MAX_CURATED_OFFSET_M:
            raise forms.ValidationError(
                f"This point is {point.offset_m / 1000:,.0f} km from the trail. "
                "Check its coordinates."
            )


@admin.register(LongTrailPoint)
class WaypointAdmin(admin.ModelAdmin[LongTrailPoint]):
    form = WaypointForm
    list_display = ["name", "long_trail", "category", "mile_from_start", "is_curated", "is_hidden"]
    list_filter = ["long_trail", "category", "is_curated"]
    list_select_related = ()
    search_fields = ["name"]
    readonly_fields = ["mile_from_start", "offset_m", "is_curated"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[LongTrailPoint]:
        # A join would repeat the trail's whole line on every row.
        return super().get_queryset(request).prefetch_related("long_trail")

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        """The next import would restore a deleted point, so a point is hidden instead."""
        return False

    def save_model(
        self, request: HttpRequest, obj: LongTrailPoint, form: Any, change: bool
    ) -> None:
        obj.is_curated = True
        obj.save()
        Place.objects.filter(id=obj.long_trail_id).update(updated_at=timezone.now())


@admin.register(DataSource)
class DataSourceAdmin(ReadOnlyMixin, admin.ModelAdmin[DataSource]):
    list_display = ["key", "name", "record_count", "checked_at"]


@admin.register(LinkCheck)
class LinkCheckAdmin(ReadOnlyMixin, admin.ModelAdmin[LinkCheck]):
    list_display = ["url", "checked_at", "error"]
