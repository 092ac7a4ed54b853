{% extends "back_office/operation.html" %}

{% block fields %}{% csrf_token %}<input type="hidden" name="post" value="yes">{% endblock %}
