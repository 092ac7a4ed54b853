<nav class="pagination" aria-label="Pages">
  <p>
    {{ row_range }} of {% if is_capped %}the newest {{ row_count }}. Filter or search to find older ones.{% else %}{{ row_count }}{% endif %}
  </p>
  {% if previous_url %}<a class="pill pill-compact" href="{{ previous_url }}">Previous</a>{% endif %}
  {% if next_url %}<a class="pill pill-compact" href="{{ next_url }}">Next</a>{% endif %}
</nav>
