from django.db import DatabaseError, connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.errors import DatabaseUnavailableError
from common.serializers import CamelCaseSerializer, describe_errors


class PublicView(APIView):
    # With an authenticator, an expired bearer token would cause 401 here too.
    authentication_classes = []
    permission_classes = []


class HealthSerializer(CamelCaseSerializer):
    status = serializers.ChoiceField(["ok"])


class HealthView(PublicView):
    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, **describe_errors(503)}
    )
    def get(self, request: Request) -> Response:
        """Checks that the database answers."""
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
        except DatabaseError as error:
            raise DatabaseUnavailableError from error
        return Response({"status": "ok"})
