{% extends "unfold/layouts/skeleton.html" %}
{% load static %}

{% block title %}{{ title }} | {{ site_title }}{% endblock %}

{% block base %}
  <main class="signed-out">
    <p class="brand"><img src="{% static 'common/mark.svg' %}" alt=""> Zadza <span>Back office</span></p>
    <div class="panel">{% block content %}{% endblock %}</div>
  </main>
{% endblock %}
