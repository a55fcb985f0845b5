from datetime import timedelta

from sqlalchemy import delete

from quotaline.auth.models import SignInAttempt, UserSession
from quotaline.auth.sessions import SESSION_LIFETIME
from quotaline.core.clock import get_current_time
from quotaline.core.database import open_transaction
from quotaline.core.jobs import schedule_every

# Longer than an attempt's lifetime, so that a late callback still returns to the app.
ATTEMPT_RETENTION = timedelta(days=1)


@schedule_every(timedelta(hours=1))
def delete_expired_sessions() -> None:
    now = get_current_time()
    with open_transaction() as session:
        session.execute(delete(SignInAttempt).where(SignInAttempt.created_at < now - ATTEMPT_RETENTION))
        session.execute(delete(UserSession).where(UserSession.last_used_at < now - SESSION_LIFETIME))
