// The top bar of design mode: the panel's name, its save state, undo, redo and Run.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { TopBar } from '../../../components/TopBar';
import { useObservable } from '../../../hooks/useObservable';
import { useSaveState } from '../../../hooks/useProjectDocument';
import type { DesignerProps } from './designer';
import { revealPanel } from './useRevealSelection';

/** Below this, the word on the Run button would leave no room for the panel's name. */
const MIN_LABELLED_RUN_WIDTH = 350;

interface DesignHeaderProps extends DesignerProps {
  onBack(): void;
  onRun(): void;
}

export function DesignHeader({ designer, onBack, onRun }: DesignHeaderProps): ReactElement {
  const { editor, ui, panel, document } = designer;
  const { t } = useTranslation();
  const { undoSteps, redoSteps } = useObservable(editor.history);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_LABELLED_RUN_WIDTH;
  const saveState = useSaveState(document.project.id);

  function runPanel(): void {
    Keyboard.dismiss();
    if (ui.dock.get()) revealPanel(designer);
    ui.dock.set(null);
    onRun();
  }

  return (
    <TopBar
      title={panel.name}
      subtitle={t(`designer.saveStates.${saveState}`)}
      onBack={onBack}
      actions={
        <>
          <IconButton
            isOnTopBar
            icon="undo"
            label={t('designer.undo')}
            isDisabled={undoSteps.length === 0}
            onPress={() => editor.undo()}
          />
          <IconButton
            isOnTopBar
            icon="redo"
            label={t('designer.redo')}
            isDisabled={redoSteps.length === 0}
            onPress={() => editor.redo()}
          />
          <Button
            variant="accent"
            icon="play-arrow"
            label={isNarrow ? '' : t('actions.run')}
            accessibilityLabel={t('actions.run')}
            style={isNarrow && { gap: 0 }}
            onPress={runPanel}
          />
        </>
      }
    />
  );
}
