<div class="panel empty-state">
  <span class="material-symbols-outlined" aria-hidden="true">inbox</span>
  {% if cl.full_result_count %}
    <h2 class="page-title">No {{ cl.opts.verbose_name_plural }} match</h2>
    <a class="pill" href="?">Show all {{ cl.opts.verbose_name_plural }}</a>
  {% else %}
    <h2 class="page-title">No {{ cl.opts.verbose_name_plural }}</h2>
  {% endif %}
</div>
