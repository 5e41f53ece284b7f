from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.serializers import describe_errors
from sync.feed import get_change_page
from sync.serializers import ChangePageSerializer, ChangesQuerySerializer


class ChangesView(APIView):
    @extend_schema(
        operation_id="getChanges",
        parameters=[ChangesQuerySerializer],
        responses={200: ChangePageSerializer, **describe_errors(400, 401)},
    )
    def get(self, request: Request) -> Response:
        """Returns the records and deletions after `sinceRevision`, oldest first.

        The session of every putt and round is in the same page or an earlier one.
        """
        query = ChangesQuerySerializer.parse_input(request.query_params)
        page = get_change_page(user=get_request_user(request), **query)
        return Response(ChangePageSerializer(page).data)
