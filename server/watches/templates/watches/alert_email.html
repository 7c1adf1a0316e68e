{% extends "accounts/base_email.html" %}
{% block heading %}{{ subject }}{% endblock %}
{% block content %}
  <p style="margin: 0 0 16px; color: #59625b">For your stay from {{ watch.date_from|date:"D, M j" }} to {{ watch.date_to|date:"D, M j" }}. Nothing is held for you, and openings go fast.</p>
  <table width="100%" cellpadding="0" cellspacing="0" style="text-align: left">
    <tr style="color: #59625b; font-size: 13px">
      <th style="padding: 0 16px 6px 0">Site</th>
      <th style="padding: 0 0 6px">Open nights</th>
    </tr>
    {% for site in sites %}
      <tr>
        <td style="padding: 10px 16px 10px 0; border-top: 1px solid #e2e5df; color: #8a5a2b; font-weight: 700; vertical-align: top">{{ site.code }}</td>
        <td style="padding: 10px 0; border-top: 1px solid #e2e5df">
          {% for night in site.nights %}<span style="white-space: nowrap">{{ night|date:"D, M j" }}</span>{% if not forloop.last %} · {% endif %}{% endfor %}
        </td>
      </tr>
    {% endfor %}
  </table>
  {% if unlisted_site_count %}<p style="margin: 8px 0 0">And {{ unlisted_site_count }} more.</p>{% endif %}
  {% if booking_url %}<a href="{{ booking_url }}" style="display: block; margin-top: 16px; padding: 14px; border-radius: 26px; background: #2e7d32; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">Book now</a>{% endif %}
  <p style="margin: 12px 0 0; color: #59625b; font-size: 13px; text-align: center">{{ source_name }} · Found {{ found_at }}</p>
{% endblock %}
{% block footer %}We’ll keep watching, and email you at most once every 6 hours. <a href="{{ stop_url }}" style="color: #2e7d32">Stop this alert</a>{% endblock %}
