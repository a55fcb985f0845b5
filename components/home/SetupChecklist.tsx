import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconSquare } from '@/components/common/IconSquare';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { ProgressBar } from '@/components/dashboard/ProgressBar';
import { useCompany, useTable } from '@/hooks/useRecords';

/** Shown until territories, users and a target exist. */
export function SetupChecklist() {
  const { t } = useTranslation();
  const { name } = useCompany();
  const steps = [
    { key: 'territories', icon: 'map', href: '/admin/territories', isDone: useTable('territories').size > 0 },
    { key: 'users', icon: 'people', href: '/admin/users', isDone: useTable('users').size > 1 },
    { key: 'targets', icon: 'flag', href: '/targets', isDone: useTable('targets').size > 0 },
  ] as const;
  const count = steps.filter(({ isDone }) => isDone).length;
  if (count === steps.length) return null;
  return (
    <Card
      title={t('home.setup.title', { name })}
      action={<Pill tone="blue" label={t('home.setup.progress', { count, total: steps.length })} />}
    >
      <ProgressBar percent={(count / steps.length) * 100} />
      {steps.map(({ key, icon, href, isDone }) => (
        <Row
          key={key}
          hasChevron
          leading={<IconSquare icon={isDone ? 'checkmark' : icon} tone={isDone ? 'green' : 'blue'} />}
          title={t(`home.setup.${key}`)}
          titleColor={isDone ? 'muted' : 'text'}
          subtitle={t(isDone ? 'home.setup.done' : `home.setup.${key}Hint`)}
          subtitleLines={2}
          onPress={() => router.push(href)}
        />
      ))}
    </Card>
  );
}
