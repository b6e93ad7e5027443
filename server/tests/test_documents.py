import gzip
import json
from uuid import UUID

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tagdeck_server.core.errors import ApiError
from tagdeck_server.projects.documents import MAX_DOCUMENT_DEPTH, check_document, exceeds_depth
from tests.clients import create_document

PROJECT_ID = "5f0c1d1e-7c0b-4b43-9d55-0c6f3c1f7a11"

strings = st.text(alphabet='[]{}"\\\0 aé', max_size=6)
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | strings,
    lambda children: (
        st.lists(children, max_size=3) | st.dictionaries(strings, children, max_size=3)
    ),
    max_leaves=15,
)


def measure_depth(value):
    if not isinstance(value, dict | list):
        return 0
    children = value.values() if isinstance(value, dict) else value
    return 1 + max(map(measure_depth, children), default=0)


def get_error_code(content):
    try:
        check_document(content, UUID(PROJECT_ID))
    except ApiError as error:
        return error.body.code
    return None


@given(json_values)
def test_depth_scan_agrees_with_the_parsed_value(value):
    content, depth = json.dumps(value, ensure_ascii=False).encode(), measure_depth(value)
    assert not exceeds_depth(content, depth)
    assert depth == 0 or exceeds_depth(content, depth - 1)


@given(json_values)
def test_unknown_fields_are_stored_unchanged(value):
    content = create_document(PROJECT_ID, connections=value)
    assert gzip.decompress(check_document(content, UUID(PROJECT_ID)).gzip_content) == content


@given(st.integers(0, 120), st.binary(max_size=8))
def test_corrupted_document_is_accepted_or_refused_with_a_cause(index, noise):
    content = create_document(PROJECT_ID, image_hashes=["a" * 64])
    code = get_error_code(content[:index] + noise + content[index + 1 :])
    assert code is None or code.startswith("DOCUMENT_")


@pytest.mark.parametrize(
    ("depth", "expected"),
    [(MAX_DOCUMENT_DEPTH, None), (MAX_DOCUMENT_DEPTH + 1, "DOCUMENT_TOO_DEEP")],
)
def test_depth_limit(depth, expected):
    nested = json.loads("[" * (depth - 1) + "]" * (depth - 1))
    assert get_error_code(create_document(PROJECT_ID, extra=nested)) == expected


def test_nesting_beyond_the_parsers_recursion_limit_is_refused():
    assert get_error_code(b"[" * 1_000_000) == "DOCUMENT_TOO_DEEP"


INVALID_DOCUMENTS = {
    "empty": b"",
    "not an object": b"[]",
    "UTF-16": create_document(PROJECT_ID).decode().encode("utf-16"),
    "NaN": create_document(PROJECT_ID, extra=float("nan")),
    "version as text": create_document(PROJECT_ID, schemaVersion="1"),
    "version as boolean": create_document(PROJECT_ID, schemaVersion=True),
    "version zero": create_document(PROJECT_ID, schemaVersion=0),
    "another project id": create_document(str(UUID(int=1))),
    "lone surrogate in the id": create_document("\ud800"),
    "object as image hash": create_document(PROJECT_ID, image_hashes=[{"name": 1}]),
    "no project": create_document(PROJECT_ID, project={}),
    "path as image hash": create_document(PROJECT_ID, image_hashes=["../secret"]),
    "too many images": create_document(PROJECT_ID, image_hashes=map("{:064x}".format, range(1001))),
}


@pytest.mark.parametrize("content", INVALID_DOCUMENTS.values(), ids=INVALID_DOCUMENTS)
def test_invalid_document_is_refused(content):
    assert get_error_code(content) == "DOCUMENT_INVALID"


def test_image_hashes_are_collected_once_and_null_is_ignored():
    content = create_document(PROJECT_ID, image_hashes=["a" * 64, None, "a" * 64, "b" * 64])
    assert check_document(content, UUID(PROJECT_ID)).image_hashes == {"a" * 64, "b" * 64}
