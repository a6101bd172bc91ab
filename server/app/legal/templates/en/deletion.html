{% extends "deletion_form.html" %}
{% set text = {
  "title": "Delete your account",
  "introduction": "Delete your account here, or in the app under Passport › Settings › Delete my account. This cannot be undone.",
  "done": "Your account was deleted.",
  "consequences": [
    "At once: your profile, posts and comments are hidden, and open bookings are canceled.",
    "Within 7 days: bikes, maintenance, photos, check-ins, trips and points are erased. Backups expire within 30 days.",
    "Workshops keep past services and star ratings, without identifying you.",
    "A subscription must be canceled in the App Store or Google Play.",
  ],
  "password_heading": "Account with e-mail and password",
  "password": "Password",
  "phone_heading": "Account with only a phone",
  "phone": "Mobile number with area code",
  "send_code": "Send code by SMS",
  "code_sent": "We sent a code by SMS to",
  "code": "6-digit code",
  "restart": "Start again",
  "delete": "Delete my account",
  "contact": "Need help? Write to",
} %}
{% set errors = {
  "invalid_request": "Check what you typed.",
  "invalid_credentials": "Wrong e-mail or password.",
  "verification_code_wrong": "Wrong code.",
  "verification_code_expired": "This code is no longer valid. Start again to get another.",
  "not_found": "No account has this number.",
  "password_required": "This account has a password. Start again and use your e-mail and password.",
  "too_many_attempts": "Too many attempts. Wait and try again.",
  "daily_code_limit": "Too many codes today. Try again tomorrow.",
  "other": "That did not work. Try again in a moment.",
} %}
