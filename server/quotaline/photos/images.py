"""Re-encodes an upload as JPEG, so that only its pixels are stored."""

from dataclasses import dataclass
from io import BytesIO
from threading import BoundedSemaphore
from typing import BinaryIO

from PIL import Image, ImageOps

from quotaline.core.errors import FieldError

MAX_MEGAPIXELS = 50
# The size that the app uploads, so its photos are not resampled.
FULL_EDGE_PIXELS = 1600
THUMBNAIL_EDGE_PIXELS = 480
JPEG_QUALITY = 85
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")

# A decoded image takes up to 200 MB.
decoder_semaphore = BoundedSemaphore(2)


@dataclass(frozen=True)
class EncodedPhoto:
    full: bytes
    thumbnail: bytes


def build_pixel_limit_error() -> FieldError:
    return FieldError(
        "file", "image_too_large", f"the image exceeds the limit of {MAX_MEGAPIXELS} megapixels"
    )


def scale_down(image: Image.Image, edge_pixels: int) -> None:
    # With this gap, JPEG decoding and integer reduction do most of the scaling, and resampling the rest.
    image.thumbnail((edge_pixels, edge_pixels), reducing_gap=1)


def convert_to_rgb(image: Image.Image) -> Image.Image:
    """Transparent pixels become white."""
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image.convert("RGB")


def decode_image(file: BinaryIO) -> Image.Image:
    """Return the upright RGB pixels of `file`, within FULL_EDGE_PIXELS and without metadata."""
    image: Image.Image = Image.open(file, formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise build_pixel_limit_error()
    scale_down(image, FULL_EDGE_PIXELS)
    ImageOps.exif_transpose(image, in_place=True)
    pixels = convert_to_rgb(image)
    # The JPEG encoder copies a comment and XMP data from `info`.
    pixels.info.clear()
    return pixels


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def encode_photo(file: BinaryIO) -> EncodedPhoto:
    with decoder_semaphore:
        try:
            image = decode_image(file)
        except Image.DecompressionBombError as error:
            raise build_pixel_limit_error() from error
        except (OSError, SyntaxError, ValueError) as error:
            detail = f"file is not a complete image in one of the formats {', '.join(ACCEPTED_FORMATS)}"
            raise FieldError("file", "not_an_image", detail) from error
        full = encode_jpeg(image)
        scale_down(image, THUMBNAIL_EDGE_PIXELS)
        return EncodedPhoto(full, encode_jpeg(image))
