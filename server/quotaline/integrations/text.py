"""Reduces text from outside systems to what a record may store."""

from html.parser import HTMLParser

HIDDEN_TAGS = {"script", "style", "title"}
BLOCK_TAGS = {"br", "p", "div", "li", "tr", "td", "blockquote", "h1", "h2", "h3", "h4", "h5", "h6"}


class TextExtractor(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.fragments: list[str] = []
        self.is_hidden = False

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        self.is_hidden = tag in HIDDEN_TAGS
        if tag in BLOCK_TAGS:
            self.fragments.append("\n")

    def handle_endtag(self, tag: str) -> None:
        self.is_hidden = False
        if tag in BLOCK_TAGS:
            self.fragments.append("\n")

    def handle_data(self, data: str) -> None:
        if not self.is_hidden:
            self.fragments.append(data.replace("\n", " "))


def convert_html_to_text(html: str) -> str:
    extractor = TextExtractor()
    # HTMLParser raises AssertionError on an unknown marked section such as `<![x[`.
    extractor.feed(html.replace("<![", "<!"))
    extractor.close()
    lines = (" ".join(line.split()) for line in "".join(extractor.fragments).splitlines())
    return "\n".join(line for line in lines if line)


def clean_text(text: str, max_length: int) -> str:
    """Remove what PostgreSQL refuses (NUL and lone surrogates), and shorten to `max_length`."""
    storable_text = text.replace("\x00", "").encode(errors="replace").decode().strip()
    return storable_text if len(storable_text) <= max_length else f"{storable_text[: max_length - 1]}…"
