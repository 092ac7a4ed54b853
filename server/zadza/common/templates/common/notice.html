{# Takes `title`, `message`, and an `icon` of "check", "clock" or "alert". #}
<section class="notice">
  {% if icon == "check" %}
    <svg class="icon-success" viewBox="0 0 24 24" aria-hidden="true"><path d="m4 13 5 5L20 6"/></svg>
  {% elif icon == "clock" %}
    <svg class="icon-warning" viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="10"/><path d="M12 6v7h5"/></svg>
  {% else %}
    <svg class="icon-danger" viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="10"/><path d="M12 7v6m0 3.9v.1"/></svg>
  {% endif %}
  <h1>{{ title }}</h1>
  <p>{{ message }}</p>
</section>
