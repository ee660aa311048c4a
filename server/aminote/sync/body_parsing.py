"""Validates a push straight from its bytes, which is a third faster than `json.loads` first."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from pydantic import ValidationError

from aminote.sync.schemas import ValidPushRequest


class PushHttpRequest(Request):
    async def json(self) -> Any:
        """FastAPI accepts a model instance as it is, and validates any other body as usual."""
        try:
            return ValidPushRequest.model_validate_json(await self.body())
        except ValidationError:
            return await super().json()


class SyncRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_sync_request(request: Request) -> Response:
            return await handle_request(PushHttpRequest(request.scope, request.receive))

        return handle_sync_request
