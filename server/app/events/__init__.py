"""Delivery of events from PostgreSQL NOTIFY to the WebSockets of one worker."""
