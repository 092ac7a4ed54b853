{% extends "back_office/signed_out.html" %}

{% block content %}
  <h1 class="page-title">{{ title }}</h1>
  <p>{{ text }}</p>
  <a class="pill" href="{% url 'admin:login' %}">Back to sign-in</a>
{% endblock %}
