// The icon and color of each sync status.
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../components/tone';
import type { SyncStatus } from '../../services/sync/getSyncStatus';

export const STATUS_APPEARANCE: Record<SyncStatus, { icon: IconName; tone: Tone }> = {
  NotLinked: { icon: 'cloud-queue', tone: 'neutral' },
  SignedOut: { icon: 'cloud-off', tone: 'warning' },
  Conflict: { icon: 'call-split', tone: 'danger' },
  Removed: { icon: 'cloud-off', tone: 'warning' },
  Failed: { icon: 'sync-problem', tone: 'danger' },
  UpdateAvailable: { icon: 'cloud-download', tone: 'info' },
  ViewerEdits: { icon: 'edit-off', tone: 'warning' },
  Uploading: { icon: 'cloud-upload', tone: 'info' },
  UploadWaiting: { icon: 'cloud-off', tone: 'warning' },
  Offline: { icon: 'cloud-off', tone: 'neutral' },
  Checking: { icon: 'sync', tone: 'neutral' },
  Synced: { icon: 'cloud-done', tone: 'success' },
};
