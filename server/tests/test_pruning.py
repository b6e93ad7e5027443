from datetime import timedelta
from uuid import UUID

import pytest
from sqlmodel import select, update

from tagdeck_server.accounts.models import User
from tagdeck_server.core.clock import get_utc_now
from tagdeck_server.images.files import get_image_path
from tagdeck_server.images.service import find_missing_hashes
from tagdeck_server.maintenance.pruning import prune_data
from tagdeck_server.projects.models import Revision
from tagdeck_server.tasks import create_worker
from tests.clients import create_email
from tests.operations import list_revision_numbers, restore_revision


@pytest.fixture
def prune_after(database, settings):
    def prune(days):
        retention = settings.model_copy(update={"revision_keep_count": 2, "revision_keep_days": 30})
        prune_data(database, retention, get_utc_now() + timedelta(days=days))

    return prune


@pytest.fixture
def is_stored(settings):
    return lambda image_hash: get_image_path(settings.image_directory, image_hash).exists()


async def add_revisions(client, project_id, count):
    for base_revision in range(1, count + 1):
        await client.save(project_id, base_revision, f"Edit {base_revision}")


@pytest.mark.parametrize(("days", "expected"), [(29, [4, 3, 2, 1]), (31, [4, 3])])
async def test_only_old_revisions_beyond_the_kept_count_are_deleted(
    owner, project_id, prune_after, days, expected
):
    await add_revisions(owner, project_id, 3)
    prune_after(days)
    assert await list_revision_numbers(owner, project_id) == expected


@pytest.mark.parametrize(("days", "expected"), [(0, True), (2, False)])
async def test_unused_image_is_kept_for_one_day(owner, prune_after, is_stored, days, expected):
    image_hash = await owner.create_image()
    prune_after(days)
    assert is_stored(image_hash) == expected


async def test_image_is_deleted_with_its_last_revision(owner, prune_after, is_stored):
    image_hash = await owner.create_image()
    await add_revisions(owner, await owner.create_project(image_hashes=[image_hash]), 2)
    prune_after(31)
    assert not is_stored(image_hash)


async def test_restored_revision_keeps_its_image(owner, prune_after):
    image_hash = await owner.create_image()
    project_id = await owner.create_project(image_hashes=[image_hash])
    await add_revisions(owner, project_id, 2)
    await restore_revision(owner, project_id, 1, 3)
    prune_after(31)
    assert (await owner.get(f"/images/{image_hash}")).status_code == 200


async def test_image_of_an_upload_in_progress_is_kept(api, owner, prune_after, is_stored):
    image_hash = await owner.create_image()
    async with api.resources.open_database() as upload_transaction:
        await find_missing_hashes(upload_transaction, UUID(owner.id), [image_hash])
        prune_after(2)
    assert is_stored(image_hash)


async def test_only_unverified_users_are_deleted(owner, database, prune_after, hashed_password):
    email = create_email()
    database.add(User(email=email, hashed_password=hashed_password))
    prune_after(8)
    remaining = database.exec(select(User.email).where(User.email.in_([email, owner.email])))
    assert remaining.all() == [owner.email]


async def test_scheduled_task_prunes(owner, project_id, database, settings):
    await add_revisions(owner, project_id, 1)
    database.exec(
        update(Revision)
        .where(Revision.project_id == UUID(project_id))
        .values(created_at=get_utc_now() - timedelta(days=31))
    )
    database.commit()
    worker = create_worker(settings.model_copy(update={"revision_keep_count": 1}))
    [entry] = worker.conf.beat_schedule.values()
    worker.tasks[entry["task"]].apply(throw=True)
    assert await list_revision_numbers(owner, project_id) == [2]
