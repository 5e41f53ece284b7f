from rest_framework import serializers

from common.serializers import CamelCaseSerializer


class UploadStatusSerializer(CamelCaseSerializer):
    offset = serializers.IntegerField(
        source="received_bytes", help_text="The first byte of the next chunk."
    )
    is_complete = serializers.BooleanField()
