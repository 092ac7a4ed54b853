from dataclasses import dataclass


@dataclass(frozen=True)
class TranslatedText:
    """One text in each `Language`. The Shona and Ndebele texts are model-translated."""

    en: str
    sn: str
    nd: str

    def render(self, language: str, **values: object) -> str:
        return getattr(self, language).format(**values)
