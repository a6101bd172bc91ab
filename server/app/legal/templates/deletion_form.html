{# A language's deletion.html extends this and sets `text` and `errors`. #}
{% extends "base.html" %}
{% block title %}{{ text.title }}{% endblock %}
{% block content %}
{% if error_code %}<p role="alert">{{ errors.get(error_code, errors.other) }}</p>{% endif %}
{% if step == "done" %}<h2 role="status">{{ text.done }}</h2>{% else %}<p>{{ text.introduction }}</p>{% endif %}
<ul>{% for consequence in text.consequences %}<li>{{ consequence }}</li>{% endfor %}</ul>

{% if step == "start" %}
<form method="post" action="deletion-by-password?language={{ language }}">
  <h2>{{ text.password_heading }}</h2>
  <label>E-mail <input name="email" type="email" value="{{ email }}" autocomplete="email" required></label>
  <label>{{ text.password }} <input name="password" type="password" autocomplete="current-password" required></label>
  <button>{{ text.delete }}</button>
</form>
{% if has_sms %}
<form method="post" action="deletion-code?language={{ language }}">
  <h2>{{ text.phone_heading }}</h2>
  <label>{{ text.phone }} <input name="phone" type="tel" value="{{ phone }}" autocomplete="tel-national" required></label>
  <button class="secondary">{{ text.send_code }}</button>
</form>
{% endif %}
{% elif step == "code" %}
<form method="post" action="deletion-by-phone?language={{ language }}">
  <p>{{ text.code_sent }} <strong>{{ phone }}</strong></p>
  <input name="phone" type="hidden" value="{{ phone }}">
  <label>{{ text.code }} <input name="code" inputmode="numeric" pattern="[0-9]{6}" maxlength="6" autocomplete="one-time-code" required autofocus></label>
  <button>{{ text.delete }}</button>
</form>
<p><a href="deletion?language={{ language }}">{{ text.restart }}</a></p>
{% endif %}

{% if contact_email %}<p>{{ text.contact }} <a href="mailto:{{ contact_email }}">{{ contact_email }}</a></p>{% endif %}
{% endblock %}
