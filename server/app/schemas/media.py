from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field

from app.models.media import MediaKind
from app.schemas.common import SINGLE_LINE, Schema

MAX_FILES_PER_RECORD = 10
MAX_FILE_NAME_LENGTH = 255

FileName = Annotated[str, Field(max_length=MAX_FILE_NAME_LENGTH), SINGLE_LINE]
MediaIds = Annotated[
    list[UUID],
    Field(max_length=MAX_FILES_PER_RECORD),
    AfterValidator(lambda media_ids: list(dict.fromkeys(media_ids))),
]


class MediaPublic(Schema):
    id: UUID
    kind: MediaKind
    name: str
    size_bytes: int

    @computed_field  # type: ignore[prop-decorator]
    @property
    def path(self) -> str:
        return f"/media/{self.id}"

    @computed_field  # type: ignore[prop-decorator]
    @property
    def thumbnail_path(self) -> str | None:
        return f"/media/{self.id}/thumbnail" if self.kind is MediaKind.IMAGE else None
