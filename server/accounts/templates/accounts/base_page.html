{% load static %}<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Tarnway</title>
  <link rel="icon" href="{% static 'accounts/logo.svg' %}">
  <link rel="stylesheet" href="{% static 'accounts/page.css' %}">
  {% block head %}{% endblock %}
</head>
<body>
  <header>
    <img src="{% static 'accounts/logo.svg' %}" alt="" width="28" height="28">
    <strong>Tarnway</strong>
    <span class="secondary">{% block subtitle %}{% endblock %}</span>
  </header>
  <main>{% block content %}{% endblock %}</main>
  <footer class="secondary">Tarnway is independent, and is not affiliated with or endorsed by any government body.</footer>
</body>
</html>
