"""The routers, jobs and tables of all feature packages."""

import importlib
import importlib.util
import pkgutil
from types import ModuleType

import kaizhang
from kaizhang.core.models import Base


def import_feature_modules(module_name: str) -> list[ModuleType]:
    packages = [package.name for package in pkgutil.iter_modules(kaizhang.__path__) if package.ispkg]
    names = [f"kaizhang.{package}.{module_name}" for package in packages]
    return [importlib.import_module(name) for name in names if importlib.util.find_spec(name)]


import_feature_modules("models")
METADATA = Base.metadata
ROUTERS = [module.router for module in import_feature_modules("router")]
JOBS = [job for module in import_feature_modules("jobs") for job in module.JOBS]
