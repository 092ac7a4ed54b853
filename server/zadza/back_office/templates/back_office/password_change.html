{% extends "admin/base_site.html" %}

{% block content %}
  <form class="panel" method="post">
    <div>{% include "back_office/parts/form.html" %}</div>
    <div class="buttons">
      <button class="pill pill-primary" type="submit">Change password</button>
      <a class="pill" href="{% url 'admin:index' %}">Go back</a>
    </div>
  </form>
{% endblock %}
