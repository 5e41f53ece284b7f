import json

import pytest
from websockets import ConnectionClosed

RECEIVE_TIMEOUT_SECONDS = 30


def receive_json(websocket):
    return json.loads(websocket.recv(RECEIVE_TIMEOUT_SECONDS))


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as exception_info:
        websocket.recv(RECEIVE_TIMEOUT_SECONDS)
    return exception_info.value.rcvd.code
