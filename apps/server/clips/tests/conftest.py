import pytest

from clips.tests.helpers import list_files


@pytest.fixture(params=["local", "s3"])
def count_stored_files(request, settings, clip_directory):
    """Runs a test on each storage backend."""
    if request.param == "local":
        return lambda: len(list_files(clip_directory))

    bucket = request.getfixturevalue("s3_bucket")
    options = request.getfixturevalue("s3_server").storage_options
    settings.STORAGES = {
        "default": {"BACKEND": "storages.backends.s3.S3Storage", "OPTIONS": options}
    }
    return lambda: len(list(bucket.objects.all()))
