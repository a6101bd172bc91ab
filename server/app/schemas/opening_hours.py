import datetime as dt
from itertools import pairwise
from typing import Annotated, Self

from pydantic import AfterValidator, Field, model_validator

from app.schemas.common import SINGLE_LINE, RequestSchema

MinuteOfDay = Annotated[
    int, Field(ge=0, le=24 * 60, multiple_of=30, description="Minutes after local midnight.")
]


class OpeningPeriod(RequestSchema):
    """A day with a break has two periods."""

    weekday: Annotated[int, Field(ge=0, le=6, description="0 is Monday.")]
    opens_min: MinuteOfDay
    closes_min: MinuteOfDay

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.closes_min <= self.opens_min:
            raise ValueError("closesMin must be greater than opensMin")
        return self


class Closure(RequestSchema):
    """The local dates from startDate to endDate, both included."""

    start_date: dt.date
    end_date: dt.date
    reason: Annotated[str, Field(max_length=60), SINGLE_LINE] = ""

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.end_date < self.start_date:
            raise ValueError("endDate must not be before startDate")
        return self


def _sort_periods(periods: list[OpeningPeriod]) -> list[OpeningPeriod]:
    ordered = sorted(periods, key=lambda period: (period.weekday, period.opens_min))
    for earlier, later in pairwise(ordered):
        if earlier.weekday == later.weekday and later.opens_min <= earlier.closes_min:
            raise ValueError(f"the periods of weekday={later.weekday} must have a gap between them")
    for first, third in zip(ordered, ordered[2:], strict=False):
        if first.weekday == third.weekday:
            raise ValueError(f"weekday={first.weekday} must have at most 2 periods")
    return ordered


WeeklyHours = Annotated[list[OpeningPeriod], Field(max_length=14), AfterValidator(_sort_periods)]
Closures = Annotated[
    list[Closure],
    Field(max_length=30),
    AfterValidator(lambda closures: sorted(closures, key=lambda closure: closure.start_date)),
]
