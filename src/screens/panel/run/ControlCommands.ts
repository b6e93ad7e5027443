// What operating a widget does, whether by touch or by screen reader: its guards, dialogs and writes.
import type { Clock } from '../../../domain/clock';
import type { TagEntry, TagIndex } from '../../../domain/documentQueries';
import { DOUBLE_TAP_GUARD_MS } from '../../../domain/doubleTapGuard';
import type { Point } from '../../../domain/geometry';
import type { Message } from '../../../domain/message';
import { createObservable } from '../../../domain/observable';
import type { Tag } from '../../../domain/tag';
import { getWriteTagId } from '../../../domain/widgetBase';
import type { WriteOutcome } from '../../../drivers/driver';
import { getProtocolDefinition } from '../../../drivers/registry';
import type {
  MomentaryPress,
  MomentaryRequest,
  RuntimeSession,
  WriteCheck,
  WriteRequest,
} from '../../../runtime/runtimeSession';
import type { DisplayValue, TagValue } from '../../../runtime/tagValue';
import type { Haptics } from '../../../services/devicePorts';
import { getWidgetDefinition, type Widget } from '../../../widgets/definitions';
import { getDataKind, type ControlAction } from '../../../widgets/widgetDefinition';
import { requiresConfirmation, resolveControlAction } from '../../../widgets/widgetOperations';

/** A widget and the tag that it writes to. */
export interface Control extends TagEntry {
  widget: Widget;
}

/** An open sheet in which a value is entered. */
export interface Entry extends Control {
  kind: 'number' | 'text' | 'state';
  min?: number;
  max?: number;
  decimals?: number;
}

export interface Confirmation extends Control {
  /** Null for the pulse of a momentary button. */
  value: DisplayValue | null;
  /** What the user asked for, if the tag's data type cannot hold it. */
  clampedFrom?: DisplayValue;
  answer(isConfirmed: boolean): void;
}

export interface ControlOutputs {
  haptics: Haptics;
  /** subject names the tag that message is about. */
  showMessage(message: Message, subject?: string): void;
  openPanel(panelId: string): void;
  openTrend(widgetId: string): void;
}

export class ControlCommands {
  readonly entry = createObservable<Entry | null>(null);
  readonly confirmation = createObservable<Confirmation | null>(null);
  private uncoveredAtMs = -Infinity;

  constructor(
    readonly session: RuntimeSession,
    private readonly clock: Clock,
    private readonly tagIndex: TagIndex,
    private readonly outputs: ControlOutputs,
  ) {}

  getValue({ bindings }: Widget): TagValue | undefined {
    return bindings.value ? this.session.getValue(bindings.value) : undefined;
  }

  getValueTag({ bindings }: Widget): Tag | undefined {
    return this.tagIndex.get(bindings.value ?? '')?.tag;
  }

  /** point is in panel pixels from the widget's top left corner. */
  resolveAction(widget: Widget, point: Point = { x: 0, y: 0 }): ControlAction | null {
    const tag = this.findControl(widget)?.tag;
    const writeKind = tag && getDataKind(tag.dataType);
    return resolveControlAction(widget, { point, value: this.getValue(widget), writeKind });
  }

  /** Why widget cannot write at this moment, or null. */
  getBlockReason(widget: Widget): Message | null {
    const control = this.findControl(widget);
    if (!control) return { key: 'run.noTag' };
    const { tagId, ...guards } = createTarget(control);
    return this.session.getWriteBlockReason(tagId, guards);
  }

  /** The second half of a double tap on "Write" or on a link would land on whatever is behind it. */
  isDoubleTapGuardActive(): boolean {
    return this.clock.getMonotonicMs() - this.uncoveredAtMs < DOUBLE_TAP_GUARD_MS;
  }

  refuse(reason: Message): void {
    this.outputs.haptics.play('error');
    this.outputs.showMessage(reason);
  }

  /** A tap. On a slider it opens the keypad, so that a stray touch cannot jump a setpoint. */
  activate(widget: Widget, point?: Point): void {
    const action = this.resolveAction(widget, point);
    if (!action || action.kind === 'openTrend') {
      this.explainQuality(widget);
      if (action) this.outputs.openTrend(widget.id);
    } else if (action.kind === 'refuse') {
      if (!this.explainQuality(widget)) this.refuse(action.reason);
    } else if (action.kind === 'navigate') {
      this.outputs.haptics.play('press');
      this.startDoubleTapGuard();
      this.outputs.openPanel(action.targetPanelId);
    } else {
      const control = this.beginOperation(widget);
      if (!control) return;
      if (action.kind === 'momentary') void this.pulse(control);
      else if (action.kind === 'toggle') void this.toggle(control, action.value);
      else if (action.kind === 'openTextInput') this.entry.set({ ...control, kind: 'text' });
      else if (action.kind === 'openKeypad')
        this.entry.set({ ...control, ...action, kind: 'number' });
      else if (widget.type === 'slider') this.openSliderKeypad(control, widget.props);
      // A screen reader has no point on the widget, so it picks the position from a list.
      else if (widget.type === 'selector' && !point) this.entry.set({ ...control, kind: 'state' });
      else void this.write(control, action.value);
    }
  }

  /** Presses a momentary button until the result is released. Null if it is blocked. */
  press(widget: Widget): MomentaryPress | null {
    const control = this.beginOperation(widget);
    return control && this.session.pressMomentary(createTarget(control));
  }

  /** The end of a drag on a slider. */
  async slide(widget: Widget, value: number): Promise<void> {
    const control = this.beginOperation(widget);
    if (control) await this.write(control, value);
  }

  /** Undefined if the protocol has no limit, or the device has not yet reported it. */
  getMaxTextLength({ tag, connection }: Control): number | undefined {
    if (getProtocolDefinition(connection.protocol).hasStringLength) return tag.stringLength;
    const value = this.session.getValue(tag.id);
    return value.quality === 'Good' ? value.maxTextLength : undefined;
  }

  checkEntry(entry: Entry, value: DisplayValue): WriteCheck {
    const maxLength = this.getMaxTextLength(entry);
    if (typeof value === 'string' && maxLength !== undefined && value.length > maxLength) {
      const params = { length: value.length, maxLength };
      return { isAllowed: false, reason: { key: 'run.entry.textTooLong', params } };
    }
    return this.session.checkWrite(createWriteRequest(entry, value));
  }

  /** The sheet stays open, with what was typed, unless the value was sent. */
  async submitEntry(entry: Entry, value: DisplayValue): Promise<void> {
    const outcome = await this.write(entry, value);
    if (!outcome || outcome.result === 'Refused' || this.entry.get() !== entry) return;
    this.startDoubleTapGuard();
    this.entry.set(null);
  }

  /** What the user was about to confirm may no longer be true of the machine. */
  cancelConfirmation(): void {
    const confirmation = this.confirmation.get();
    if (!confirmation) return;
    confirmation.answer(false);
    this.outputs.showMessage({ key: 'run.confirmation.cancelled' });
  }

  closeSheets(): void {
    this.confirmation.get()?.answer(false);
    this.entry.set(null);
  }

  /** Call when other controls have come under the user's finger. */
  startDoubleTapGuard(): void {
    this.uncoveredAtMs = this.clock.getMonotonicMs();
  }

  private findControl(widget: Widget): Control | null {
    const tagId = getWriteTagId(widget.bindings);
    const tagEntry = tagId === null ? undefined : this.tagIndex.get(tagId);
    return tagEntry ? { ...tagEntry, widget } : null;
  }

  /** Null, after saying why, if widget cannot write. */
  private beginOperation(widget: Widget): Control | null {
    const reason = this.getBlockReason(widget);
    if (reason) {
      this.refuse(reason);
      return null;
    }
    this.outputs.haptics.play('press');
    return this.findControl(widget);
  }

  /** Says why widget shows "?" or a dimmed value. False if it does not. */
  private explainQuality(widget: Widget): boolean {
    for (const { role, isRequired } of getWidgetDefinition(widget.type).bindings) {
      const tagId = widget.bindings[role];
      if (role === 'write' || (tagId === undefined && !isRequired)) continue;
      if (!tagId) {
        this.outputs.showMessage({ key: tagId === null ? 'run.deletedTag' : 'run.noTag' });
        return true;
      }
      const value = this.session.getValue(tagId);
      if (value.quality === 'Good') continue;
      this.outputs.showMessage(value.reason, this.tagIndex.get(tagId)?.tag.name);
      return true;
    }
    return false;
  }

  private openSliderKeypad(
    control: Control,
    { min, max, decimals }: Pick<Entry, 'min' | 'max' | 'decimals'>,
  ): void {
    this.entry.set({ ...control, kind: 'number', min, max, decimals });
  }

  private async pulse(control: Control): Promise<void> {
    if (requiresConfirmation(control.widget) && !(await this.confirm(control, null))) return;
    await this.session.pulseMomentary(createTarget(control));
  }

  private async toggle(control: Control, value: DisplayValue): Promise<void> {
    if (requiresConfirmation(control.widget)) {
      if (!(await this.confirm(control, value))) return;
      const action = this.resolveAction(control.widget);
      if (action?.kind !== 'toggle' || action.value !== value) {
        this.refuse({ key: 'run.confirmation.stateChanged' });
        return;
      }
    }
    const stateTagId = control.widget.bindings.value ?? null;
    await this.session.writeTag({ ...createWriteRequest(control, value), stateTagId });
  }

  /** Null if the user declined, or confirmed a value that is no longer the one to be written. */
  private async write(control: Control | Entry, value: DisplayValue): Promise<WriteOutcome | null> {
    const request = createWriteRequest(control, value);
    const check = this.session.checkWrite(request);
    const isClamped = check.isAllowed && check.adjustment === 'clamped';
    if (check.isAllowed && (isClamped || requiresConfirmation(control.widget))) {
      if (!(await this.confirm(control, check.value, isClamped ? value : undefined))) return null;
      // A new scale factor changes what the value is clamped or rounded to.
      const currentCheck = this.session.checkWrite(request);
      if (currentCheck.isAllowed && currentCheck.value !== check.value) {
        this.refuse({ key: 'run.confirmation.stateChanged' });
        return null;
      }
    }
    return this.session.writeTag({ ...request, isClampAccepted: isClamped });
  }

  private confirm(
    control: Control,
    value: DisplayValue | null,
    clampedFrom?: DisplayValue,
  ): Promise<boolean> {
    this.confirmation.get()?.answer(false);
    return new Promise((resolve) => {
      const unsubscribe = this.session.connections.subscribe(() => {
        const status = this.session.connections
          .get()
          .find(({ connectionId }) => connectionId === control.connection.id);
        if (status?.state !== 'Connected') this.cancelConfirmation();
      });
      const answer = (isConfirmed: boolean): void => {
        unsubscribe();
        this.startDoubleTapGuard();
        this.confirmation.set(null);
        resolve(isConfirmed);
      };
      this.confirmation.set({ ...control, value, clampedFrom, answer });
    });
  }
}

function createTarget({ tag, widget }: Control): MomentaryRequest {
  return { tagId: tag.id, enableTagId: widget.bindings.enable };
}

function createWriteRequest(control: Control | Entry, value: DisplayValue): WriteRequest {
  const range = 'kind' in control ? { min: control.min, max: control.max } : {};
  return { ...createTarget(control), ...range, value };
}
