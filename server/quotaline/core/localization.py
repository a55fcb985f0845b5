"""Text that the server writes for people, in every language of the app."""

from enum import StrEnum

from pydantic import BaseModel
from sqlalchemy import Dialect, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB


class Language(StrEnum):
    EN = "en"
    ES = "es"


class LocalizedText(BaseModel, frozen=True):
    """Has one field per Language."""

    en: str
    es: str

    def get_text(self, language: Language) -> str:
        return str(getattr(self, language))

    def format(self, **values: object) -> "LocalizedText":
        """Fill the placeholders of each language. A LocalizedText value is inserted in that language."""

        def format_text(language: Language) -> str:
            return self.get_text(language).format_map(
                {
                    name: value.get_text(language) if isinstance(value, LocalizedText) else value
                    for name, value in values.items()
                }
            )

        return LocalizedText(**{language.value: format_text(language) for language in Language})


def join_lines(lines: list[LocalizedText]) -> LocalizedText:
    return LocalizedText(
        **{language.value: "\n".join(line.get_text(language) for line in lines) for language in Language}
    )


class LocalizedTextColumn(TypeDecorator[LocalizedText]):
    impl = JSONB(none_as_null=True)
    cache_ok = True

    def process_bind_param(self, value: LocalizedText | None, dialect: Dialect) -> dict[str, str] | None:
        return None if value is None else value.model_dump()

    def process_result_value(self, value: dict[str, str] | None, dialect: Dialect) -> LocalizedText | None:
        return None if value is None else LocalizedText(**value)
