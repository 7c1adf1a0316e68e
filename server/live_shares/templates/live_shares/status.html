{% load follower_page %}
{% if has_active_emergency %}
  <section class="banner emergency">
    <h1>{{ hiker_name }} {% if emergency.kind == "sos" %}sent an SOS{% else %}asked for help{% endif %}</h1>
    <p>By satellite messenger, {{ emergency.first_reported_at|render_time }}.{% if emergency.last_reported_at > emergency.first_reported_at %} Last repeated {{ emergency.last_reported_at|render_time }}.{% endif %}{% if emergency.message %} “{{ emergency.message }}”{% endif %}</p>
    <p>Tarnway has alerted no one. <a href="tel:911">Call 911</a> and give them the details below.</p>
  </section>
{% endif %}
{% if is_overdue %}
  <section class="banner danger">
    <h1>{{ hiker_name }} is {{ share.expected_return|format_elapsed }} overdue</h1>
    {% if not has_active_emergency %}<p>No one has been alerted automatically.</p>{% endif %}
  </section>
{% elif is_late %}
  <section class="banner caution">
    <h1>{{ hiker_name }} was due back {{ share.expected_return|format_elapsed }} ago</h1>
    <p>This page marks them overdue after 2 hours.</p>
  </section>
{% elif not emergency %}
  <section class="banner">
    <h1>{{ hiker_name }} is sharing a hike</h1>
    <p>Expected back {{ share.expected_return|render_time }}</p>
  </section>
{% endif %}
{% if emergency.ended_at %}
  <section class="banner caution">
    {% if emergency.kind == "sos" %}
      <h1>The messenger stopped reporting an SOS</h1>
      <p>{{ hiker_name }} sent an SOS on {{ emergency.first_reported_at|render_time }}. On {{ emergency.ended_at|render_time }}, the satellite messenger reported that it was no longer in SOS mode.</p>
    {% else %}
      <h1>A help request was canceled</h1>
      <p>{{ hiker_name }} asked for help on {{ emergency.first_reported_at|render_time }}. The satellite messenger canceled the request on {{ emergency.ended_at|render_time }}.</p>
    {% endif %}
    <p>That doesn’t tell us how they are. Try to reach them, and <a href="tel:911">call 911</a> if you think they still need help.</p>
  </section>
{% endif %}
