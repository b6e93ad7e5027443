// The content of the invitation sheet: an email and a role.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../components/fields/SegmentedField';
import type { Schemas } from '../../services/api/ApiError';
import type { MemberRole } from '../../services/api/ServerApi';
import { AccountForm } from '../account/AccountForm';

const ROLES = ['viewer', 'editor'] as const;

interface InviteFormProps {
  onSubmit(invitation: Schemas['InviteRequest']): Promise<void>;
}

export function InviteForm({ onSubmit }: InviteFormProps): ReactElement {
  const { t } = useTranslation();
  const [role, setRole] = useState<MemberRole>('viewer');
  return (
    <AccountForm
      fields={['email']}
      submitLabel={t('sync.members.send')}
      onSubmit={({ email }) => onSubmit({ email, role })}
    >
      <SegmentedField<MemberRole>
        label={t('sync.members.role')}
        help={t(`sync.roleHelp.${role}`)}
        options={ROLES.map((value) => ({ value, label: t(`sync.roles.${value}`) }))}
        value={role}
        onChange={setRole}
      />
    </AccountForm>
  );
}
