"""Imports every module of a package, so that a new model, router or job needs no registration."""

import importlib
import pkgutil
from types import ModuleType


def import_submodules(package_name: str) -> list[ModuleType]:
    package = importlib.import_module(package_name)
    return [
        importlib.import_module(f"{package_name}.{module.name}")
        for module in pkgutil.iter_modules(package.__path__)
    ]
