{% extends "admin/base_site.html" %}
{% load static unfold %}

{% block extrahead %}<script src="{% static 'back_office/charts.js' %}"></script>{% endblock %}

{% block content %}
  {% if sales_alert %}<p class="panel needs-attention" role="alert">{{ sales_alert }}</p>{% endif %}
  <div class="indicators">
    {% for indicator in indicators %}
      <a class="panel indicator{% if indicator.needs_attention %} needs-attention{% endif %}" href="{{ indicator.url }}">
        <span>{{ indicator.title }}</span>
        <strong>{{ indicator.value }}</strong>
        <span>{{ indicator.detail }}</span>
      </a>
    {% endfor %}
  </div>

  {% if sales %}
    {% include "back_office/parts/table.html" with table=unrecovered_table %}

    <section class="panel">
      <h2 class="section-title">Sales</h2>
      <dl class="totals">
        <div><dt>Today</dt><dd>{{ sales.today }}</dd></div>
        <div><dt>Last 7 days</dt><dd>{{ sales.week }}</dd></div>
        <div><dt>Last 30 days</dt><dd>{{ sales.month }}</dd></div>
      </dl>
      <div role="img" aria-label="Daily sales of each grade for the last 30 days">
        {% component "unfold/components/chart/bar.html" with data=sales.data options=sales.options height=240 %}{% endcomponent %}
      </div>
    </section>

    <section class="panel" aria-label="Margin">
      <h2 class="section-title">Margin of the last 30 days</h2>
      <dl class="totals">
        {% for label, amount in margin.items %}<div><dt>{{ label }}</dt><dd>{{ amount }}</dd></div>{% endfor %}
      </dl>
      <p>The margin is the sum of the five figures after Sales. Fuel gains or loses when it is dispensed: stations are paid that day’s price. A later decision or recovery counts on the day that its fill or chargeback was recorded.</p>
    </section>

    <div class="columns">
      {% include "back_office/parts/table.html" with table=liabilities.table %}
      <section class="panel">
        <h2 class="section-title">Value of the fuel on passes</h2>
        <div role="img" aria-label="The fuel on passes of each grade, at cost and at today’s price">
          {% component "unfold/components/chart/bar.html" with data=liabilities.data options=liabilities.options height=180 %}{% endcomponent %}
        </div>
      </section>
    </div>
  {% else %}
    <div class="panel empty-state">
      <span class="material-symbols-outlined" aria-hidden="true">support_agent</span>
      <h2 class="page-title">Helping a customer?</h2>
      <p>Search for their name, their mobile number, a pass’s short code or a payment reference.</p>
      {% include "unfold/helpers/search.html" %}
    </div>
  {% endif %}
{% endblock %}
