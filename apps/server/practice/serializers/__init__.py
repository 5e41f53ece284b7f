from practice.serializers.putt import PuttSerializer
from practice.serializers.round import RoundSerializer
from practice.serializers.session import SessionSerializer

__all__ = ["PuttSerializer", "RoundSerializer", "SessionSerializer"]
