from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from kaizhang.core.schemas import OutputModel
from kaizhang.runtime import CurrentRuntime

router = APIRouter()


class HealthOutput(OutputModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(runtime: CurrentRuntime) -> HealthOutput:
    with runtime.engine.connect() as connection:
        connection.execute(select(1))
    return HealthOutput()
