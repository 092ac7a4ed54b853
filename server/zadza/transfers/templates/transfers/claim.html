{% extends "common/page.html" %}
{% load static %}

{% block title %}{{ texts.title }}{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{% static 'transfers/claim.css' %}">
  <meta property="og:site_name" content="Zadza">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{% firstof offer.preview_title texts.title %}">
  <meta property="og:description" content="{% firstof offer.preview_description notice.title %}">
  <meta property="og:image" content="{{ public_url }}{% static 'transfers/preview.png' %}">
  <meta property="og:image:width" content="1200">
  <meta property="og:image:height" content="630">
{% endblock %}

{% block header %}
  {% if offer %}<h1>{{ offer.heading }}</h1>{% endif %}
{% endblock %}

{% block content %}
  {% if offer %}
    <section class="pass {{ offer.fuel_pass.grade }}">
      <p class="grade">{{ offer.fuel_pass.get_grade_display }}</p>
      <p class="litres">{{ offer.litres }}</p>
      <p class="expiry">{{ offer.deadline }}</p>
    </section>
    <a class="button button-primary" href="{{ app_url }}">{{ texts.open_app }}</a>
    <section class="card">
      <h2>{{ offer.steps_heading }}</h2>
      <ol class="steps">
        {% for step in offer.steps %}<li>{{ step }}</li>{% endfor %}
      </ol>
    </section>
  {% else %}
    {% include "common/notice.html" with icon=notice.icon title=notice.title message=notice.message %}
  {% endif %}
  <div class="actions">
    {% if status == "claimed" %}<a class="button button-primary" href="{{ app_url }}">{{ texts.open_app }}</a>{% endif %}
    {% if play_store_url %}<a class="button" href="{{ play_store_url }}" rel="noreferrer">{{ texts.get_android_app }}</a>{% endif %}
    {% if app_store_url %}<a class="button" href="{{ app_store_url }}" rel="noreferrer">{{ texts.get_ios_app }}</a>{% endif %}
  </div>
  <nav class="languages" aria-label="{{ texts.languages }}">
    {% for code, name in language_names.items %}
      <a href="?language={{ code }}" lang="{{ code }}"{% if code == language %} aria-current="true"{% endif %}>{{ name }}</a>
    {% endfor %}
  </nav>
{% endblock %}
