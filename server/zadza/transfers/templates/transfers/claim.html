{% extends "common/page.html" %}
{% load static %}

{% block title %}Zadza fuel pass{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{% static 'transfers/claim.css' %}">
  <meta property="og:site_name" content="Zadza">
  <meta property="og:type" content="website">
  {% if status == "pending" %}
    <meta property="og:title" content="{{ sender_name }} sent you {{ litres }} of {{ grade_name }}">
    <meta property="og:description" content="Claim it in Zadza and fill up at any partner station.">
  {% else %}
    <meta property="og:title" content="Zadza fuel pass">
    <meta property="og:description" content="This link can’t be claimed.">
  {% endif %}
  <meta property="og:image" content="{{ public_url }}{% static 'transfers/preview.png' %}">
  <meta property="og:image:width" content="1200">
  <meta property="og:image:height" content="630">
{% endblock %}

{% block header %}
  {% if status == "pending" %}<h1>{{ sender_name }} sent you fuel</h1>{% endif %}
{% endblock %}

{% block content %}
  {% if status == "pending" %}
    <section class="pass {{ grade }}">
      <p class="grade">{{ grade_name }}</p>
      <p class="litres">{{ litres }}</p>
      <p class="expiry">Claim by {{ expires_at|date:"j F, H:i" }}</p>
    </section>
    <a class="button button-primary" href="{{ app_url }}">Open in Zadza</a>
    <section class="card">
      <h2>New to Zadza?</h2>
      <ol class="steps">
        <li>Get the free app.</li>
        {% if to_phone_ending %}
          <li>Sign in with your number ending in {{ to_phone_ending }}.</li>
          <li>Accept the fuel in Passes, and fill up at any partner station.</li>
        {% else %}
          <li>Come back and tap this link again.</li>
          <li>Accept the fuel, and fill up at any partner station.</li>
        {% endif %}
      </ol>
    </section>
  {% elif status == "claimed" %}
    {% include "common/notice.html" with icon="check" title="This fuel has been claimed" message="A link works only once. If you claimed it, the pass is in your Zadza app." %}
  {% elif status == "declined" %}
    {% include "common/notice.html" with icon="alert" title="This fuel was declined" message="It went back to the sender. Ask them to send it again." %}
  {% elif status == "cancelled" %}
    {% include "common/notice.html" with icon="alert" title="This transfer was cancelled" message="The sender took the fuel back. Ask them for a new link." %}
  {% elif status == "expired" %}
    {% include "common/notice.html" with icon="clock" title="This link has expired" message="The fuel wasn’t claimed in time and went back to the sender. Ask them for a new link." %}
  {% else %}
    {% include "common/notice.html" with icon="alert" title="This link doesn’t work" message="Part of it may be missing. Ask the sender to share it again." %}
  {% endif %}
  <div class="actions">
    {% if status == "claimed" %}<a class="button button-primary" href="{{ app_url }}">Open in Zadza</a>{% endif %}
    {% if play_store_url %}<a class="button" href="{{ play_store_url }}" rel="noreferrer">Get Zadza for Android</a>{% endif %}
    {% if app_store_url %}<a class="button" href="{{ app_store_url }}" rel="noreferrer">Get Zadza for iPhone</a>{% endif %}
  </div>
{% endblock %}
