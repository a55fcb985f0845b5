import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/hooks/useApp';
import { useDirectWrite } from '@/hooks/useDirectWrite';

import { UserForm, type UserValues } from './UserForm';

export function InviteUserScreen() {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const writeDirectly = useDirectWrite();

  async function inviteUser(values: UserValues): Promise<void> {
    await writeDirectly((api) => api.createRecord('users', values));
    showMessage(t('users.invited', { name: values.displayName }));
  }

  return <UserForm onSave={inviteUser} />;
}
