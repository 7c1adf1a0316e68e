<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ subject }}</title>
</head>
<body style="margin: 0; padding: 24px 12px; background: #f4f5f2; color: #171c18; font: 16px/1.45 Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px">
    <tr>
      <td style="padding: 18px 24px; border-radius: 16px 16px 0 0; background: #1b5e20; color: #ffffff; font-size: 20px; font-weight: 700">
        <span aria-hidden="true" style="color: #a5d6a7">&#9650;</span> Tarnway
      </td>
    </tr>
    <tr>
      <td style="padding: 24px; border-radius: 0 0 16px 16px; background: #ffffff">
        <h1 style="margin: 0 0 8px; font-size: 24px; line-height: 1.25">{% block heading %}{% endblock %}</h1>
        {% block content %}{% endblock %}
      </td>
    </tr>
    <tr>
      <td style="padding: 16px 24px; color: #59625b; font-size: 13px">
        <p style="margin: 0 0 8px">{% block footer %}{% endblock %}</p>
        Tarnway is independent, and is not affiliated with or endorsed by any government body.
      </td>
    </tr>
  </table>
</body>
</html>
