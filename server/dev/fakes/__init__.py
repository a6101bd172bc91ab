"""Fake HTTP services. The module <name> answers the host <name>.fake with `handle_request`."""

import importlib

import httpx

FAKE_HOST_SUFFIX = ".fake"


class FakeServiceTransport(httpx.AsyncHTTPTransport):
    """Answers fake hosts in process, and sends every other request to the network."""

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        if not request.url.host.endswith(FAKE_HOST_SUFFIX):
            return await super().handle_async_request(request)
        module_name = request.url.host.removesuffix(FAKE_HOST_SUFFIX)
        service = importlib.import_module(f"{__name__}.{module_name}")
        return await httpx.MockTransport(service.handle_request).handle_async_request(request)
