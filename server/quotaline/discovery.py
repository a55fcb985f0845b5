"""Finds the modules that each domain package names alike."""

import pkgutil
from importlib import import_module
from importlib.util import find_spec
from types import ModuleType

import quotaline


def import_domain_modules(module_name: str) -> list[ModuleType]:
    """Import `quotaline.<domain>.<module_name>` from every domain package that has it."""
    qualified_names = [
        f"quotaline.{package.name}.{module_name}"
        for package in pkgutil.iter_modules(quotaline.__path__)
        if package.ispkg
    ]
    return [import_module(name) for name in qualified_names if find_spec(name)]


def load_models() -> None:
    """Register every table, and every session listener, with SQLAlchemy."""
    import_module("quotaline.core.idempotency")
    import_domain_modules("models")
    import_domain_modules("listeners")
