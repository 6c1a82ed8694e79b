from typing import Annotated

from fastapi import APIRouter, Query, UploadFile

from kaizhang.access.dependencies import ReadAccess
from kaizhang.imports import member_import, product_import
from kaizhang.imports.importing import import_file
from kaizhang.imports.schemas import ImportQuery, MemberImportOutput, ProductImportOutput

router = APIRouter(tags=["imports"])


@router.post("/imports/products")
async def import_products(
    file: UploadFile, query: Annotated[ImportQuery, Query()], access: ReadAccess
) -> ProductImportOutput:
    return product_import.build_output(await import_file(product_import.IMPORTER, access, file, query))


@router.post("/imports/members")
async def import_members(
    file: UploadFile, query: Annotated[ImportQuery, Query()], access: ReadAccess
) -> MemberImportOutput:
    return member_import.build_output(await import_file(member_import.IMPORTER, access, file, query))
