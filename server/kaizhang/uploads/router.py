from typing import Annotated
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Path, UploadFile
from fastapi.responses import FileResponse

from kaizhang.access.dependencies import ReadAccess
from kaizhang.access.transactions import OWNER
from kaizhang.core.errors import NotFoundError
from kaizhang.core.schemas import OutputModel
from kaizhang.runtime import CurrentRuntime
from kaizhang.uploads.images import convert_photo_in_child_process
from kaizhang.uploads.storage import get_store_directory, save_photo

router = APIRouter(tags=["uploads"])

# Bounds the memory that the decoder children of one server process use.
conversion_limiter = CapacityLimiter(1)


class UploadOutput(OutputModel):
    url: str


@router.post("/uploads", status_code=201)
async def upload_photo(file: UploadFile, access: ReadAccess) -> UploadOutput:
    await access.check_requirement(OWNER)
    async with conversion_limiter:
        content = await to_thread.run_sync(convert_photo_in_child_process, await file.read())
    return UploadOutput(url=await save_photo(access.runtime.settings.upload_directory, access.store_id, content))


@router.get("/uploads/{store_id}/{file_name}", include_in_schema=False)
def get_photo(
    store_id: UUID, file_name: Annotated[str, Path(pattern=r"^[0-9a-f]{32}\.webp$")], runtime: CurrentRuntime
) -> FileResponse:
    path = get_store_directory(runtime.settings.upload_directory, store_id) / file_name
    if not path.is_file():
        raise NotFoundError("Photo", file_name)
    return FileResponse(path, media_type="image/webp", headers={"Cache-Control": "public, max-age=31536000, immutable"})
