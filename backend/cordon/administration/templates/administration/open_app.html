{% load i18n %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#0D0726" />
    <title>Cordon</title>
    <style>
      body {
        margin: 0;
        min-height: 100vh;
        display: grid;
        place-items: center;
        background: linear-gradient(#0d0726, #1a0b45, #160a3a);
        color: #fff;
        font: 500 16px/1.5 system-ui, sans-serif;
      }
      main {
        box-sizing: border-box;
        width: 100%;
        max-width: 420px;
        padding: 24px;
      }
      h1 {
        margin: 8px 0 28px;
        font-size: 32px;
        font-weight: 800;
        line-height: 1.2;
      }
      p {
        margin: 0;
        color: #c4b5fd;
      }
      a {
        display: block;
        margin-bottom: 24px;
        padding: 16px;
        border-radius: 14px;
        background: #6d28d9;
        color: inherit;
        font-weight: 700;
        text-align: center;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <main>
      <p><strong>Cordon</strong></p>
      <h1>{% if is_zone %}{% translate "See a hazard? Report it." %}{% else %}{% translate "View this hazard in the app." %}{% endif %}</h1>
      <a href="cordon://{{ app_path }}">{% translate "Open in Cordon" %}</a>
      <p>{% translate "No app yet? Ask your supervisor or safety team. If anyone is in danger, tell them now." %}</p>
    </main>
  </body>
</html>
