"""Kannel's sendsms interface. It prints each text instead of sending it."""

import httpx

from dev.fakes.outbox import record_message


def handle_request(request: httpx.Request) -> httpx.Response:
    params = request.url.params
    if request.url.path != "/cgi-bin/sendsms":
        return httpx.Response(404, text="Unknown request.")
    if not params.get("to"):
        return httpx.Response(400, text="Missing receiver number, rejected")
    record_message("SMS", params["to"], params.get("text", ""))
    return httpx.Response(202, text="0: Accepted for delivery")
