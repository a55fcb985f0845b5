import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Card, Divider } from '@/components/common/Card';
import { Hero } from '@/components/common/Hero';
import { IconSquare } from '@/components/common/IconSquare';
import { RoleGuard } from '@/components/common/RoleGuard';
import { Row } from '@/components/common/Row';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { IMPORT_ORDER } from '@/utils/imports';

import { ENTITY_STYLES } from './entityStyles';

export function ImportsScreen() {
  const { t } = useTranslation();
  return (
    <RoleGuard minimumRole="admin">
      <Screen>
        <Hero title={t('more.imports')} subtitle={t('imports.subtitle')} />
        <ScrollContent>
          <ConnectionBanner text={t('imports.needsConnection')} />
          <Card>
            {IMPORT_ORDER.map((entity, index) => (
              <Fragment key={entity}>
                {index > 0 && <Divider />}
                <Row
                  title={`${index + 1}. ${t(`imports.entities.${entity}.name`)}`}
                  subtitle={t(`imports.entities.${entity}.summary`)}
                  subtitleLines={3}
                  leading={<IconSquare icon={ENTITY_STYLES[entity].icon} tone={ENTITY_STYLES[entity].tone} />}
                  hasChevron
                  onPress={() => router.push(`/imports/${entity}`)}
                />
              </Fragment>
            ))}
          </Card>
          <Banner tone="blue" icon="information-circle-outline" text={t('imports.orderHint')} />
        </ScrollContent>
      </Screen>
    </RoleGuard>
  );
}
