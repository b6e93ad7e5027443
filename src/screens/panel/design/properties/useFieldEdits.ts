// Applies a field on every keystroke, and keeps refused input on screen beside its rule.
import { useState } from 'react';
import type { WidgetIds } from '../../../../designer/frames';
import type { PanelEditor } from '../../../../designer/PanelEditor';
import type { Panel } from '../../../../domain/panel';
import { useAppServices } from '../../../../hooks/useAppServices';
import type { AnyProps } from '../../../../widgets/widgetDefinition';

export interface FieldEdits {
  /** What was typed and refused, else storedValue. */
  getValue<Value>(name: string, storedValue: Value): Value;
  getError(name: string): string | undefined;
  /** The keystrokes between two calls of startTyping are one undo step. */
  typeValue(name: string, value: unknown): void;
  startTyping(): void;
  /** One undo step. Returns the reason if the value is refused. */
  chooseValue(name: string, value: unknown): string | null;
}

type EditFields = (panel: Panel, widgetIds: WidgetIds, changes: AnyProps) => Panel;

/** editFields throws a ReasonError to refuse. */
export function useFieldEdits(editor: PanelEditor, editFields: EditFields): FieldEdits {
  const { feedback } = useAppServices();
  const [drafts, setDrafts] = useState<Record<string, { value: unknown; error: string }>>({});

  function applyChanges(changes: AnyProps, mergeKey?: string): string | null {
    try {
      editor.apply((panel, selection) => editFields(panel, selection, changes), { mergeKey });
      return null;
    } catch (error) {
      return feedback.describeError(error);
    }
  }

  return {
    getValue: <Value>(name: string, storedValue: Value) =>
      name in drafts ? (drafts[name]?.value as Value) : storedValue,
    getError: (name) => drafts[name]?.error,
    startTyping: () => editor.endMerging(),
    chooseValue: (name, value) => applyChanges({ [name]: value }),
    typeValue(name, value) {
      const otherDrafts = Object.entries(drafts).filter(([otherName]) => otherName !== name);
      const otherValues = Object.fromEntries(otherDrafts.map(([key, draft]) => [key, draft.value]));
      // A refused Min may be valid with the Max that is being typed now.
      if (applyChanges({ ...otherValues, [name]: value }, name) === null) {
        setDrafts({});
        return;
      }
      const error = applyChanges({ [name]: value }, name);
      // Typing a refused 150 must not leave the 15 that was accepted on the way.
      if (error !== null) editor.cancelMergedEdits(name);
      setDrafts({
        ...Object.fromEntries(otherDrafts),
        ...(error !== null && { [name]: { value, error } }),
      });
    },
  };
}
