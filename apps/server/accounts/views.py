from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import services, sign_in, tokens
from accounts.authentication import get_request_user
from accounts.serializers import (
    AccessTokenSerializer,
    CodeSerializer,
    CredentialsSerializer,
    ProfileSerializer,
    RefreshTokenSerializer,
    UserSerializer,
    VerifySerializer,
)
from common.serializers import describe_errors
from common.views import PublicView


class CodeView(PublicView):
    throttle_scope = "code_request"

    @extend_schema(
        operation_id="requestCode",
        request=CodeSerializer,
        responses={204: None, **describe_errors(400, 429, 503)},
    )
    def post(self, request: Request) -> Response:
        """Emails a sign-in code in the language of `locale`."""
        sign_in.request_code(**CodeSerializer.parse_input(request.data))
        return Response(status=204)


class VerifyView(PublicView):
    throttle_scope = "code_verification"

    @extend_schema(
        operation_id="verifyCode",
        request=VerifySerializer,
        responses={200: CredentialsSerializer, **describe_errors(400, 429)},
    )
    def post(self, request: Request) -> Response:
        """Exchanges a code for tokens, and creates the account at the first sign-in."""
        credentials = sign_in.verify_code(**VerifySerializer.parse_input(request.data))
        return Response(CredentialsSerializer(credentials).data)


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refreshAccessToken",
        request=RefreshTokenSerializer,
        responses={200: AccessTokenSerializer, **describe_errors(400, 401)},
    )
    def post(self, request: Request) -> Response:
        """Issues an access token. The refresh token stays valid."""
        access = tokens.refresh_access_token(**RefreshTokenSerializer.parse_input(request.data))
        return Response({"access": access})


class LogoutView(PublicView):
    @extend_schema(
        operation_id="revokeRefreshToken",
        request=RefreshTokenSerializer,
        responses={204: None, **describe_errors(400)},
    )
    def post(self, request: Request) -> Response:
        """Revokes one device's refresh token."""
        tokens.revoke_refresh_token(**RefreshTokenSerializer.parse_input(request.data))
        return Response(status=204)


class AccountView(APIView):
    @extend_schema(
        operation_id="getAccount", responses={200: UserSerializer, **describe_errors(401)}
    )
    def get(self, request: Request) -> Response:
        """Returns the signed-in user."""
        return Response(UserSerializer(get_request_user(request)).data)

    @extend_schema(
        operation_id="updateAccount",
        request=ProfileSerializer,
        responses={200: UserSerializer, **describe_errors(400, 401)},
    )
    def patch(self, request: Request) -> Response:
        """Changes the given profile fields."""
        profile = ProfileSerializer.parse_input(request.data)
        user = services.update_account(user=get_request_user(request), **profile)
        return Response(UserSerializer(user).data)

    @extend_schema(operation_id="deleteAccount", responses={204: None, **describe_errors(401)})
    def delete(self, request: Request) -> Response:
        """Ends access at once. A job then removes every record, token and clip."""
        services.delete_account(user=get_request_user(request))
        return Response(status=204)
