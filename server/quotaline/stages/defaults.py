from uuid import UUID

from quotaline.stages.models import Stage, StageKind

DEFAULT_STAGES: list[tuple[str, StageKind, int, list[str]]] = [
    ("Discovery", StageKind.OPEN, 20, []),
    ("Proposal", StageKind.OPEN, 50, ["amount", "expectedClose"]),
    ("Negotiation", StageKind.OPEN, 80, []),
    ("Won", StageKind.WON, 100, ["amount"]),
    ("Lost", StageKind.LOST, 0, []),
]


def build_default_stages(company_id: UUID) -> list[Stage]:
    return [
        Stage(
            company_id=company_id,
            name=name,
            order=order,
            kind=kind,
            default_probability=probability,
            required_fields=required_fields,
        )
        for order, (name, kind, probability, required_fields) in enumerate(DEFAULT_STAGES)
    ]
