"""Which status can follow which, and when."""

from datetime import datetime, timedelta

from app.errors import DomainError
from app.models.booking import Booking, BookingStatus

CANCEL_CUTOFF = timedelta(hours=2)
NO_SHOW_WINDOW = timedelta(minutes=30)

NEXT_STATUSES = {
    BookingStatus.REQUESTED: {BookingStatus.CONFIRMED, BookingStatus.CANCELED},
    BookingStatus.CONFIRMED: {
        BookingStatus.IN_PROGRESS,
        BookingStatus.CANCELED,
        BookingStatus.NO_SHOW,
    },
    BookingStatus.IN_PROGRESS: {BookingStatus.READY},
    BookingStatus.READY: {BookingStatus.COMPLETED},
}


class BookingTransitionError(DomainError):
    code = "booking_transition"
    status_code = 409


class BookingExpiredError(DomainError):
    code = "booking_expired"
    status_code = 409


class NoShowWindowError(DomainError):
    code = "no_show_window"
    status_code = 409


class CancelCutoffError(DomainError):
    code = "cancel_cutoff"
    status_code = 409


def check_transition(booking: Booking, status: BookingStatus, now: datetime) -> None:
    if status not in NEXT_STATUSES.get(booking.status, ()):
        raise BookingTransitionError(
            f"A booking with status={booking.status} cannot move to status={status}.",
            status=booking.status,
        )
    if status is BookingStatus.CONFIRMED and now >= booking.slot_start:
        raise BookingExpiredError(f"The request expired at slotStart={booking.slot_start}.")
    no_show_deadline = booking.slot_start + NO_SHOW_WINDOW
    if status is BookingStatus.NO_SHOW and not booking.slot_start <= now <= no_show_deadline:
        raise NoShowWindowError(
            f"status=no_show is allowed from {booking.slot_start} to {no_show_deadline}."
        )


def check_rider_cancellation(booking: Booking, now: datetime) -> None:
    check_transition(booking, BookingStatus.CANCELED, now)
    deadline = booking.slot_start - CANCEL_CUTOFF
    if now > deadline:
        raise CancelCutoffError(f"The rider could cancel until {deadline}.")
