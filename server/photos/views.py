from typing import Any
from uuid import UUID

from django.core.files.base import ContentFile
from django.db.models import Q
from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.exceptions import NotFound, ValidationError
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.schema import describe_errors
from photos.encoding import MAX_UPLOAD_BYTES, EncodedPhoto, InvalidPhotoError, encode_photo
from photos.models import Photo
from sync.record_views import RecordView

VARIANTS = EncodedPhoto._fields
NOT_FOUND_MESSAGE = "We couldn’t find that photo."


class PhotoRecordView(RecordView):
    @extend_schema(
        request={"application/octet-stream": OpenApiTypes.BINARY},
        parameters=[
            OpenApiParameter("reviewId"),
            OpenApiParameter("featureId"),
            OpenApiParameter("createdAt", OpenApiTypes.DATETIME, required=True),
        ],
    )
    def put(self, request: Request, record_id: str) -> Response:
        """Attach the JPEG, PNG or WebP image in the body to a review or a map feature."""
        try:
            photo = encode_photo(request.read(MAX_UPLOAD_BYTES + 1))
        except InvalidPhotoError as error:
            raise ValidationError(str(error)) from error
        files = {name: ContentFile(getattr(photo, name), f"{name}.jpg") for name in VARIANTS}
        return self.apply_mutation(
            lambda record: self.create_record(record, request.query_params, **files)
        )


class PhotoFileView(APIView):
    permission_classes = [AllowAny]

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        # An image loader's Accept header need not include the JSON of error responses.
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        operation_id="getPhotoFile",
        parameters=[OpenApiParameter("variant", location="path", enum=VARIANTS)],
        responses={(200, "image/jpeg"): OpenApiTypes.BINARY, **describe_errors(401, 404)},
    )
    def get(self, request: Request, photo_id: UUID, variant: str) -> FileResponse:
        """Return a photo of a visible review, or one of the caller's own."""
        is_readable = Q(review__is_hidden=False) | Q(user_id=request.user.pk)
        photo = Photo.objects.filter(is_readable, id=photo_id).first()
        if photo is None or variant not in VARIANTS:
            raise NotFound(NOT_FOUND_MESSAGE)
        file = getattr(photo, variant)
        # A phone retries a 5xx before it downloads its other photos, but skips a 404.
        if not file.storage.exists(file.name):
            raise NotFound(NOT_FOUND_MESSAGE)
        cache_control = "private, max-age=86400" if photo.review_id else "no-store"
        return FileResponse(
            file.open(),
            content_type="image/jpeg",
            headers={"Cache-Control": cache_control},
        )
