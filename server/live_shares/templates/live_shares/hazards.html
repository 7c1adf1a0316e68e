{% load follower_page %}
<section class="card">
  <h2>Hazards on the route</h2>
  {% for finding in hazards.findings %}
    <p class="caution-text">
      {% if finding.hazard.kind == "park_notice" %}
        {% if hazards.crossed_park_names %}{{ finding.park_name }}{% else %}Park-wide{% endif %}: <strong>{{ finding.hazard.title }}</strong>
      {% elif finding.hazard.kind == "weather" %}
        <strong>{{ finding.hazard.title }}</strong>{% if finding.hazard.ends_at %} until {{ finding.hazard.ends_at|render_time }}{% endif %}
      {% elif finding.route_distance_m is not None %}
        Crosses the <strong>{{ finding.hazard.title }}</strong> perimeter at mile {{ finding.route_distance_m|format_miles }}
      {% else %}
        <strong>{{ finding.hazard.title }}</strong> is {{ finding.distance_m|format_miles }} mi away
      {% endif %}
    </p>
  {% empty %}
    {% if are_hazard_feeds_current %}<p>None reported by these sources.</p>{% endif %}
  {% endfor %}
  <div class="secondary">
    {% for feed in hazards.feeds %}
      <p>
        {{ feed.name.label|lower|capfirst }}:
        {% if feed.is_current %}{{ feed.source_name }}, {{ feed.checked_at|render_time }}{% else %}<strong class="caution-text">Couldn’t check.</strong>{% if feed.checked_at %} Last read from {{ feed.source_name }}, {{ feed.checked_at|render_time }}{% endif %}{% endif %}
      </p>
    {% endfor %}
    {% if hazards.crossed_park_names %}<p>Park notices cover only {{ hazards.crossed_park_names|join:", " }}, not the rest of the route.</p>{% endif %}
  </div>
</section>
