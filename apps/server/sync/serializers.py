from rest_framework import serializers

from common.serializers import CamelCaseSerializer
from practice.serializers import PuttSerializer, RoundSerializer, SessionSerializer
from sync.models import RecordType


class ChangesQuerySerializer(CamelCaseSerializer):
    since_revision = serializers.IntegerField(
        min_value=0, default=0, help_text="`revision` of the previous page."
    )
    limit = serializers.IntegerField(min_value=1, max_value=500, default=100)


class TombstoneSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(RecordType.choices, source="record_type")
    id = serializers.UUIDField(source="record_id")


class ChangePageSerializer(CamelCaseSerializer):
    sessions = SessionSerializer(many=True)
    putts = PuttSerializer(many=True)
    rounds = RoundSerializer(many=True)
    tombstones = TombstoneSerializer(many=True)
    revision = serializers.IntegerField(help_text="`sinceRevision` of the next request.")
    has_more = serializers.BooleanField()
