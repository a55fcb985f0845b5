import { useTranslation } from 'react-i18next';

import { BaseSheet } from '@/components/common/BaseSheet';
import { SheetActions } from '@/components/common/SheetActions';
import { Text } from '@/components/common/Text';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useApp';

interface SecretSheetProps {
  title: string;
  prompt: string;
  secret: string;
  onClose: () => void;
}

const keepOpen = (): void => undefined;

/** Shows a new secret for the only time, so a stray swipe does not close it. */
export function SecretSheet({ title, prompt, secret, onClose }: SecretSheetProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const sharing = useAction(() => links.shareText(secret));
  return (
    <BaseSheet title={title} icon="key" tone="amber" onDismissAttempt={keepOpen} onClose={onClose}>
      <Text color="muted">{prompt}</Text>
      <Text variant="label" selectable className="rounded-inset bg-inset p-3">
        {secret}
      </Text>
      <SheetActions
        label={t('integrations.share')}
        onPress={sharing.run}
        cancelLabel={t('common.done')}
        onCancel={onClose}
      />
    </BaseSheet>
  );
}
