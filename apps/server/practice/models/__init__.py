from practice.models.putt import Putt, PuttStatus
from practice.models.round import Hole, Round, RoundMode
from practice.models.session import DrillType, Session, SessionKind

__all__ = [
    "DrillType",
    "Hole",
    "Putt",
    "PuttStatus",
    "Round",
    "RoundMode",
    "Session",
    "SessionKind",
]
