"""Development entry point: the real application with fake external services."""

from fastapi import FastAPI

from app.gateways import Gateways, create_gateways
from app.main import create_app
from app.settings import Settings
from dev.fakes import FakeServiceTransport
from dev.settings import DevelopmentSettings


def create_development_gateways(settings: Settings) -> Gateways:
    return create_gateways(settings, FakeServiceTransport())


def create_development_app() -> FastAPI:
    settings = DevelopmentSettings()
    return create_app(settings, create_development_gateways(settings))
