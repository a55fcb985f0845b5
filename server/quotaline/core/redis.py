from functools import cache

from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

from quotaline.core.settings import get_settings

# A request must not wait for an unavailable Redis server.
REDIS_TIMEOUT_SECONDS = 0.5


@cache
def get_redis() -> Redis:
    return Redis.from_url(
        get_settings().redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), 1),
    )
