{% load static %}<!doctype html>
<html lang="{{ language|default:'en' }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <meta name="theme-color" content="#7fe08a">
  <title>{% block title %}{% endblock %}</title>
  <link rel="icon" href="{% static 'common/mark.svg' %}">
  <link rel="stylesheet" href="{% static 'common/fonts.css' %}">
  <link rel="stylesheet" href="{% static 'common/page.css' %}">
  {% block head %}{% endblock %}
</head>
<body>
  <header>
    <p class="brand"><img src="{% static 'common/mark.svg' %}" alt="" width="36" height="36">Zadza</p>
    {% block header %}{% endblock %}
  </header>
  <main>{% block content %}{% endblock %}</main>
</body>
</html>
