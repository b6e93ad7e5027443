// The properties of the selection, in three tabs. Its fields come from the widget definitions.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../components/EmptyState';
import type { IconName } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { useFormatMessage } from '../../../../hooks/useFormatMessage';
import { useObservable } from '../../../../hooks/useObservable';
import { getWidgetDefinition } from '../../../../widgets/definitions';
import type { DesignerProps } from '../designer';
import { PaneBody } from '../PaneBody';
import { PaneHeader } from '../PaneHeader';
import { useDesignerActions } from '../useDesignerActions';
import { useSelectedWidgets } from '../useSelectedWidgets';
import { FieldsTab } from './FieldsTab';
import { LayoutTab } from './LayoutTab';

const TABS = ['data', 'style', 'layout'] as const;

export function PropertiesPanel({
  designer,
  onClose,
}: DesignerProps & { onClose?(): void }): ReactElement {
  const { ui } = designer;
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  const actions = useDesignerActions(designer);
  const tab = useObservable(ui.propertiesTab);
  const widgets = useSelectedWidgets(designer);
  const [widget] = widgets;
  if (!widget) {
    return (
      <EmptyState
        illustration="panel"
        badgeIcon="touch-app"
        title={t('designer.hints.noSelectionTitle')}
        text={t('designer.hints.noSelectionText')}
      />
    );
  }

  const { icon, nameKey } = getWidgetDefinition(widget.type);
  const isSingle = widgets.length === 1;
  return (
    <>
      <PaneHeader
        icon={isSingle ? (icon as IconName) : 'select-all'}
        title={
          isSingle
            ? formatMessage({ key: nameKey })
            : t('designer.properties.widgetCount', { count: widgets.length })
        }
        tabs={TABS.map((value) => ({ value, label: t(`designer.properties.tabs.${value}`) }))}
        activeTab={tab}
        onChangeTab={ui.propertiesTab.set}
        onClose={onClose}
        actions={
          <>
            <IconButton
              icon="content-copy"
              label={t('designer.properties.copy')}
              onPress={() => ui.sheet.set('copy')}
            />
            <IconButton
              icon="delete-outline"
              label={t('designer.properties.delete')}
              onPress={actions.deleteSelection}
            />
          </>
        }
      />
      {/* The key drops the scroll position and refused input of the previous selection. */}
      <PaneBody key={[tab, ...widgets.map(({ id }) => id)].join()} designer={designer}>
        {tab === 'layout' ? (
          <LayoutTab designer={designer} widgets={widgets} />
        ) : (
          <FieldsTab designer={designer} widgets={widgets} group={tab} />
        )}
      </PaneBody>
    </>
  );
}
