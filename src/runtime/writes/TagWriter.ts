// Writes of a value. Each is sent at most once.
import type { Message } from '../../domain/message';
import type { WriteOutcome } from '../../drivers/driver';
import type { WriteCheck, WriteRequest } from '../runtimeSession';
import type { DisplayValue } from '../tagValue';
import type { TagValueStore } from '../TagValueStore';
import { createRefusal } from '../WriteQueue';
import { convertWriteValue, type WriteConversion } from './convertWriteValue';
import type { LateWriteWatcher } from './LateWriteWatcher';
import { isWriteTarget, type WriteGate, type WriteTarget } from './WriteGate';
import type { WriteReporter } from './WriteReporter';

export interface WriterDependencies {
  store: TagValueStore;
  gate: WriteGate;
  reporter: WriteReporter;
  watcher: LateWriteWatcher;
}

export class TagWriter {
  constructor(private readonly dependencies: WriterDependencies) {}

  checkWrite(request: WriteRequest): WriteCheck {
    const target = this.dependencies.gate.resolveTarget(request.tagId, request);
    if (!isWriteTarget(target)) return { isAllowed: false, reason: target };
    const conversion = convertWriteValue(target.tag, request, target.factor);
    if (!conversion.isAllowed) return conversion;
    return { isAllowed: true, value: conversion.value, adjustment: conversion.adjustment };
  }

  writeTag(request: WriteRequest): Promise<WriteOutcome> {
    const { gate, reporter } = this.dependencies;
    const { tagId, value, isClampAccepted } = request;
    const target = gate.resolveTarget(tagId, request);
    if (!isWriteTarget(target)) return this.refuse(tagId, value, target);
    const conversion = convertWriteValue(target.tag, request, target.factor);
    if (!conversion.isAllowed) return this.refuse(tagId, value, conversion.reason);
    if (conversion.adjustment === 'clamped' && !isClampAccepted) {
      const params = { dataType: target.tag.dataType, value: Number(conversion.value) };
      return this.refuse(tagId, value, { key: 'runtime.write.clamped', params });
    }
    const outcome = this.send(target, conversion, request);
    return reporter.trackWrite(tagId, 'write', conversion.value, outcome);
  }

  private refuse(tagId: string, value: DisplayValue, reason: Message): Promise<WriteOutcome> {
    return this.dependencies.reporter.trackWrite(tagId, 'write', value, createRefusal(reason));
  }

  private async send(
    target: WriteTarget,
    { rawValue, value }: Extract<WriteConversion, { isAllowed: true }>,
    request: WriteRequest,
  ): Promise<WriteOutcome> {
    const { store, gate, reporter, watcher } = this.dependencies;
    const { tag, driverTag, targetKey, feed } = target;
    const previousRawValue = store.getReading(tag.id).rawValue;
    const endOwnWrite = watcher.beginOwnWrite(targetKey);
    const endDeferral = feed.supervisor.deferClose();
    const outcome = await feed.supervisor.write({
      targetKey,
      tag: driverTag,
      value: rawValue,
      getBlockReason: () => gate.recheckTarget(target, request),
    });
    endOwnWrite(outcome.result === 'Confirmed' ? rawValue : null);
    if (outcome.result === 'Unconfirmed') {
      const onArrival = (): void =>
        reporter.reportLateWrite(target, value, 'runtime.write.arrivedLate');
      watcher.watch({ target, rawValue, previousRawValue, onArrival });
    }
    endDeferral();
    return outcome;
  }
}
