"""Domain errors. A service declares a subclass beside the rule that raises it."""

from typing import Any, ClassVar


class DomainError(Exception):
    """An expected failure. The app translates code and interpolates params."""

    code: ClassVar[str]
    status_code: ClassVar[int]

    def __init__(self, message: str, **params: Any) -> None:
        super().__init__(message)
        self.message = message
        self.params = params


class InvalidRequestError(DomainError):
    code = "invalid_request"
    status_code = 422


class UnauthenticatedError(DomainError):
    code = "unauthenticated"
    status_code = 401


class ForbiddenError(DomainError):
    code = "forbidden"
    status_code = 403


class NotFoundError(DomainError):
    code = "not_found"
    status_code = 404


class IdConflictError(DomainError):
    """A client-generated id already identifies a record of another parent."""

    code = "id_conflict"
    status_code = 409


class BodyTooLargeError(DomainError):
    code = "body_too_large"
    status_code = 413


class ServiceUnavailableError(DomainError):
    code = "service_unavailable"
    status_code = 503


class InternalError(DomainError):
    code = "internal_error"
    status_code = 500


def list_error_codes() -> list[str]:
    return sorted(error_class.code for error_class in DomainError.__subclasses__())
