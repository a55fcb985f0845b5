"""Keeps a spreadsheet from evaluating a CSV cell. `unescape_cell` reverses `escape_cell` exactly."""

import re

# A formula, or digits that a number would lose: a leading zero, or the twelfth digit onwards.
EVALUATED_TEXT = re.compile(r"'*(?:[=+\-@\t\r]|0[0-9]+\Z|[0-9]{12,}\Z)")
# Other tools protect a cell as ="0123".
TEXT_FORMULA = re.compile(r'="([^"]*)"')


def escape_cell(text: str) -> str:
    return f"'{text}" if EVALUATED_TEXT.match(text) else text


def unescape_cell(text: str) -> str:
    if text.startswith("'") and EVALUATED_TEXT.match(text):
        return text[1:]
    formula = TEXT_FORMULA.fullmatch(text)
    return formula[1] if formula else text
