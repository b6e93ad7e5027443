"""Deletes old revisions, unused images and expired account data."""

from datetime import datetime, timedelta
from pathlib import Path

from sqlmodel import Session, col, delete, select

from tagdeck_server.accounts.models import DeviceSession, EmailCode, User
from tagdeck_server.core.settings import Settings
from tagdeck_server.images.files import get_image_path
from tagdeck_server.images.models import Image, ImageUpload, RevisionImage
from tagdeck_server.projects.models import Project, Revision
from tagdeck_server.sharing.models import Invitation

UNUSED_IMAGE_LIFETIME = timedelta(days=1)
UNVERIFIED_USER_LIFETIME = timedelta(days=7)
IMAGE_BATCH_SIZE = 500


def prune_data(database: Session, settings: Settings, now: datetime) -> None:
    delete_expired_rows(database, now)
    delete_old_revisions(database, settings, now)
    # After this commit no user can reach an unused image, so a crash while its file is being
    # deleted leaves nothing that a document could refer to.
    database.commit()
    delete_unused_images(database, settings.image_directory)


def delete_expired_rows(database: Session, now: datetime) -> None:
    database.exec(delete(DeviceSession).where(col(DeviceSession.expires_at) <= now))
    database.exec(delete(EmailCode).where(col(EmailCode.expires_at) <= now))
    database.exec(delete(Invitation).where(col(Invitation.expires_at) <= now))
    database.exec(
        delete(ImageUpload).where(col(ImageUpload.uploaded_at) <= now - UNUSED_IMAGE_LIFETIME)
    )
    database.exec(
        delete(User).where(
            ~col(User.is_verified), col(User.registered_at) <= now - UNVERIFIED_USER_LIFETIME
        )
    )


def delete_old_revisions(database: Session, settings: Settings, now: datetime) -> None:
    """Delete revisions that are outside both the kept count and the kept period."""
    database.exec(
        delete(Revision).where(
            col(Revision.project_id) == Project.id,
            col(Revision.number) <= Project.latest_revision_number - settings.revision_keep_count,
            col(Revision.created_at) < now - timedelta(days=settings.revision_keep_days),
        )
    )


def delete_unused_images(database: Session, image_directory: Path) -> None:
    is_unused = (
        ~select(ImageUpload).where(ImageUpload.image_hash == Image.hash).exists()
        & ~select(RevisionImage).where(RevisionImage.image_hash == Image.hash).exists()
    )
    candidates = (
        select(Image.hash)
        .where(is_unused)
        .limit(IMAGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while locked_hashes := database.exec(candidates).all():
        # The condition is repeated because a use can commit between the snapshot and the lock.
        deleted_hashes = database.exec(
            delete(Image)
            .where(col(Image.hash).in_(locked_hashes), is_unused)
            .returning(col(Image.hash))
        ).scalars()
        for image_hash in deleted_hashes:
            get_image_path(image_directory, image_hash).unlink(missing_ok=True)
        database.commit()
