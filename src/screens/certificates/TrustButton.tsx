// Trusts the certificate of a prompt. A prompt opens unasked, or in the place of the one before, so
// the button ignores a tap that was already under way.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { useAppServices } from '../../hooks/useAppServices';
import { useIsArmed } from '../../hooks/useIsArmed';
import type { TrustPrompt } from '../../services/security/TrustPrompts';

interface TrustButtonProps extends Pick<ButtonProps, 'style'> {
  prompt: TrustPrompt;
}

export function TrustButton({ prompt, style }: TrustButtonProps): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useAppServices();
  const isArmed = useIsArmed();
  const isChanged = prompt.previousCertificate !== null;
  return (
    <Button
      variant={isChanged ? 'danger' : 'primary'}
      label={t(isChanged ? 'certificates.prompt.trustChanged' : 'certificates.prompt.trust')}
      isDisabled={!isArmed}
      onPress={() => void prompt.trust().catch(feedback.showError)}
      style={style}
    />
  );
}
