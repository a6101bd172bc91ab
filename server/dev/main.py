"""Development entry point: the real application with fake external services."""

from dataclasses import replace

from fastapi import FastAPI

from app.gateways import Gateways, create_gateways
from app.main import create_app
from app.settings import Settings
from dev.fakes import FakeServiceTransport
from dev.fakes.mail import PrintingMailer
from dev.fakes.store import FakeReceiptVerifier
from dev.settings import DevelopmentSettings


def create_development_gateways(
    settings: Settings, transport: FakeServiceTransport | None = None
) -> Gateways:
    gateways = create_gateways(settings, transport or FakeServiceTransport())
    return replace(
        gateways,
        mailer=gateways.mailer or PrintingMailer(),
        receipt_verifiers=gateways.receipt_verifiers | {"fake": FakeReceiptVerifier()},
    )


def create_development_app() -> FastAPI:
    settings = DevelopmentSettings()
    return create_app(settings, create_development_gateways(settings))
