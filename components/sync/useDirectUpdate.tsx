import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { Text } from '@/components/common/Text';
import { useDirectWrite } from '@/hooks/useDirectWrite';
import { usePrompt } from '@/hooks/usePrompt';
import { hasStatus } from '@/services/api/ApiError';
import type { CrmApi } from '@/services/api/CrmApi';
import { getRecordLabel } from '@/utils/records';

type Update = (api: CrmApi, version: number) => Promise<unknown>;

interface DirectUpdate {
  /** Resolves with false when the user chose the other person's version. */
  updateDirectly(version: number, update: Update): Promise<boolean>;
  /** The caller renders this. */
  conflictSheet: ReactNode;
}

/** A direct write of a versioned record. A conflict asks Keep mine or Use theirs. */
export function useDirectUpdate(): DirectUpdate {
  const { t } = useTranslation();
  const writeDirectly = useDirectWrite();
  const { prompt, askUser } = usePrompt<string, 'mine' | 'theirs' | null>();

  async function updateDirectly(version: number, update: Update): Promise<boolean> {
    try {
      await writeDirectly((api) => update(api, version));
      return true;
    } catch (error) {
      const currentRecord = hasStatus(error, 409) ? error.body.currentRecord : undefined;
      const choice = currentRecord ? await askUser(getRecordLabel(currentRecord)) : null;
      if (choice === null) throw error;
      return choice === 'mine' && updateDirectly(Number(currentRecord?.version), update);
    }
  }

  const conflictSheet = prompt && (
    <Sheet
      title={t('errors.errorCodes.version_conflict')}
      subtitle={prompt.question}
      icon="git-compare"
      tone="red"
      onClose={() => prompt.answer(null)}
    >
      <Text color="muted">{t('admin.conflictMessage')}</Text>
      <SheetActions
        label={t('sync.keepMine')}
        onPress={() => prompt.answer('mine')}
        cancelLabel={t('sync.useTheirs')}
        onCancel={() => prompt.answer('theirs')}
      />
    </Sheet>
  );
  return { updateDirectly, conflictSheet };
}
