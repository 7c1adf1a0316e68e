from datetime import datetime

from django import template
from django.utils import dateformat, timezone
from django.utils.html import format_html

from live_shares.page_context import format_miles

register = template.Library()
register.filter(format_miles)


@register.filter
def format_elapsed(start_time: datetime) -> str:
    """Return the time since `start_time`, as "12 min", "2 h 41 min" or "3 days 4 h"."""
    total_minutes = max(int((timezone.now() - start_time).total_seconds() // 60), 0)
    hours, minutes = divmod(total_minutes, 60)
    if hours >= 48:
        return f"{hours // 24} days {hours % 24} h"
    if hours:
        return f"{hours} h {minutes} min"
    return f"{minutes} min" if minutes else "less than 1 min"


@register.filter
def render_time(value: datetime) -> str:
    """Return a time element in the hike's time zone. The page's script shows the viewer's."""
    text = dateformat.format(timezone.localtime(value), "M j, g:i A T")
    return format_html('<time datetime="{}">{}</time>', value.isoformat(timespec="seconds"), text)
