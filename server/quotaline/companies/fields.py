"""Validated field types of a company."""

from functools import cache
from ipaddress import ip_address
from typing import Annotated
from urllib.parse import urlsplit
from zoneinfo import available_timezones

import phonenumbers
from pydantic import AfterValidator, StringConstraints

from quotaline.core.money import Currency

__all__ = ["Currency", "IssuerUrl", "PhoneRegion", "Slug", "TimeZone"]


@cache
def get_time_zone_names() -> set[str]:
    # These two are files in the system's zone directory, and the app's zone data lacks them.
    return available_timezones() - {"Factory", "localtime"}


def check_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("time zone must be an IANA name, such as America/New_York")
    return name


def check_phone_region(code: str) -> str:
    if code not in phonenumbers.SUPPORTED_REGIONS:
        raise ValueError("phone region must be an ISO 3166 country code, such as US")
    return code


def is_private_host(host: str) -> bool:
    try:
        return ip_address(host).is_private
    except ValueError:
        return host == "localhost"


def check_issuer_url(url: str) -> str:
    parts = urlsplit(url)
    if not parts.hostname or parts.query or parts.fragment:
        raise ValueError("issuer must be a URL without a query or a fragment")
    if parts.scheme != "https" and not (parts.scheme == "http" and is_private_host(parts.hostname)):
        raise ValueError("issuer must use https, unless its host is localhost or a private IP address")
    return url


Slug = Annotated[str, StringConstraints(max_length=63, pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$")]
TimeZone = Annotated[str, AfterValidator(check_time_zone)]
PhoneRegion = Annotated[str, AfterValidator(check_phone_region)]
IssuerUrl = Annotated[str, AfterValidator(check_issuer_url)]
