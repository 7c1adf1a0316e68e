{% load follower_page %}
{% if emergency.kind == "help_canceled" %}
  <section class="banner caution">
    <h1>A help request was canceled</h1>
    <p>The satellite messenger canceled it on {{ emergency.created_at|render_time }}.</p>
  </section>
{% elif emergency %}
  <section class="banner emergency">
    <h1>{{ hiker_name }} {% if emergency.kind == "sos" %}sent an SOS{% else %}asked for help{% endif %}</h1>
    <p>By satellite messenger, {{ emergency.created_at|render_time }}.{% if emergency.message %} “{{ emergency.message }}”{% endif %}</p>
    <p>Tarnway has alerted no one. <a href="tel:911">Call 911</a> and give them the details below.</p>
  </section>
{% endif %}
{% if is_overdue %}
  <section class="banner danger">
    <h1>{{ hiker_name }} is {{ share.expected_return|format_elapsed }} overdue</h1>
    {% if not emergency %}<p>No one has been alerted automatically.</p>{% endif %}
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
