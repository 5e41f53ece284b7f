from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.serializers import describe_errors
from practice import services
from practice.models import Putt, Session
from practice.serializers import PuttSerializer, RoundSerializer, SessionSerializer

PUT_ERRORS = describe_errors(400, 401, 404, 410, 413)
DELETE_RESPONSES = {204: None, **describe_errors(401, 404)}


class SessionView(APIView):
    @extend_schema(
        operation_id="putSession",
        request=SessionSerializer,
        responses={200: SessionSerializer, **PUT_ERRORS},
    )
    def put(self, request: Request, id: UUID) -> Response:
        """Creates the session, or replaces it if `updatedAt` is later. Returns the stored one."""
        fields = SessionSerializer.parse_input(request.data)
        session = services.put_session(user=get_request_user(request), record_id=id, **fields)
        return Response(SessionSerializer(session).data)

    @extend_schema(operation_id="deleteSession", responses=DELETE_RESPONSES)
    def delete(self, request: Request, id: UUID) -> Response:
        """Deletes the session with its putts, rounds and clips. Later uploads of them get 410."""
        services.delete_record(Session, user=get_request_user(request), record_id=id)
        return Response(status=204)


class PuttView(APIView):
    @extend_schema(
        operation_id="putPutt",
        request=PuttSerializer,
        responses={200: PuttSerializer, **PUT_ERRORS},
    )
    def put(self, request: Request, id: UUID) -> Response:
        """Creates the putt, or replaces it if `updatedAt` is later. Returns the stored one."""
        fields = PuttSerializer.parse_input(request.data)
        putt = services.put_putt(user=get_request_user(request), record_id=id, **fields)
        return Response(PuttSerializer(putt).data)

    @extend_schema(operation_id="deletePutt", responses=DELETE_RESPONSES)
    def delete(self, request: Request, id: UUID) -> Response:
        """Deletes the putt and its clip. Later uploads of them get 410."""
        services.delete_record(Putt, user=get_request_user(request), record_id=id)
        return Response(status=204)


class RoundView(APIView):
    @extend_schema(
        operation_id="putRound",
        request=RoundSerializer,
        responses={200: RoundSerializer, **PUT_ERRORS},
    )
    def put(self, request: Request, id: UUID) -> Response:
        """Creates the round, or replaces it if `updatedAt` is later. Returns the stored one."""
        fields = RoundSerializer.parse_input(request.data)
        round_ = services.put_round(user=get_request_user(request), record_id=id, **fields)
        return Response(RoundSerializer(round_).data)
