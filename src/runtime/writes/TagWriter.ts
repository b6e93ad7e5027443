// Writes of a value, and toggles. Each is sent at most once.
import type { Message } from '../../domain/message';
import type { WriteOutcome } from '../../drivers/driver';
import type { ToggleRequest, WriteCheck, WriteRequest } from '../runtimeSession';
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

  toggleTag(request: ToggleRequest): Promise<WriteOutcome> {
    const { tagId, enableTagId, onValue = 1, offValue = 0 } = request;
    const target = this.dependencies.gate.resolveTarget(tagId, request);
    if (!isWriteTarget(target)) return this.refuse(tagId, null, target);
    const isOn = this.readState(request, target);
    if (typeof isOn !== 'boolean') return this.refuse(tagId, null, isOn);
    const numericValue = isOn ? offValue : onValue;
    const value = target.tag.dataType === 'Bool' ? !isOn : numericValue;
    return this.writeTag({ tagId, enableTagId, value });
  }

  private readState(request: ToggleRequest, target: WriteTarget): boolean | Message {
    const { store, gate } = this.dependencies;
    const { readTagId = request.tagId, onValue, offValue = 0 } = request;
    if (readTagId === null) return { key: 'runtime.write.stateUnknown' };
    const { quality, value } = store.getValue(readTagId);
    if (quality !== 'Good' || typeof value === 'string')
      return { key: 'runtime.write.stateUnknown' };
    const simulationFault = gate.findSimulationFault(readTagId, target.feed);
    if (simulationFault) return simulationFault;
    if (typeof value === 'boolean') return value;
    if (value === offValue) return false;
    if (onValue === undefined || value === onValue) return true;
    return { key: 'runtime.write.stateNeither', params: { value } };
  }

  private refuse(
    tagId: string,
    value: DisplayValue | null,
    reason: Message,
  ): Promise<WriteOutcome> {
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
