<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}Cordon{% endblock %}</title>
  </head>
  {# Tables and inline styles: mail clients drop style sheets and flex layout. #}
  <body style="margin: 0; padding: 24px 12px; background: #f1f0f6; color: #160f2e; font: 15px/1.5 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; overflow-wrap: anywhere">
      <tr>
        <td style="padding: 18px 24px; border-radius: 20px 20px 0 0; background: #3c3061; color: #ffffff; font-size: 20px; font-weight: 800">Cordon</td>
      </tr>
      <tr>
        <td style="padding: 24px; border-radius: 0 0 20px 20px; background: #ffffff">{% block content %}{% endblock %}</td>
      </tr>
      <tr>
        <td style="padding: 16px 24px; color: #5b5675; font-size: 13px">{% block footer %}{% endblock %}</td>
      </tr>
    </table>
  </body>
</html>
