from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from django.views.decorators.gzip import gzip_page
from django.views.decorators.http import require_safe

from accounts.link_pages import render_link_page
from live_shares.models import LiveShare
from live_shares.page_context import build_page_context


@require_safe
@gzip_page
def show_follower_page(request: HttpRequest, token: str) -> HttpResponse:
    share = LiveShare.objects.filter(token=token).first()
    if share is None:
        return render_link_page(request, "live_shares/unknown_page.html", {}, status=404)
    if share.stopped_at:
        return render_link_page(request, "live_shares/ended_page.html", {})
    context = build_page_context(share)
    with timezone.override(context["time_zone"]):
        return render_link_page(request, "live_shares/follower_page.html", context)
