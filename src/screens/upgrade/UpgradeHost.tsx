// Shows Upgrade above everything, so that the form or sheet that needed Pro keeps its input.
import { OverlayContainer } from '@gluestack-ui/core/overlay/aria';
import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useAppServices } from '../../hooks/useAppServices';
import { useObservable } from '../../hooks/useObservable';
import { UpgradeScreen } from './UpgradeScreen';

export function UpgradeHost(): ReactElement | null {
  const prompt = useObservable(useAppServices().entitlements.upgradePrompt);
  useEffect(() => {
    if (prompt) Keyboard.dismiss();
  }, [prompt]);
  return (
    prompt && (
      <OverlayContainer aria-modal>
        <UpgradeScreen {...prompt} />
      </OverlayContainer>
    )
  );
}
