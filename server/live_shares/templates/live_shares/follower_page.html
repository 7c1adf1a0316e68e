{% extends "accounts/base_page.html" %}
{% load static follower_page %}
{% block title %}{{ share.title }}{% endblock %}
{% block subtitle %}{{ share.title }}{% endblock %}
{% block head %}
  <link rel="stylesheet" href="/map/maplibre/maplibre-gl.css">
  <link rel="stylesheet" href="{% static 'live_shares/followerPage.css' %}">
  <script type="module" src="{% static 'live_shares/followerPage.js' %}"></script>
  <noscript><meta http-equiv="refresh" content="50"></noscript>
{% endblock %}
{% block content %}
  <p id="refresh-failure" class="banner caution" role="alert" hidden>This page can’t reach Tarnway, so it may be out of date.</p>
  <div id="status" aria-live="polite">{% include "live_shares/status.html" %}</div>
  <figure {% if not geojson %}hidden{% endif %}>
    <div id="outline">
      <svg viewBox="0 0 390 240" role="img" aria-label="Outline of the planned route and check-ins, north up">
        <text x="12" y="20">↑ N</text>
        {% for shape in outline %}
          {% if shape.role == "route" %}
            <polyline points="{{ shape.points }}"/>
          {% else %}
            <circle class="{{ shape.role }}" cx="{{ shape.start.0 }}" cy="{{ shape.start.1 }}" r="{% if shape.role == 'latest' %}8{% elif shape.role == 'track' %}2{% else %}5{% endif %}"/>
          {% endif %}
        {% endfor %}
      </svg>
      {% if geojson %}{{ geojson|json_script:"geojson" }}{% endif %}
    </div>
    <div id="map"></div>
    <figcaption id="map-credit">{{ map_credit }}</figcaption>
  </figure>
  <div id="details">
    {% include "live_shares/check_ins.html" %}
    <section class="card">
      <p>
        <strong>Can’t reach them?</strong>
        {% if agency %}Call {{ agency.name }}{% else %}Call the local ranger station or sheriff{% endif %}
        and give them {% if position %}these coordinates{% else %}the route{% endif %} and the expected return time. In an emergency, call 911.
      </p>
      {% if agency %}<a class="button{% if not is_overdue and not emergency %} tonal{% endif %}" href="tel:{{ agency.phone|urlencode }}">Call {{ agency.phone }}</a>{% endif %}
    </section>
    {% if hazards %}{% include "live_shares/hazards.html" %}{% endif %}
    <p class="secondary updated">Updated {{ now|render_time }}. Phones often have no signal on the trail, so check-ins can arrive late. Tarnway never contacts emergency services.</p>
  </div>
{% endblock %}
