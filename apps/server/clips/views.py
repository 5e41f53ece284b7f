from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from clips.downloads import get_complete_clip, stream_clip
from clips.keys import parse_putt_id
from clips.ranges import ByteRange, parse_content_range, parse_range
from clips.serializers import UploadStatusSerializer
from clips.uploads import put_chunk
from common.serializers import describe_errors

CLIP_CONTENT_TYPE = "video/mp4"

CONTENT_RANGE_HEADER = OpenApiParameter(
    "Content-Range", str, "header", required=True, description="`bytes FIRST-LAST/TOTAL`"
)
RANGE_HEADER = OpenApiParameter("Range", str, "header", description="A single byte range.")


class ClipView(APIView):
    @extend_schema(
        operation_id="putClipChunk",
        parameters=[CONTENT_RANGE_HEADER],
        request={"application/octet-stream": OpenApiTypes.BINARY},
        responses={200: UploadStatusSerializer, **describe_errors(400, 401, 404, 409, 410, 413)},
    )
    def put(self, request: Request, key: str) -> Response:
        """Appends a chunk to the clip of an uploaded putt.

        A chunk that is already stored gets 200, and one at another wrong offset gets 409. Both
        replies carry the `offset` at which to continue.
        """
        clip = put_chunk(
            user=get_request_user(request),
            putt_id=parse_putt_id(key),
            byte_range=parse_content_range(request.headers.get("Content-Range", "")),
            content=request.read(),
        )
        return Response(UploadStatusSerializer(clip).data)

    @extend_schema(
        operation_id="getClip",
        parameters=[RANGE_HEADER],
        responses={
            (200, CLIP_CONTENT_TYPE): OpenApiTypes.BINARY,
            (206, CLIP_CONTENT_TYPE): OpenApiTypes.BINARY,
            **describe_errors(401, 404, 416),
        },
    )
    def get(self, request: Request, key: str) -> StreamingHttpResponse:
        """Streams a completely uploaded clip, or the requested range of it."""
        clip = get_complete_clip(user=get_request_user(request), putt_id=parse_putt_id(key))
        requested_range = parse_range(request.headers.get("Range", ""), clip.size_bytes)
        byte_range = requested_range or ByteRange(0, clip.size_bytes, clip.size_bytes)
        response = StreamingHttpResponse(
            stream_clip(clip=clip, byte_range=byte_range),
            content_type=CLIP_CONTENT_TYPE,
            headers={
                "Accept-Ranges": "bytes",
                "Cache-Control": "private, no-store",
                "Content-Length": str(byte_range.length),
            },
        )
        if requested_range:
            response.status_code = 206
            response["Content-Range"] = byte_range.format_content_range()
        return response
