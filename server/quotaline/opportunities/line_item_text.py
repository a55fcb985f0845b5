"""Line items as the text of one cell, one a line: quantity, name and unit price."""

import re
from collections.abc import Iterable, Mapping
from decimal import Decimal
from typing import NamedTuple

from quotaline.opportunities.schemas import MAX_LINE_ITEM_COUNT, MAX_QUANTITY

LINE = re.compile(r"(\d{1,7}(?:\.\d{1,3})?) [×x] (.{1,120}) @ (\d{1,12}(?:\.\d{1,4})?)")


class LineItemText(NamedTuple):
    quantity: Decimal
    name: str
    unit_price: Decimal


def format_line_items(line_items: Iterable[Mapping[str, str]]) -> str:
    return "\n".join(
        f"{item['quantity']} × {' '.join(item['name'].split())} @ {item['unitPrice']}" for item in line_items
    )


def parse_line_items(text: str) -> list[LineItemText] | None:
    """Return None when `text` is not a valid list of line items."""
    matches = [LINE.fullmatch(line.strip()) for line in text.splitlines()]
    items = [LineItemText(Decimal(match[1]), match[2], Decimal(match[3])) for match in matches if match]
    is_complete = len(items) == len(matches) <= MAX_LINE_ITEM_COUNT
    return items if is_complete and all(0 < item.quantity <= MAX_QUANTITY for item in items) else None
