{% extends "accounts/base_email.html" %}
{% block heading %}Your sign-in code{% endblock %}
{% block content %}
  <p style="margin: 0; color: #59625b">Enter it in the Tarnway app. It works once, for {{ lifetime_minutes }} minutes.</p>
  <p style="margin: 20px 0 0; padding: 16px; border-radius: 12px; background: #e8f5e9; color: #1b5e20; font-size: 34px; font-weight: 700; letter-spacing: 8px; text-align: center">{{ code }}</p>
{% endblock %}
{% block footer %}Didn’t ask for a code? Ignore this email, and don’t give the code to anyone.{% endblock %}
