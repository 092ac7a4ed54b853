{% extends "common/page.html" %}
{% load static %}

{% block head %}<link rel="stylesheet" href="{% static 'profiles/forms.css' %}">{% endblock %}

{% block content %}
  {% if notice %}
    {% include "common/notice.html" with icon=notice.icon title=notice.title message=notice.message %}
  {% else %}
    {% block form %}{% endblock %}
  {% endif %}
  <footer>
    <p>{{ texts.support }}</p>
    <p class="links">
      {% if contacts.phone %}<a href="tel:{{ contacts.phone }}">{{ contacts.phone }}</a>{% endif %}
      {% if contacts.email %}<a href="mailto:{{ contacts.email }}">{{ contacts.email }}</a>{% endif %}
    </p>
    <nav class="links" aria-label="{{ texts.languages }}">
      {% for code, name in language_names.items %}
        <a href="?language={{ code }}" lang="{{ code }}"{% if code == language %} aria-current="true"{% endif %}>{{ name }}</a>
      {% endfor %}
    </nav>
  </footer>
{% endblock %}
