{% extends "common/page.html" %}
{% load static %}

{% block title %}{{ title }} · Zadza{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{% static 'purchases/card.css' %}">
  {% if purchase %}<meta http-equiv="refresh" content="0; url={{ app_url }}">{% endif %}
{% endblock %}

{% block content %}
  {% include "common/notice.html" %}
  {% if purchase %}
    <dl class="card details">
      <div><dt>{{ texts.fuel }}</dt><dd>{{ purchase.litres }} L {{ purchase.get_grade_display }}</dd></div>
      <div><dt>{{ texts.reference }}</dt><dd class="reference">{{ purchase.reference }}</dd></div>
    </dl>
  {% endif %}
  <div class="actions"><a class="button button-primary" href="{{ app_url }}">{{ texts.back }}</a></div>
{% endblock %}
