"""Texts that the server writes for people to read, in exports and email."""

from collections.abc import Mapping
from typing import Literal, NamedTuple

Language = Literal["zh-CN", "en"]


class Label(NamedTuple):
    chinese: str
    english: str

    def get_text(self, language: Language) -> str:
        return self.english if language == "en" else self.chinese


Labels = Mapping[object, Label]
