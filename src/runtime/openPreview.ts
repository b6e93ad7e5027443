// Read-only live values for tag lists, the tag editor and the designer.
import type { Connection } from '../domain/connection';
import { createObservable } from '../domain/observable';
import type { Tag } from '../domain/tag';
import type { ConnectionStatus } from './connectionStatus';
import type { TagPreview } from './runtime';
import { TagPoller, type PollerDependencies } from './TagPoller';

export function openPreview(dependencies: PollerDependencies, projectId: string): TagPreview {
  const demands = new Map<string, { connection: Connection; tags: Tag[] }>();
  const statuses = createObservable<ReadonlyMap<string, ConnectionStatus>>(new Map());
  const poller = new TagPoller(dependencies, projectId, {
    onChange() {
      const entries = [...demands.keys()].map((id) => [id, poller.getStatus(id)] as const);
      if (entries.every(([id, status]) => statuses.get().get(id) === status)) return;
      statuses.set(new Map(entries));
    },
  });
  const { store } = poller;

  return {
    statuses,
    getValue: (tagId) => store.getValue(tagId),
    getRawValue: (tagId) => store.getReading(tagId).rawValue,
    subscribe: (tagId, listener) => store.subscribe(tagId, listener),
    setTags(entries) {
      for (const [id, { connection }] of demands) demands.set(id, { connection, tags: [] });
      for (const { tag, connection } of entries) {
        const tags = demands.get(connection.id)?.tags ?? [];
        tags.push(tag);
        demands.set(connection.id, { connection, tags });
      }
      poller.setDemands([...demands.values()]);
    },
    retryConnection: (connectionId) => poller.getFeed(connectionId)?.supervisor.retry(),
    close: () => poller.close(),
  };
}
