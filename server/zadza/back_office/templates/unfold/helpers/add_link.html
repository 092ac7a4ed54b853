{% load admin_urls %}

{% if cl %}
  <a class="pill pill-primary pill-compact" href="{% url cl.opts|admin_urlname:'add' %}">Add {{ cl.opts.verbose_name }}</a>
{% endif %}
