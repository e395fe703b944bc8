{% extends "mail/layout.html" %}
{% load i18n %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
  <h1 style="margin: 0 0 8px; color: #b42318; font-size: 22px; line-height: 1.3">{{ title }}</h1>
  <p style="margin: 0 0 20px">{{ body }}</p>
  <table width="100%" cellpadding="0" cellspacing="0">
    {% for label, value in details %}
      <tr>
        <th scope="row" align="left" style="padding: 10px 16px 10px 0; border-top: 1px solid #f1eef8; color: #5b5675; font-weight: 500; white-space: nowrap">{{ label }}</th>
        <td align="right" style="padding: 10px 0; border-top: 1px solid #f1eef8; font-weight: 700">{{ value }}</td>
      </tr>
    {% endfor %}
  </table>
  <a href="{{ hazard_url }}" style="display: block; margin-top: 20px; padding: 16px; border-radius: 14px; background: #6d28d9; color: #ffffff; font-weight: 700; text-align: center; text-decoration: none">{% translate "Open in Cordon" %}</a>
{% endblock %}

{% block footer %}{% translate "Cordon emails High-risk reports and escalations to the people responsible, even when push is off." %}{% endblock %}
