"""Generated image files for the media tests."""

import io

import pillow_heif
from PIL import ExifTags, Image

pillow_heif.register_heif_opener()

RED = (220, 30, 30)
BLUE = (30, 30, 220)


def encode_image(size=(64, 48), image_format="JPEG", **save_options) -> bytes:
    """Return an image whose left half is red and whose right half is blue."""
    image = Image.new("RGB", size, BLUE)
    image.paste(RED, (0, 0, size[0] // 2, size[1]))
    output = io.BytesIO()
    image.save(output, image_format, **save_options)
    return output.getvalue()


def build_camera_exif(orientation: int) -> bytes:
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Make] = "Sample camera"
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitudeRef: "N",
        ExifTags.GPS.GPSLatitude: (38.0, 40.0, 17.0),
    }
    return exif.tobytes()


def decode_image(content: bytes) -> Image.Image:
    return Image.open(io.BytesIO(content))
