<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>Pay by card · Zadza</title>
  <style>
    * { box-sizing: border-box; }
    body { margin: 0; background: #f2f4f3; color: #141b22; font: 500 15px/1.5 "Plus Jakarta Sans", system-ui, sans-serif; }
    header { padding: 32px 20px 24px; border-radius: 0 0 24px 24px; background: #7fe08a; text-align: center; }
    h1 { margin: 4px 0; font-size: 28px; line-height: 1.2; }
    header p { margin: 0; }
    main { max-width: 460px; margin: 0 auto; padding: 20px; }
    .brand { font-weight: 800; }
    .note { color: #56626c; font-size: 13px; text-align: center; }
    .note a { color: #11692f; }
    /* The wpwl- classes are those of the gateway's widget. */
    .wpwl-form { padding: 16px; border-radius: 20px; background: #fff; }
    .wpwl-label { display: block; margin-bottom: 6px; font-weight: 700; }
    .wpwl-control { width: 100%; height: 56px; padding: 0 16px; border: 1px solid #d3dad7; border-radius: 16px; font: inherit; font-size: 17px; }
    .button, .wpwl-button.wpwl-button-pay { display: block; width: 100%; padding: 16px; border: 0; border-radius: 28px; background: #7fe08a; color: #141b22; font: inherit; font-size: 17px; font-weight: 700; text-align: center; text-decoration: none; }
  </style>
  {% block head %}{% endblock %}
</head>
<body>
  <header><p class="brand">Zadza</p>{% block header %}{% endblock %}</header>
  <main>{% block content %}{% endblock %}</main>
</body>
</html>
