{% extends "accounts/base_page.html" %}
{% block title %}Link not found{% endblock %}
{% block content %}
  <section class="card message">
    <h1>This link doesn’t work</h1>
    <p>It may be incomplete, or sharing may have ended more than 30 days ago. Ask your hiker to send it again.</p>
  </section>
{% endblock %}
