{% extends "accounts/base_page.html" %}
{% block title %}Cancellation alert{% endblock %}
{% block content %}
  {% if watch %}
    <form class="card message" method="post">
      <h1>Stop this alert?</h1>
      <p>You’ll get no more emails about {{ watch.campground.place.name }} for {{ watch.date_from|date:"M j" }} to {{ watch.date_to|date:"M j" }}.</p>
      <button class="button">Stop alert</button>
    </form>
  {% else %}
    <section class="card message">
      <h1>Alert stopped</h1>
      <p>You can set a new one from the campground’s page in the Tarnway app.</p>
    </section>
  {% endif %}
{% endblock %}
