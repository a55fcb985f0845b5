from enum import StrEnum


class PullMode(StrEnum):
    """`complete` compares the whole working set. `recent` compares recent updates, and removes nothing."""

    COMPLETE = "complete"
    RECENT = "recent"
