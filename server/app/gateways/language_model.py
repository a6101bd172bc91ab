"""Client of an OpenAI-compatible chat completions endpoint."""

import asyncio
import re
from typing import Any

import httpx
from pydantic import BaseModel, Field
from pydantic_core import from_json

from app.settings import Settings

TIMEOUT_SECONDS = 45
MAX_COMPLETION_TOKENS = 1500
INCOMPLETE_FINISH_REASONS = {"length", "content_filter"}
# A server that ignores response_format often wraps the JSON in a Markdown code fence.
CODE_FENCE = re.compile(r"\A```(?:json)?|```\Z")


class LanguageModelError(Exception):
    """The model gave no complete JSON reply."""


class ChatMessage(BaseModel):
    content: str | None = None
    refusal: str | None = None


class ChatChoice(BaseModel):
    message: ChatMessage
    finish_reason: str | None = None


class ChatCompletion(BaseModel):
    choices: list[ChatChoice] = Field(min_length=1)


class LanguageModelClient:
    def __init__(self, http_client: httpx.AsyncClient, settings: Settings) -> None:
        self._http_client = http_client
        self._url = f"{(settings.language_model_url or '').rstrip('/')}/chat/completions"
        self._model_name = settings.language_model_name
        api_key = settings.language_model_api_key
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}

    async def fetch_json(
        self, instructions: str, user_content: str, schema_name: str, schema: dict[str, Any]
    ) -> Any:
        """Return the parsed reply. The caller validates it, because some servers ignore schema."""
        body = {
            "model": self._model_name,
            "messages": [
                {"role": "system", "content": instructions},
                {"role": "user", "content": user_content},
            ],
            "max_completion_tokens": MAX_COMPLETION_TOKENS,
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": schema_name, "strict": True, "schema": schema},
            },
        }
        try:
            async with asyncio.timeout(TIMEOUT_SECONDS):
                response = await self._http_client.post(
                    self._url, json=body, headers=self._headers, timeout=TIMEOUT_SECONDS
                )
            if not response.is_success:
                raise LanguageModelError(f"The model returned status={response.status_code}.")
            return _parse_choice(ChatCompletion.model_validate_json(response.content).choices[0])
        except (httpx.HTTPError, TimeoutError, ValueError) as error:
            raise LanguageModelError(
                f"The model request failed with {type(error).__name__}."
            ) from error


def _parse_choice(choice: ChatChoice) -> Any:
    if choice.message.refusal:
        raise LanguageModelError("The model refused the request.")
    if choice.finish_reason in INCOMPLETE_FINISH_REASONS:
        raise LanguageModelError(f"The model stopped with finish_reason={choice.finish_reason}.")
    return from_json(CODE_FENCE.sub("", (choice.message.content or "").strip()))
