from quotaline.core.schemas import Schema


class AnalyticsLinkRead(Schema):
    url: str
