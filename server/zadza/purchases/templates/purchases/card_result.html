{% extends "purchases/card_page.html" %}

{% block head %}
  {% if app_url %}<meta http-equiv="refresh" content="0; url={{ app_url }}">{% endif %}
{% endblock %}

{% block header %}
  {% if not purchase %}
    <h1>This link doesn’t work</h1>
    <p>Go back to the Zadza app and start your payment there.</p>
  {% elif purchase.status == "paid" %}
    <h1>Payment received</h1>
    <p>Your pass is ready in the app.</p>
  {% elif purchase.credited_amount %}
    <h1>Added to your credit</h1>
    <p>Your payment didn’t buy a pass, so it’s in your credit to spend.</p>
  {% elif purchase.is_pending %}
    <h1>Checking your payment</h1>
    <p>The app shows the result as soon as the bank answers.</p>
  {% else %}
    <h1>Payment didn’t go through</h1>
    <p>{{ failure_reason }}</p>
  {% endif %}
{% endblock %}

{% block content %}
  {% if app_url %}<a class="button" href="{{ app_url }}">Back to Zadza</a>{% endif %}
{% endblock %}
