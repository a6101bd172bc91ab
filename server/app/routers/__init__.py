"""HTTP routes: parse, authorize, call a service. Each module defines `router`."""

from fastapi import APIRouter

from app.discovery import import_submodules


def list_routers() -> list[APIRouter]:
    return [module.router for module in import_submodules(__name__)]
