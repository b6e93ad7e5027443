"""The one pagination format of every list route."""

from collections.abc import Callable
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Query
from pydantic import Field
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select, SelectOfScalar

from tagdeck_server.core.schemas import MAX_DATABASE_INTEGER, ApiModel

ItemT = TypeVar("ItemT")


class PageRange(ApiModel):
    limit: int = Field(default=50, ge=1, le=200)
    offset: int = Field(default=0, ge=0, le=MAX_DATABASE_INTEGER)


PageQuery = Annotated[PageRange, Query()]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    total: int
    """The number of items on all pages."""


async def fetch_page(
    database: AsyncSession,
    statement: Select[*tuple[Any, ...]] | SelectOfScalar[Any],
    page_range: PageRange,
    convert_row: Callable[[Any], ItemT],
) -> Page[ItemT]:
    count_statement = select(func.count()).select_from(statement.order_by(None).subquery())
    total = (await database.exec(count_statement)).one()
    rows = await database.exec(statement.limit(page_range.limit).offset(page_range.offset))
    return Page(items=[convert_row(row) for row in rows], total=total)
