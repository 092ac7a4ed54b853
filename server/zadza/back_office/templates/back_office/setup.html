{% extends "back_office/signed_out.html" %}

{% block content %}
  <h1 class="page-title">{{ title }}</h1>
  <p>Your username is <strong>{{ form.user.username }}</strong>. Scan this with an authenticator app on your phone, or type the key into the app.</p>
  <div class="enrolment">
    <img src="{{ qr_code }}" alt="QR code for your authenticator app">
    <code>{{ setup_key }}</code>
  </div>
  <form method="post">
    {% include "back_office/parts/form.html" %}
    <button class="pill pill-primary w-full" type="submit">Finish and sign in</button>
  </form>
{% endblock %}
