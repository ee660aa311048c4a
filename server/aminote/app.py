import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from aminote import limits
from aminote.database import SessionPool
from aminote.error_handlers import add_error_handlers
from aminote.errors import ErrorResponse
from aminote.middleware import AccessLogMiddleware, BodyLimitMiddleware, NoStoreMiddleware
from aminote.profiles.permissions import PERMISSIONS
from aminote.restore.receipts import RECEIPT_HEADER
from aminote.routers import ROUTERS
from aminote.settings import ApiSettings
from aminote.sync.broker import ChangeBroker
from aminote.sync.compatibility import SCHEMA_VERSION_HEADER

# Above the size of an empty pull, which is the most frequent response.
MIN_COMPRESSED_BYTES = 4096


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[dict[str, object]]:
    settings: ApiSettings = app.state.settings
    session_pool = SessionPool(settings)
    change_broker = ChangeBroker(settings.database_url)
    listener = asyncio.create_task(change_broker.listen_forever())
    yield {"settings": settings, "session_pool": session_pool, "change_broker": change_broker}
    listener.cancel()
    with suppress(asyncio.CancelledError):
        await listener
    session_pool.engine.dispose()


def create_routed_app() -> FastAPI:
    """The part of the app that needs no settings."""
    app = FastAPI(
        title="Aminote API",
        version="1.0.0",
        lifespan=manage_resources,
        # The committed openapi.json is the reference, and the docs pages load third-party scripts.
        openapi_url=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: ApiSettings) -> FastAPI:
    app = create_routed_app()
    app.state.settings = settings
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=MIN_COMPRESSED_BYTES, compresslevel=1)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        expose_headers=[RECEIPT_HEADER],
        allow_headers=["Authorization", SCHEMA_VERSION_HEADER],
    )
    app.add_middleware(AccessLogMiddleware)
    return app


def create_openapi_document() -> dict[str, Any]:
    document = create_routed_app().openapi()
    document["info"]["x-limits"] = {
        to_camel(name.lower()): value for name, value in vars(limits).items() if name.isupper()
    }
    document["info"]["x-permissions"] = {
        role: permissions.model_dump(mode="json") for role, permissions in PERMISSIONS.items()
    }
    return document
