from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from quotaline.core.schemas import Email, RequestSchema, Schema
from quotaline.integrations.config import Line


def reject_relative_segments(path: str) -> str:
    if {".", ".."}.intersection(path.replace("\\", "/").split("/")):
        raise ValueError("path must not have a . or .. segment")
    return path


class ComposeLinkCreate(RequestSchema):
    to: Email = ""


class ComposeLinkRead(Schema):
    url: str = Field(description="A `mailto:` link or the address of a web composer.")
    is_logged: bool = Field(description="Whether the sent email will appear as an activity.")


class DirectoryParams(RequestSchema):
    path: Annotated[Line, AfterValidator(reject_relative_segments)] = Field(
        default="", description="Relative to the configured WebDAV root."
    )


class DirectoryEntryRead(Schema):
    name: str
    path: str
    is_directory: bool
    url: str
    size_bytes: int | None
    modified_at: datetime | None


class DirectoryRead(Schema):
    entries: list[DirectoryEntryRead]
