"""Clients of external services."""

from dataclasses import dataclass

import httpx

from app.gateways.fipe import FipeClient
from app.settings import Settings


@dataclass(frozen=True)
class Gateways:
    http_client: httpx.AsyncClient
    fipe: FipeClient


def create_gateways(
    settings: Settings, transport: httpx.AsyncBaseTransport | None = None
) -> Gateways:
    http_client = httpx.AsyncClient(transport=transport, timeout=10)
    return Gateways(http_client=http_client, fipe=FipeClient(http_client, settings))
