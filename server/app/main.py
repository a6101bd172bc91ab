"""Application factory and production entry point."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.routing import BaseRoute

from app.error_handlers import register_error_handlers
from app.events.listener import run_listener
from app.gateways import Gateways, create_gateways
from app.jobs import run_scheduler
from app.logs import configure_logging
from app.middleware import BodyLimitMiddleware, RequestLogMiddleware
from app.resources import create_resources
from app.routers import list_routers
from app.schemas.common import ErrorResponse
from app.settings import Settings


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    configure_logging(settings.log_level)
    resources = create_resources(settings, gateways)

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        async with AsyncExitStack() as stack:
            stack.push_async_callback(resources.database.close)
            stack.push_async_callback(gateways.http_client.aclose)
            database_url = settings.database_url.get_secret_value()
            await stack.enter_async_context(run_listener(database_url, resources.event_hub))
            if settings.jobs_enabled:
                await stack.enter_async_context(run_scheduler(resources))
            yield

    # One flat list: include_router rebuilds each route per app and matches several times slower.
    routes: list[BaseRoute] = [route for router in list_routers() for route in router.routes]
    app = FastAPI(routes=routes, lifespan=run_lifespan, openapi_url=None)
    app.state.resources = resources
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    if settings.cors_origin_regex:
        app.add_middleware(
            CORSMiddleware,
            allow_origin_regex=settings.cors_origin_regex,
            allow_methods=["*"],
            allow_headers=["*"],
        )
    return app


def create_routed_app() -> FastAPI:
    """Return an app with documented routes and no resources, to build the OpenAPI file."""
    app = FastAPI(
        title="Guidão API",
        version="1.0.0",
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    for router in list_routers():
        app.include_router(router)
    return app


def create_production_app() -> FastAPI:
    settings = Settings()
    return create_app(settings, create_gateways(settings))
