{% extends "accounts/base_page.html" %}
{% block title %}Sharing ended{% endblock %}
{% block content %}
  <section class="card message">
    <h1>Sharing ended</h1>
    <p>This hike’s route and check-ins are no longer shown. To be sure your hiker is back, get in touch with them.</p>
  </section>
{% endblock %}
