import tempfile

from django.http import FileResponse
from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.schema import describe_errors
from accounts.views import PrivateAPIView
from common.serializers import validate_input
from sync.changes import read_change_page
from sync.export import write_export
from sync.serializers import ChangePageSerializer, CursorSerializer, ExportPartSerializer


@method_decorator(gzip_page, name="dispatch")
class ChangeListView(PrivateAPIView):
    @extend_schema(
        operation_id="listChanges",
        parameters=[CursorSerializer],
        responses={200: ChangePageSerializer, **describe_errors(400, 401)},
    )
    def get(self, request: Request) -> Response:
        """Return the account's records that changed after `cursor`, oldest change first."""
        cursor = validate_input(CursorSerializer, request.query_params)["cursor"]
        return Response(read_change_page(self.user, cursor))


class ExportView(PrivateAPIView):
    @extend_schema(
        operation_id="exportAccount",
        parameters=[ExportPartSerializer],
        responses={(200, "application/zip"): OpenApiTypes.BINARY, **describe_errors(400, 401)},
    )
    def get(self, request: Request) -> FileResponse:
        """Return all of the account's records, with up to 50 of its photos per `part`."""
        part_number = validate_input(ExportPartSerializer, request.query_params)["part"]
        output_file = tempfile.TemporaryFile()  # noqa: SIM115 (FileResponse closes it)
        write_export(self.user, part_number, output_file)
        output_file.seek(0)
        return FileResponse(output_file, as_attachment=True, filename="tarnway-account.zip")
