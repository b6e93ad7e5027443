// Decides whether a tag may be written at this moment, and where the write goes.
import type { TagIndex } from '../../domain/documentQueries';
import type { Message } from '../../domain/message';
import type { Tag } from '../../domain/tag';
import type { DriverTag } from '../../drivers/driver';
import type { ConnectionFeed } from '../ConnectionFeed';
import { createDriverTag, createTagSignature, findFactorTag } from '../identity';
import { resolveScaleFactor } from '../interpretReadResult';
import type { RuntimeDependencies } from '../runtime';
import type { WriteGuards } from '../runtimeSession';
import type { TagPoller } from '../TagPoller';

export interface WriteTarget {
  tag: Tag;
  driverTag: DriverTag;
  /** Equal for every tag that names the same address of the same device. */
  targetKey: string;
  signature: string;
  factor: number;
  feed: ConnectionFeed;
}

export interface GateContext {
  poller: TagPoller;
  resolveAddress: RuntimeDependencies['resolveAddress'];
  getTagIndex(): TagIndex;
  getSessionBlockReason(): Message | null;
}

export function isWriteTarget(resolution: WriteTarget | Message): resolution is WriteTarget {
  return 'targetKey' in resolution;
}

export class WriteGate {
  constructor(private readonly context: GateContext) {}

  /** The value of tagId itself plays no part, so Stop works while its read is Bad. */
  resolveTarget(
    tagId: string,
    { enableTagId, stateTagId }: WriteGuards = {},
  ): WriteTarget | Message {
    const { poller, resolveAddress, getTagIndex, getSessionBlockReason } = this.context;
    const sessionBlockReason = getSessionBlockReason();
    if (sessionBlockReason) return sessionBlockReason;
    const entry = getTagIndex().get(tagId);
    if (!entry) return { key: 'runtime.write.noTag' };

    const { tag, connection } = entry;
    const params = { name: tag.name };
    if (tag.isMissingFromSource) return { key: 'runtime.value.missingFromSource' };
    const address = resolveAddress(connection.protocol, tag);
    if (!address.isValid) return address.reason;
    if (tag.isReadOnlyOnDevice || !address.isWritable) {
      return { key: 'runtime.write.readOnlyOnDevice', params };
    }
    if (tag.access !== 'ReadWrite') return { key: 'runtime.write.readOnly', params };
    const feed = poller.getFeed(connection.id);
    if (!feed?.supervisor.isConnected) return { key: 'faults.notConnected' };

    const factorTag = findFactorTag(tag, connection);
    const factorReading = factorTag && {
      tag: factorTag,
      value: poller.store.getValue(factorTag.id),
    };
    const factor = resolveScaleFactor(tag, factorReading);
    if (typeof factor !== 'number') return factor;
    const enableFault = enableTagId === undefined ? null : this.findEnableFault(enableTagId, feed);
    if (enableFault) return enableFault;
    const stateFault = stateTagId === undefined ? null : this.findStateFault(stateTagId, feed);
    if (stateFault) return stateFault;

    return {
      tag,
      driverTag: createDriverTag(tag),
      targetKey: `${feed.sourceKey} ${tag.namespaceUri ?? ''} ${address.canonicalAddress}`,
      signature: createTagSignature(tag, factorTag),
      factor,
      feed,
    };
  }

  /** Why a write that was allowed for target is no longer allowed, or null. */
  recheckTarget(target: WriteTarget, guards: WriteGuards): Message | null {
    const current = this.resolveTarget(target.tag.id, guards);
    if (!isWriteTarget(current)) return current;
    const isSame =
      current.feed === target.feed &&
      current.signature === target.signature &&
      current.factor === target.factor;
    return isSame ? null : { key: 'runtime.write.tagChanged' };
  }

  /** A value that the user made up in a simulation must not unlock or steer a real device. */
  private findSimulationFault(inputTagId: string, targetFeed: ConnectionFeed): Message | null {
    const entry = this.context.getTagIndex().get(inputTagId);
    const isInputSimulated =
      entry && this.context.poller.getFeed(entry.connection.id)?.isSimulating;
    if (!isInputSimulated || targetFeed.isSimulating) return null;
    return { key: 'runtime.write.dependsOnSimulation', params: { name: entry.tag.name } };
  }

  private findStateFault(stateTagId: string | null, targetFeed: ConnectionFeed): Message | null {
    if (stateTagId === null || this.context.poller.store.getValue(stateTagId).quality !== 'Good') {
      return { key: 'runtime.write.stateUnknown' };
    }
    return this.findSimulationFault(stateTagId, targetFeed);
  }

  private findEnableFault(enableTagId: string | null, targetFeed: ConnectionFeed): Message | null {
    const enableTag = enableTagId && this.context.getTagIndex().get(enableTagId)?.tag;
    if (!enableTag) return { key: 'runtime.write.enableMissing' };
    const params = { name: enableTag.name };
    const { quality, value } = this.context.poller.store.getValue(enableTag.id);
    if (quality !== 'Good' || typeof value !== 'boolean') {
      return { key: 'runtime.write.enableNotGood', params };
    }
    if (!value) return { key: 'runtime.write.enableOff', params };
    return this.findSimulationFault(enableTag.id, targetFeed);
  }
}
