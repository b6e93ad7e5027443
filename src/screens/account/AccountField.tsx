// One field of an account form, with the keyboard and the autofill hint of its kind.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/fields/FormTextField';
import type { TextFieldProps } from '../../components/fields/TextField';
import { IconButton } from '../../components/IconButton';
import type { AccountFieldName } from '../../services/sync/accountSchemas';

const INPUT_PROPS: Record<AccountFieldName, Partial<TextFieldProps>> = {
  address: { inputMode: 'url', placeholder: 'tagdeck.example.com' },
  email: { inputMode: 'email', autoComplete: 'email' },
  password: { autoComplete: 'current-password' },
  newPassword: { autoComplete: 'new-password' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
};

interface AccountFieldProps {
  name: AccountFieldName;
  label?: string;
  isLast: boolean;
  onSubmit(): void;
}

export function AccountField({ name, label, isLast, onSubmit }: AccountFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = name === 'password' || name === 'newPassword';
  return (
    <FormTextField
      isLiteral
      name={name}
      label={label ?? t(`account.fields.${name}`)}
      help={name === 'newPassword' ? t('account.fields.passwordHelp') : undefined}
      secureTextEntry={isPassword && !isRevealed}
      enterKeyHint={isLast ? 'go' : 'next'}
      submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
      onSubmitEditing={onSubmit}
      trailing={
        isPassword && (
          <IconButton
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            label={t(isRevealed ? 'account.fields.hidePassword' : 'account.fields.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )
      }
      {...INPUT_PROPS[name]}
    />
  );
}
