{% extends "back_office/signed_out.html" %}

{% block title %}Sign in | {{ site_title }}{% endblock %}

{% block content %}
  <h1 class="page-title">Sign in</h1>
  <form method="post" action="{{ app_path }}">
    {% include "back_office/parts/form.html" %}
    <button class="pill pill-primary w-full" type="submit">Sign in</button>
  </form>
{% endblock %}
