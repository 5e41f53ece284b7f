from clips.ranges import ByteRange
from clips.uploads import put_chunk

CONTENT = bytes(range(100))


def upload_clip(putt, content=CONTENT, total=None):
    """Upload `content` as the first chunk of a clip, which is complete unless `total` is larger."""
    byte_range = ByteRange(0, len(content), total or len(content))
    return put_chunk(user=putt.user, putt_id=putt.id, byte_range=byte_range, content=content)


def send_chunk(client, putt_id, start, stop, total=100):
    return client.put(
        f"/clips/{putt_id}.mp4",
        CONTENT[start:stop],
        content_type="application/octet-stream",
        headers={"Content-Range": f"bytes {start}-{stop - 1}/{total}"},
    )


def list_files(directory):
    return sorted(path for path in directory.rglob("*") if path.is_file())
