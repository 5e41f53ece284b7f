from drf_spectacular.plumbing import get_lib_doc_excludes

from common.serializers import CamelCaseSerializer


def get_docstring_exclusions() -> list[type]:
    """Return the base classes whose docstrings must not describe their subclasses in the schema."""
    return [*get_lib_doc_excludes(), CamelCaseSerializer]  # type: ignore[no-untyped-call]
