"""Decodes an untrusted upload and re-encodes it as a JPEG without metadata."""

import io
from dataclasses import dataclass
from typing import BinaryIO

import pillow_heif
from PIL import Image, ImageOps

from roadstead.errors import InvalidInputError, PayloadTooLargeError

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 52_000_000
PHOTO_EDGE_PX = 2048
THUMBNAIL_EDGE_PX = 640
PHOTO_QUALITY = 82
THUMBNAIL_QUALITY = 70

pillow_heif.register_heif_opener(decode_threads=1, depth_images=False, aux_images=False)


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    thumbnail_content: bytes


def process_image(
    upload: BinaryIO, *, edge_px: int = PHOTO_EDGE_PX, thumbnail_edge_px: int = THUMBNAIL_EDGE_PX
) -> ProcessedImage:
    """Return `upload` upright, scaled down to `edge_px` on its long edge, and its thumbnail."""
    _check_byte_count(upload)
    image = _decode_image(upload, edge_px)
    thumbnail = image.copy()
    thumbnail.thumbnail((thumbnail_edge_px, thumbnail_edge_px), Image.Resampling.LANCZOS)
    return ProcessedImage(
        content=_encode_jpeg(image, PHOTO_QUALITY),
        thumbnail_content=_encode_jpeg(thumbnail, THUMBNAIL_QUALITY),
    )


def _check_byte_count(upload: BinaryIO) -> None:
    byte_count = upload.seek(0, io.SEEK_END)
    upload.seek(0)
    if byte_count > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError(f"file has {byte_count} bytes; the limit is {MAX_UPLOAD_BYTES}")


def _decode_image(upload: BinaryIO, edge_px: int) -> Image.Image:
    try:
        # Image.open reads only the header, so the pixel count is known before decoding.
        with Image.open(upload, formats=("JPEG", "HEIF")) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            source.thumbnail((edge_px, edge_px), Image.Resampling.LANCZOS)
            image = ImageOps.exif_transpose(source).convert("RGB")
    except Image.DecompressionBombError as error:
        raise InvalidInputError(
            f"file has more than {MAX_PIXEL_COUNT} pixels", code="too_many_pixels", field="file"
        ) from error
    except Exception as error:  # The decoders raise many exception types for corrupt input.
        raise InvalidInputError(
            "file is not a complete JPEG or HEIC image", code="unsupported_image", field="file"
        ) from error
    image.info.clear()
    return image


def _encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = io.BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=True, progressive=True)
    return output.getvalue()
