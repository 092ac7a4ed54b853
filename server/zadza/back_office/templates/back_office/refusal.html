{% extends "admin/base_site.html" %}

{% block content %}
  <div class="panel empty-state">
    <span class="material-symbols-outlined" aria-hidden="true">info</span>
    <h2 class="page-title">{{ title }}</h2>
    <p>{{ text }}</p>
    <a class="pill pill-primary" href="{% url 'admin:index' %}">Go to the dashboard</a>
  </div>
{% endblock %}
