// The modal sheet that is open, if any.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components/MenuSheet';
import { useAppServices } from '../../../hooks/useAppServices';
import { useObservable } from '../../../hooks/useObservable';
import { TagPickerSheet } from '../../tags/TagPickerSheet';
import type { DesignerProps } from './designer';
import { ProjectCheckSheet } from './ProjectCheckSheet';
import { RetargetSheet } from './RetargetSheet';
import { useDesignerActions } from './useDesignerActions';

export function DesignerSheets({ designer }: DesignerProps): ReactElement | null {
  const { editor, ui, panel } = designer;
  const { t } = useTranslation();
  const actions = useDesignerActions(designer);
  const sheet = useObservable(ui.sheet);
  const isSnapEnabled = useObservable(ui.isSnapEnabled);
  const clipboard = useObservable(useAppServices().widgetClipboard);
  const closeSheet = (): void => ui.sheet.set(null);

  switch (sheet) {
    case null:
      return null;
    case 'check':
      return <ProjectCheckSheet designer={designer} onClose={closeSheet} />;
    case 'fromTags':
      return (
        <TagPickerSheet
          isMultiple
          document={designer.document}
          onClose={closeSheet}
          onPick={(entries) => actions.addFromTags(entries.map(({ tag }) => tag))}
        />
      );
    case 'retargetSelection':
    case 'retargetPanel':
      return (
        <RetargetSheet
          designer={designer}
          isWholePanel={sheet === 'retargetPanel'}
          onClose={closeSheet}
        />
      );
    case 'copy':
      return (
        <MenuSheet
          title={t('designer.copy.title')}
          onClose={closeSheet}
          items={[
            {
              icon: 'control-point-duplicate',
              title: t('actions.duplicate'),
              subtitle: t('designer.copy.duplicateHelp'),
              onPress: () => actions.addCopies(editor.getSelectedWidgets()),
            },
            {
              icon: 'find-replace',
              title: t('designer.retarget.title'),
              subtitle: t('designer.copy.retargetHelp'),
              onPress: () => ui.sheet.set('retargetSelection'),
            },
            {
              icon: 'content-copy',
              title: t('designer.copy.toClipboard'),
              subtitle: t('designer.copy.toClipboardHelp'),
              onPress: actions.copySelection,
            },
            {
              icon: 'content-cut',
              title: t('designer.copy.cut'),
              onPress() {
                actions.copySelection();
                actions.deleteSelection();
              },
            },
            clipboard !== null && {
              icon: 'content-paste',
              title: t('designer.toolbar.paste'),
              onPress: actions.pasteClipboard,
            },
          ]}
        />
      );
    case 'more':
      return (
        <MenuSheet
          title={panel.name}
          onClose={closeSheet}
          items={[
            {
              icon: 'select-all',
              title: t('designer.more.selectAll'),
              isDisabled: panel.widgets.length === 0,
              onPress() {
                ui.isMultiSelecting.set(true);
                editor.select(panel.widgets.map((widget) => widget.id));
              },
            },
            {
              icon: 'find-replace',
              title: t('designer.more.retargetPanel'),
              subtitle: t('designer.copy.retargetHelp'),
              isDisabled: panel.widgets.length === 0,
              onPress: () => ui.sheet.set('retargetPanel'),
            },
            {
              title: t('designer.more.snap'),
              selection: { kind: 'checkbox', isSelected: isSnapEnabled },
              onPress: () => ui.isSnapEnabled.set(!isSnapEnabled),
            },
          ]}
        />
      );
  }
}
