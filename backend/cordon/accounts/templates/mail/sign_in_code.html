{% extends "mail/layout.html" %}
{% load i18n %}

{% block title %}{{ subject }}{% endblock %}

{% block content %}
  <h1 style="margin: 0 0 16px; font-size: 22px; line-height: 1.3">{% translate "Your Cordon sign-in code" %}</h1>
  <p style="margin: 0 0 16px; padding: 16px; border-radius: 14px; background: #f1eef8; color: #6d28d9; font-size: 32px; font-weight: 800; letter-spacing: 8px; text-align: center">{{ code }}</p>
  <p style="margin: 0; color: #5b5675">{% translate "It works once, for 10 minutes. If you did not ask for it, ignore this email." %}</p>
{% endblock %}
