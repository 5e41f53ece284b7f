from typing import Any

import requests
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import User
from clips.ranges import ByteRange


def issue_access_token(user: User) -> str:
    return str(AccessToken.for_user(user))


class HttpClient(requests.Session):
    """Calls a local server by path."""

    def __init__(self, base_url: str, access_token: str | None = None) -> None:
        super().__init__()
        self.base_url = base_url
        self.trust_env = False
        if access_token:
            self.headers["Authorization"] = f"Bearer {access_token}"

    def request(self, method: Any, url: Any, *args: Any, **kwargs: Any) -> requests.Response:
        kwargs.setdefault("timeout", 60)
        return super().request(method, self.base_url + url, *args, **kwargs)

    def put_chunk(self, path: str, content: bytes, *, start: int, total: int) -> requests.Response:
        content_range = ByteRange(start, start + len(content), total).format_content_range()
        return self.put(path, data=content, headers={"Content-Range": content_range})
