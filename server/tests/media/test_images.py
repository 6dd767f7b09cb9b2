import io
import struct

import pytest
from hypothesis import given
from hypothesis import strategies as st

from roadstead.errors import ApiError
from roadstead.media.images import MAX_UPLOAD_BYTES, process_image
from tests.support.images import RED, build_camera_exif, decode_image, encode_image

SMALL_JPEG = encode_image(exif=build_camera_exif(orientation=6))


def get_error_code(content: bytes) -> str:
    with pytest.raises(ApiError) as raised:
        process_image(io.BytesIO(content))
    return raised.value.code


def test_rotated_camera_photo_becomes_upright_at_2048_px():
    upload = encode_image((4000, 3000), exif=build_camera_exif(orientation=6))

    image = decode_image(process_image(io.BytesIO(upload)).content)

    assert image.size == (1536, 2048)
    assert image.getpixel((1400, 100)) == pytest.approx(RED, abs=8)


def test_metadata_is_stripped_from_photo_and_thumbnail():
    upload = encode_image(
        exif=build_camera_exif(orientation=1), comment=b"private", xmp=b"<x>private</x>"
    )

    processed = process_image(io.BytesIO(upload))

    for content in (processed.content, processed.thumbnail_content):
        assert [marker for marker, _ in decode_image(content).applist] == ["APP0"]


def test_heic_becomes_an_upright_jpeg():
    upload = encode_image((128, 64), "HEIF", exif=build_camera_exif(orientation=6))

    image = decode_image(process_image(io.BytesIO(upload)).content)

    assert (image.format, image.size) == ("JPEG", (64, 128))


def test_small_photo_is_not_enlarged():
    processed = process_image(io.BytesIO(encode_image((300, 200))))

    assert decode_image(processed.content).size == (300, 200)


def test_thumbnail_is_640_px_on_its_long_edge():
    processed = process_image(io.BytesIO(encode_image((1600, 1200))))

    assert decode_image(processed.thumbnail_content).size == (640, 480)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(encode_image(image_format="PNG"), id="png"),
        pytest.param(encode_image(image_format="GIF"), id="gif"),
        pytest.param(encode_image(image_format="AVIF"), id="avif"),
        pytest.param(encode_image((800, 600))[:2000], id="truncated"),
        pytest.param(b"<html></html>", id="html"),
        pytest.param(b"", id="empty"),
    ],
)
def test_other_content_is_rejected(content):
    assert get_error_code(content) == "unsupported_image"


def test_file_over_the_byte_limit_is_rejected():
    assert get_error_code(SMALL_JPEG.ljust(MAX_UPLOAD_BYTES + 1, b"\0")) == "payload_too_large"


@pytest.mark.parametrize("edge_px", [8_000, 60_000])
def test_header_over_the_pixel_limit_is_rejected(edge_px):
    content = bytearray(encode_image())
    size_offset = content.index(b"\xff\xc0") + 5
    struct.pack_into(">HH", content, size_offset, edge_px, edge_px)

    assert get_error_code(bytes(content)) == "too_many_pixels"


@pytest.mark.filterwarnings("ignore::UserWarning")
@given(index=st.integers(0, len(SMALL_JPEG) - 1), value=st.integers(0, 255))
def test_corrupt_byte_gives_a_jpeg_or_a_client_error(index, value):
    content = bytearray(SMALL_JPEG)
    content[index] = value

    try:
        outcome = decode_image(process_image(io.BytesIO(content)).content).format
    except ApiError as error:
        outcome = error.code

    assert outcome in {"JPEG", "unsupported_image", "too_many_pixels"}
