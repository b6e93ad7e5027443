"""Tables of images and of the uploads and revisions that give access to them."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class Image(SQLModel, table=True):
    hash: str = Field(primary_key=True)
    media_type: str


class ImageUpload(SQLModel, table=True):
    """Proof that a user has the image's bytes. It keeps the image until a revision uses it."""

    __tablename__ = "image_upload"

    image_hash: str = Field(foreign_key="image.hash", primary_key=True)
    user_id: UUID = Field(
        foreign_key="user_account.id", ondelete="CASCADE", primary_key=True, index=True
    )
    uploaded_at: datetime


class RevisionImage(SQLModel, table=True):
    __tablename__ = "revision_image"

    revision_id: UUID = Field(foreign_key="revision.id", ondelete="CASCADE", primary_key=True)
    image_hash: str = Field(foreign_key="image.hash", primary_key=True, index=True)
