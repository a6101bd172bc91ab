{% extends "base.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<p>The app is provided by {{ entity_name }}. By creating an account, you accept these terms and state that you are 18 or older.</p>

<h2>Your account</h2>
<p>Your account and QR code are personal. Give true details, and do not share your password or codes. You can delete your account at any time.</p>

<h2>Estimates</h2>
<p>The health score, value projection, routes and AI suggestions are estimates. They do not replace your bike’s manual, a mechanic or road signs. Do not use the app while riding.</p>

<h2>Workshops and bookings</h2>
<p>Partners are independent, and answer for the services, prices and benefits that they advertise. You pay at the workshop. You can cancel in the app until 2 hours before the slot.</p>

<h2>Points and subscription</h2>
<p>Points have no cash value and cannot be transferred. Rewards depend on stock. The subscription is billed, renewed and canceled in the App Store or Google Play, and lasts until the end of the paid period. Deleting your account does not cancel it.</p>

<h2>What you post</h2>
<p>Your content stays yours; you allow us to store it and show it in the app. We do not tolerate harassment, hate, sexual or illegal content, spam, fraud or the promotion of street racing. You can report content and block users. We may hide content and suspend accounts that break these terms.</p>

<h2>Governing law</h2>
<p>Brazilian law applies, and nothing here limits your rights under the Consumer Protection Code. The <a href="privacy?language={{ language }}">privacy notice</a> explains how we process your data.</p>
{% if contact_email %}<p>Contact: <a href="mailto:{{ contact_email }}">{{ contact_email }}</a></p>{% endif %}
{% endblock %}
