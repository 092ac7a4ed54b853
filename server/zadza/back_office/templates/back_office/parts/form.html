{% csrf_token %}
{% for error in form.non_field_errors %}
  <p class="form-error" role="alert">{{ error }}</p>
{% endfor %}
{% for field in form %}
  {% include "unfold/helpers/field.html" %}
{% endfor %}
