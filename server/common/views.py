from django.db import DatabaseError, connection
from django.http import HttpRequest, JsonResponse
from django.utils.decorators import method_decorator
from django.views.decorators.cache import never_cache
from django.views.decorators.gzip import gzip_page
from rest_framework.permissions import AllowAny
from rest_framework.views import APIView


@method_decorator(gzip_page, name="dispatch")
class PublicAPIView(APIView):
    """An endpoint whose response is the same for guests and signed-in users."""

    authentication_classes = []
    permission_classes = [AllowAny]


@never_cache
def check_health(request: HttpRequest) -> JsonResponse:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError:
        return JsonResponse({"database": "unreachable"}, status=503)
    return JsonResponse({"database": "ok"})
