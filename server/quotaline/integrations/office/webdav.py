"""Lists one directory below the configured WebDAV root."""

import base64
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime
from http import HTTPStatus
from urllib.parse import quote, unquote, urlsplit
from xml.etree.ElementTree import Element, ParseError

import httpx
from defusedxml import DefusedXmlException
from defusedxml.ElementTree import fromstring

from quotaline.core.localization import LocalizedText
from quotaline.integrations import messages
from quotaline.integrations.config import join_url
from quotaline.integrations.errors import ConnectorError
from quotaline.integrations.http import send_request
from quotaline.integrations.office.config import OfficeConfig
from quotaline.integrations.office.schemas import DirectoryEntryRead

NAMESPACES = {"d": "DAV:", "oc": "http://owncloud.org/ns"}
NEXTCLOUD_DAV_PATH = "/remote.php/"
PROPFIND_BODY = (
    '<?xml version="1.0" encoding="utf-8"?>'
    '<d:propfind xmlns:d="DAV:" xmlns:oc="http://owncloud.org/ns"><d:prop>'
    "<d:resourcetype/><d:getcontentlength/><d:getlastmodified/><oc:fileid/>"
    "</d:prop></d:propfind>"
)


def split_path(path: str) -> list[str]:
    return [segment for segment in path.split("/") if segment]


def build_resource_url(config: OfficeConfig, segments: list[str]) -> str:
    return join_url(config.webdav_url, "/".join(quote(segment, safe="") for segment in segments))


def collect_properties(response: Element) -> Element:
    """Gather the properties that the server has. It lists the others under a 404 status."""
    properties = Element("properties")
    for propstat in response.iterfind("d:propstat", NAMESPACES):
        if "200" in propstat.findtext("d:status", "", NAMESPACES).split():
            properties.extend(propstat.findall("d:prop/*", NAMESPACES))
    return properties


def parse_modification_time(value: str) -> datetime | None:
    try:
        return parsedate_to_datetime(value).replace(tzinfo=UTC)
    except (ValueError, OverflowError):
        return None


def build_entry(config: OfficeConfig, segments: list[str], properties: Element) -> DirectoryEntryRead:
    file_id = properties.findtext("oc:fileid", "", NAMESPACES)
    size = properties.findtext("d:getcontentlength", "", NAMESPACES)
    nextcloud_url, is_nextcloud, _ = config.webdav_url.partition(NEXTCLOUD_DAV_PATH)
    has_file_page = is_nextcloud and file_id.isdecimal()
    return DirectoryEntryRead(
        name=segments[-1],
        path="/".join(segments),
        is_directory=properties.find("d:resourcetype/d:collection", NAMESPACES) is not None,
        url=f"{nextcloud_url}/index.php/f/{file_id}"
        if has_file_page
        else build_resource_url(config, segments),
        size_bytes=int(size) if size.isdecimal() else None,
        modified_at=parse_modification_time(properties.findtext("d:getlastmodified", "", NAMESPACES)),
    )


def parse_listing(config: OfficeConfig, segments: list[str], body: bytes) -> list[DirectoryEntryRead]:
    """Return the children of the directory at `segments`: directories first, then by name."""
    resources = [
        (split_path(unquote(urlsplit(response.findtext("d:href", "", NAMESPACES)).path)), response)
        for response in fromstring(body).iterfind("d:response", NAMESPACES)
    ]
    # The shortest href is the directory itself. A reverse proxy can give it another prefix than ours.
    directory_depth = min((len(href_segments) for href_segments, _ in resources), default=0)
    entries = [
        build_entry(config, [*segments, href_segments[-1]], collect_properties(response))
        for href_segments, response in resources
        if len(href_segments) == directory_depth + 1
    ]
    return sorted(entries, key=lambda entry: (not entry.is_directory, entry.name.casefold()))


async def list_directory(config: OfficeConfig, path: str) -> list[DirectoryEntryRead]:
    segments = split_path(path)
    headers = {"depth": "1", "content-type": "application/xml; charset=utf-8"}
    if config.webdav_username:
        credentials = base64.b64encode(f"{config.webdav_username}:{config.webdav_password}".encode())
        headers["authorization"] = f"Basic {credentials.decode()}"
    url = join_url(build_resource_url(config, segments), "")
    response = await send_request(httpx.Request("PROPFIND", url, headers=headers, content=PROPFIND_BODY))
    not_webdav = messages.NOT_WEBDAV.format(host=response.host)
    response.require_success(
        {
            HTTPStatus.UNAUTHORIZED: messages.PASSWORD_REFUSED.format(host=response.host),
            HTTPStatus.NOT_FOUND: messages.DIRECTORY_NOT_FOUND.format(host=response.host),
            HTTPStatus.METHOD_NOT_ALLOWED: not_webdav,
        }
    )
    if response.status_code != HTTPStatus.MULTI_STATUS:
        raise ConnectorError(not_webdav)
    try:
        return parse_listing(config, segments, response.body)
    except (ParseError, DefusedXmlException, ValueError, LookupError) as error:
        raise ConnectorError(not_webdav) from error


async def verify_webdav_root(config: OfficeConfig) -> LocalizedText:
    entry_count = len(await list_directory(config, ""))
    message = messages.WEBDAV_VERIFIED_ONE if entry_count == 1 else messages.WEBDAV_VERIFIED
    return message.format(count=entry_count)
