{% extends "profiles/page.html" %}

{% block title %}{{ texts.deletion_title }}{% endblock %}

{% block header %}{% if not notice %}<h1>{{ texts.deletion_title }}</h1>{% endif %}{% endblock %}

{% block form %}
  <form class="card" method="post">
    {% if asks_for_code %}
      <input type="hidden" name="phone" value="{{ phone }}">
      <p>{{ phone }}</p>
      <label for="code">{{ texts.code_label }}</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required>
    {% else %}
      <p>{{ texts.in_app }}</p>
      <label for="phone">{{ texts.phone_label }}</label>
      <input id="phone" name="phone" type="tel" autocomplete="tel" placeholder="077 123 4567" value="{{ phone }}" required>
    {% endif %}
    {% if error %}<p class="error" role="alert">{{ error }}</p>{% endif %}
    {% if asks_for_code %}
      <button class="button button-danger">{{ texts.delete }}</button>
      <p class="links"><a href="?language={{ language }}">{{ texts.start_again }}</a></p>
    {% else %}
      <button class="button button-primary">{{ texts.send_code }}</button>
    {% endif %}
  </form>
  <section class="card">
    <h2>{{ texts.data_heading }}</h2>
    <ul>
      <li>{{ texts.erased }}</li>
      <li>{{ texts.kept }}</li>
      <li>{{ texts.waiting }}</li>
    </ul>
  </section>
{% endblock %}
