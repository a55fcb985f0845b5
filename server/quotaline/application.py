"""Builds the FastAPI application."""

import asyncio

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from quotaline.core.body_limit import BodyLimitMiddleware
from quotaline.core.database import POOL_SIZE
from quotaline.core.error_handlers import register_error_handlers
from quotaline.core.logs import RequestLogMiddleware
from quotaline.discovery import import_domain_modules, load_models


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(cors_origins: list[str]) -> FastAPI:
    load_models()
    app = FastAPI(
        title="Quotaline",
        version="0.1.0",
        # The interactive pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=get_operation_id,
        separate_input_output_schemas=False,
    )
    app.state.connection_semaphore = asyncio.Semaphore(POOL_SIZE)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=4096, compresslevel=1)
    app.add_middleware(CORSMiddleware, allow_origins=cors_origins, allow_methods=["*"], allow_headers=["*"])
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for module in import_domain_modules("router"):
        app.include_router(module.router)
    return app
