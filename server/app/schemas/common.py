"""Base classes and field types of the request and response models."""

import datetime as dt
from collections.abc import Callable
from decimal import Decimal
from typing import Annotated, Any, Generic, TypeVar

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

from app.clock import get_latest_local_date
from app.errors import list_error_codes
from app.text import normalize_line, normalize_multiline_text

Item = TypeVar("Item")

CENT = Decimal("0.01")
EARLIEST_DATE = dt.date(1950, 1, 1)


def build_json_name(field_name: str) -> str:
    """Convert cost_brl to costBRL, and any other field_name to camelCase."""
    return to_camel(field_name).replace("Brl", "BRL")


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=build_json_name,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(Schema):
    """Rejects unknown fields, so that a misspelled one is not silently dropped."""

    model_config = ConfigDict(extra="forbid")


class UpdateSchema(RequestSchema):
    """A PATCH body. Declare each field with `= OMITTED`; its type decides if null is valid."""

    def get_changes(self, *, exclude: set[str] | None = None) -> dict[str, Any]:
        return self.model_dump(exclude_unset=True, exclude=exclude)


OMITTED: Any = Field(default_factory=lambda: None)


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None = None


def _add_code_enum(json_schema: dict[str, Any]) -> None:
    json_schema["enum"] = list_error_codes()


class ErrorResponse(Schema):
    code: str = Field(json_schema_extra=_add_code_enum)
    message: str
    params: dict[str, Any]


def _build_text_validator(normalize: Callable[[str], str]) -> BeforeValidator:
    def validate_text(value: Any) -> Any:
        if not isinstance(value, str):
            return value
        if "\x00" in value:
            raise ValueError("must not contain a NUL character")
        return normalize(value)

    return BeforeValidator(validate_text)


# Usage: Annotated[str, Field(max_length=80), SINGLE_LINE]. Limits apply after normalization.
SINGLE_LINE = _build_text_validator(normalize_line)
MULTILINE = _build_text_validator(normalize_multiline_text)


def _reject_future_date(value: dt.date) -> dt.date:
    if value > get_latest_local_date():
        raise ValueError("must not be in the future")
    return value


Name = Annotated[str, Field(min_length=1, max_length=80), SINGLE_LINE]
SearchText = Annotated[str, Field(max_length=80), SINGLE_LINE]
Km = Annotated[int, Field(ge=0, le=999_999)]
PastDate = Annotated[dt.date, Field(ge=EARLIEST_DATE), AfterValidator(_reject_future_date)]
Money = Annotated[
    Decimal,
    Field(ge=0, le=Decimal("9999999.99"), decimal_places=2),
    AfterValidator(lambda value: abs(value).quantize(CENT)),
]
