"""Photos are files in one directory per store."""

import secrets
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os


def get_store_directory(upload_directory: Path, store_id: UUID) -> Path:
    return upload_directory / store_id.hex


async def save_photo(upload_directory: Path, store_id: UUID, content: bytes) -> str:
    """Write a converted photo and return its URL path. The name is random, because photos are served to anyone."""
    store_directory = get_store_directory(upload_directory, store_id)
    file_name = f"{secrets.token_hex(16)}.webp"
    await aiofiles.os.makedirs(store_directory, exist_ok=True)
    async with aiofiles.open(store_directory / file_name, "wb") as file:
        await file.write(content)
    return f"/uploads/{store_directory.name}/{file_name}"
