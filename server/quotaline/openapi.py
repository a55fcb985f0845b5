"""Prints the OpenAPI document: `python -m quotaline.openapi`."""

import json

from quotaline.application import create_app

if __name__ == "__main__":
    print(json.dumps(create_app(cors_origins=[]).openapi(), indent=2))
