<div class="panel empty-state">
  <span class="material-symbols-outlined" aria-hidden="true">inbox</span>
  {% if cl.has_active_filters or cl.query %}
    <h2 class="page-title">No {{ cl.opts.verbose_name_plural }} match</h2>
    <a class="pill" href="?">Show all {{ cl.opts.verbose_name_plural }}</a>
  {% elif cl.model_admin.empty_title %}
    <h2 class="page-title">{{ cl.model_admin.empty_title }}</h2>
  {% else %}
    <h2 class="page-title">No {{ cl.opts.verbose_name_plural }} yet</h2>
  {% endif %}
</div>
