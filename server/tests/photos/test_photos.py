from functools import partial
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from quotaline.photos.storage import get_photos_directory
from tests.support.concurrency import run_concurrently


def build_image(image_format="JPEG", size=(64, 48), mode="RGB", color="red", **options):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **options)
    return buffer.getvalue()


def upload(actor, visit, content=None, **form):
    files = {"file": ("photo.jpg", build_image() if content is None else content, "image/jpeg")}
    return actor.request("POST", f"/activities/{visit['id']}/photos", files=files, data=form)


def upload_and_download(actor, visit, content, **params):
    return actor.get(upload(actor, visit, content).json()["photoUrls"][-1], **params).content


def list_files(visit):
    return list((get_photos_directory() / visit["id"]).glob("*"))


@pytest.fixture
def visit(org):
    customer = org.rep.create("customers", name="Borealis Logistics")
    return org.rep.create("activities", type="visit", subject="Depot", customerId=customer["id"])


def test_upload_changes_updated_at_but_not_version(org, visit):
    updated_visit = upload(org.rep, visit).json()

    assert len(updated_visit["photoUrls"]) == 1
    assert updated_visit["version"] == visit["version"]
    assert updated_visit["updatedAt"] != visit["updatedAt"]


def test_repeated_photo_id_stores_one_photo(org, visit):
    photo_id = str(uuid4())

    responses = run_concurrently(*[partial(upload, org.rep, visit, photoId=photo_id)] * 3)

    assert {response.status_code for response in responses} == {201}
    assert org.rep.read("activities", visit)["photoUrls"] == [f"/activities/{visit['id']}/photos/{photo_id}"]


def test_concurrent_uploads_stop_at_ten_photos(org, visit):
    responses = run_concurrently(*[partial(upload, org.rep, visit)] * 12)

    assert [response.json()["code"] for response in responses if response.is_error] == ["too_many_photos"] * 2
    assert len(org.rep.read("activities", visit)["photoUrls"]) == 10


def test_metadata_and_trailing_bytes_are_stripped(org, visit):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private-artist"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    content = build_image(exif=exif, comment="private-comment", xmp=b"private-xmp") + b"private-trailer"

    stored_content = upload_and_download(org.rep, visit, content)

    assert b"private" not in stored_content
    assert not Image.open(BytesIO(stored_content)).getexif()


def test_orientation_is_applied_to_the_pixels(org, visit):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert Image.open(BytesIO(upload_and_download(org.rep, visit, build_image(exif=exif)))).size == (48, 64)


@pytest.mark.parametrize(("size", "expected_dimensions"), [("full", (1600, 800)), ("thumbnail", (480, 240))])
def test_large_photo_is_scaled_down(org, visit, size, expected_dimensions):
    content = upload_and_download(org.rep, visit, build_image(size=(3000, 1500)), size=size)

    assert Image.open(BytesIO(content)).size == expected_dimensions


@pytest.mark.parametrize(
    "content",
    [
        build_image("PNG", mode="RGBA", color=(0, 0, 0, 0)),
        build_image("WEBP", mode="RGBA", color=(0, 0, 0, 0)),
        build_image("PNG", mode="P", color=0, transparency=0),
    ],
    ids=["PNG", "WebP", "palette PNG"],
)
def test_transparency_becomes_white(org, visit, content):
    assert Image.open(BytesIO(upload_and_download(org.rep, visit, content))).getpixel((0, 0)) == (255,) * 3


@pytest.mark.parametrize(
    ("build_content", "expected_status", "expected_code"),
    [
        (lambda: b"<svg xmlns='http://www.w3.org/2000/svg'/>", 422, "not_an_image"),
        (lambda: b"", 422, "not_an_image"),
        (lambda: build_image(size=(800, 600))[:2000], 422, "not_an_image"),
        (lambda: build_image("PNG", (8000, 6400), "1", 0), 422, "image_too_large"),
        (lambda: build_image("PNG", (14_000, 14_000), "1", 0), 422, "image_too_large"),
        (lambda: bytes(16 * 1024 * 1024), 413, "file_too_large"),
    ],
    ids=["svg", "empty", "truncated", "51 megapixels", "196 megapixels", "16 MB"],
)
def test_refused_file_leaves_the_visit_unchanged(org, visit, build_content, expected_status, expected_code):
    response = upload(org.rep, visit, build_content())

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert org.rep.read("activities", visit) == visit
    assert list_files(visit) == []


def test_only_a_visit_takes_photos(org):
    call = org.rep.create("activities", type="call", subject="Pricing")

    assert upload(org.rep, call).json()["code"] == "visit_only"


def test_visit_with_photos_cannot_change_its_type(org, visit):
    upload(org.rep, visit)

    assert org.rep.update("activities", visit, type="call").json()["code"] == "visit_only"


def test_photo_is_served_only_to_readers_of_its_visit(client, org, other_org, visit):
    (photo_url,) = upload(org.rep, visit).json()["photoUrls"]

    callers = [org.colleague, org.manager, org.south_rep, other_org.admin, client]

    assert [caller.get(photo_url).status_code for caller in callers] == [200, 200, 403, 404, 401]


def test_reader_cannot_add_or_delete_a_photo(org, visit):
    (photo_url,) = upload(org.rep, visit).json()["photoUrls"]

    assert upload(org.colleague, visit).status_code == 403
    assert org.colleague.delete(photo_url).status_code == 403


def test_deleting_a_photo_removes_its_files(org, visit):
    (photo_url,) = upload(org.rep, visit).json()["photoUrls"]

    org.rep.delete(photo_url)

    assert org.rep.read("activities", visit)["photoUrls"] == []
    assert (org.rep.get(photo_url).status_code, list_files(visit)) == (404, [])


def test_deleting_a_visit_removes_its_files(org, visit):
    upload(org.rep, visit)
    assert len(list_files(visit)) == 2

    org.rep.delete(f"/activities/{visit['id']}", version=1)

    assert list_files(visit) == []
