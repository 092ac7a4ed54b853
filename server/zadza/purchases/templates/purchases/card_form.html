{% extends "purchases/card_page.html" %}

{% block head %}
  <script>var wpwlOptions = { style: "plain" };</script>
  <script src="{{ widget_url }}"{% if integrity %} integrity="{{ integrity }}" crossorigin="anonymous"{% endif %}></script>
{% endblock %}

{% block header %}
  <h1>Pay {{ amount }}</h1>
  <p>{{ purchase.litres }} L {{ purchase.get_grade_display }} · {{ purchase.reference }}</p>
{% endblock %}

{% block content %}
  <form class="paymentWidgets" action="{{ return_url }}" data-brands="{{ brands }}"></form>
  <p class="note">Your card details go straight to the bank. Zadza never sees your card number.</p>
  <p class="note">No form? Check your connection, then <a href="">reload this page</a>.</p>
{% endblock %}
