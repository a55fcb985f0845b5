"""Builds the requests of `routes.py`."""

import json
import re
from pathlib import Path

from tests.api.routes import CASES

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text("utf-8"))
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}
PLACEHOLDER = re.compile(r"@([a-z_]+)\b(?!\.)")


def serialize_case(route):
    case = CASES[route]
    return json.dumps({"path": case.path.split(), "body": case.body, "query": case.query})


def list_placeholders(route):
    return PLACEHOLDER.findall(serialize_case(route))


def build_request(route, ids):
    """`ids` holds one id for each entry of `list_placeholders`."""
    remaining_ids = iter(ids)
    return json.loads(PLACEHOLDER.sub(lambda _: next(remaining_ids), serialize_case(route)))


def build_region_request(route, ids_by_name):
    return build_request(route, [ids_by_name[name] for name in list_placeholders(route)])


def send_request(actor, route, request):
    method, template = route.split()
    path_values = iter(request["path"])
    path = re.sub(r"\{\w+\}", lambda _: next(path_values), template)
    options = {"params": request["query"], "follow_redirects": False}
    if files := CASES[route].files:
        options |= {"files": files, "data": request["body"]}
    elif request["body"] is not None:
        # Serialized here, because the client refuses lone surrogates and NaN.
        content = request["body"] if isinstance(request["body"], bytes) else json.dumps(request["body"])
        options |= {"content": content, "headers": {"Content-Type": "application/json"}}
    return actor.request(method, path, **options)
