from typing import Literal

from quotaline.core.schemas import Schema

Availability = Literal["ok", "unavailable"]
MigrationState = Literal["ok", "pending", "unknown"]


class HealthRead(Schema):
    status: Literal["ok", "degraded", "unavailable"]
    database: Availability
    migrations: MigrationState
    redis: Availability
