// How lists describe a version of a project.
import type { TFunction } from 'i18next';
import type { ProjectDocument } from '../../domain/projectDocument';
import type { SyncConflict } from '../../services/sync/SyncRecords';

export function describeContents({ panels, connections }: ProjectDocument, t: TFunction): string[] {
  return [
    t('panels.count', { count: panels.length }),
    t('sync.conflict.widgets', { count: panels.flatMap(({ widgets }) => widgets).length }),
    t('sync.conflict.tags', { count: connections.flatMap(({ tags }) => tags).length }),
  ];
}

export function describeAuthor(revision: SyncConflict['revision'], t: TFunction): string {
  return `${revision.author?.email ?? t('sync.deletedAccount')} · ${revision.deviceName}`;
}
