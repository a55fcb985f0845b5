import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider } from '@/components/common/Card';
import { Hero } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { CardsSkeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { useAction } from '@/hooks/useAction';
import { useDirectWrite } from '@/hooks/useDirectWrite';
import { useStages } from '@/hooks/useStages';
import type { Stage } from '@/services/api/types';
import { getOpenStages } from '@/utils/stageRules';

import { StageRow } from './StageRow';

export function StagesScreen() {
  const { t } = useTranslation();
  const stages = useStages();
  const openStages = getOpenStages(stages);
  const writeDirectly = useDirectWrite();
  const reordering = useAction(({ id, version }: Stage, order: number) =>
    writeDirectly((api) => api.updateRecord('stages', id, { version, order })),
  );

  function renderArrow(stage: Stage, step: -1 | 1) {
    const order = stage.order + step;
    if (order < 0 || order >= openStages.length) return <View className="w-11" />;
    return (
      <IconButton
        icon={step < 0 ? 'arrow-up' : 'arrow-down'}
        label={t(step < 0 ? 'stages.moveUp' : 'stages.moveDown', { name: stage.name })}
        onPress={() => reordering.run(stage, order)}
      />
    );
  }

  function renderRows(rowStages: Stage[]) {
    return rowStages.map((stage, index) => (
      <Fragment key={stage.id}>
        {index > 0 && <Divider />}
        <StageRow
          stage={stage}
          action={
            stage.kind === 'open' &&
            openStages.length > 1 && (
              <View
                aria-busy={reordering.isRunning}
                className={`-mr-2 flex-row ${reordering.isRunning ? 'opacity-40' : 'opacity-100'}`}
              >
                {renderArrow(stage, -1)}
                {renderArrow(stage, 1)}
              </View>
            )
          }
        />
      </Fragment>
    ));
  }

  return (
    <Screen>
      <Hero
        title={t('stages.title')}
        subtitle={t('stages.subtitle')}
        actions={
          <IconButton
            variant="primary"
            icon="add"
            label={t('stages.new')}
            onPress={() => router.push('/admin/stages/new')}
          />
        }
      />
      <ScrollContent>
        {stages.length === 0 ? (
          <CardsSkeleton cardCount={3} />
        ) : (
          <>
            <Card title={t('stages.openStages')}>{renderRows(openStages)}</Card>
            <Card title={t('stages.closedStages')}>
              {renderRows(stages.slice(openStages.length))}
              <Text variant="meta" color="muted">
                {t('stages.closedStagesHint')}
              </Text>
            </Card>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
