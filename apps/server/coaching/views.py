from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from coaching.reports import build_report
from coaching.selectors import list_samples
from coaching.serializers import CoachingQuerySerializer, CoachingReportSerializer
from common.serializers import describe_errors


class CoachingView(APIView):
    @extend_schema(
        operation_id="getCoaching",
        parameters=[CoachingQuerySerializer],
        responses={200: CoachingReportSerializer, **describe_errors(400, 401)},
    )
    def get(self, request: Request) -> Response:
        """Ranks the golfer's faults, without failed putts, green sessions and Ladder drills."""
        window_days = CoachingQuerySerializer.parse_input(request.query_params)["window_days"]
        samples = list_samples(user=get_request_user(request), window_days=window_days)
        report = build_report(samples=samples, window_days=window_days)
        return Response(CoachingReportSerializer(report).data)
