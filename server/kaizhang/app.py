"""Builds the FastAPI application from an entry point's settings and services."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from kaizhang.core.error_handlers import install_error_handlers
from kaizhang.core.interpreter import tune_interpreter
from kaizhang.core.middleware import BodyLimitMiddleware, RequestIdMiddleware
from kaizhang.core.schemas import ErrorOutput
from kaizhang.features import JOBS, ROUTERS
from kaizhang.runtime import Runtime, Services
from kaizhang.scheduling import create_scheduler
from kaizhang.settings import Settings


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_api()
    app.state.runtime = Runtime(settings, services)
    return app


def create_api() -> FastAPI:
    """The routes without a runtime, which is all that the OpenAPI file needs."""
    app = FastAPI(
        title="Kaizhang API",
        version="0.2.0",
        lifespan=_run_background_work,
        generate_unique_id_function=_get_operation_id,
        responses={"4XX": {"model": ErrorOutput, "description": "The request was refused"}},
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestIdMiddleware)
    install_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def _run_background_work(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    tune_interpreter()
    scheduler = create_scheduler(runtime, JOBS)
    async with runtime.services.event_bus.connect():
        scheduler.start()
        try:
            yield
        finally:
            scheduler.shutdown()
            runtime.engine.dispose()
