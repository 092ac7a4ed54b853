{% extends "back_office/parts/filter.html" %}

{% block extra_items %}
  <hr>
  <form class="date-range" method="get">
    {% for name, value in other_parameters %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endfor %}
    {% for field in form %}{% include "unfold/helpers/field.html" %}{% endfor %}
    <input class="pill pill-primary pill-compact" type="submit" value="Show these days">
  </form>
{% endblock %}
