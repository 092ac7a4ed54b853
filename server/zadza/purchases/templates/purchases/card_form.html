{% extends "common/page.html" %}
{% load static %}

{% block title %}{{ title }} · Zadza{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{% static 'purchases/card.css' %}">
  {{ widget_options|json_script:"widget-options" }}
  <script>var wpwlOptions = JSON.parse(document.getElementById("widget-options").textContent);</script>
  <script src="{{ widget_url }}"{% if integrity %} integrity="{{ integrity }}" crossorigin="anonymous"{% endif %}></script>
{% endblock %}

{% block header %}
  <div>
    <h1>{{ title }}</h1>
    <p>{{ purchase.litres }} L {{ purchase.get_grade_display }} · <span class="reference">{{ purchase.reference }}</span></p>
  </div>
{% endblock %}

{% block content %}
  <form class="paymentWidgets" action="{{ return_url }}" data-brands="{{ brands }}"></form>
  <p class="note">{{ texts.privacy }}</p>
  <div class="no-form">
    {% include "common/notice.html" with icon="clock" title=texts.no_form_title message=texts.no_form_message %}
    <div class="actions"><a class="button button-primary" href="">{{ texts.reload }}</a></div>
  </div>
{% endblock %}
