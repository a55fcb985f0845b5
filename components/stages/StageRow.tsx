import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import type { Stage } from '@/services/api/types';
import { STAGE_KIND_TONES } from '@/theme/tones';
import { useColors } from '@/theme/useColors';
import { getChecklistFields } from '@/utils/stageRules';

export function StageRow({ stage, action }: { stage: Stage; action: ReactNode }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const tone = STAGE_KIND_TONES[stage.kind];
  const backgroundColor = useColors()[`${tone}Tint`];
  const fieldLabels = getChecklistFields([stage]).map((field) => t(`fields.${field}`));
  const lines = [
    fieldLabels.length > 0 && t('stages.requires', { fields: fieldLabels.join(', ') }),
    stage.kind === 'open' && t('stages.staleAfter', { count: stage.staleDays }),
  ];
  return (
    <Row
      title={stage.name}
      subtitle={lines.filter(Boolean).join('\n')}
      subtitleLines={4}
      leading={
        <View className="h-11 w-11 items-center justify-center rounded-input" style={{ backgroundColor }}>
          <Text variant="pill" color={tone} maxFontSizeMultiplier={1.1}>
            {formatPercent(stage.defaultProbability, 0)}
          </Text>
        </View>
      }
      action={action}
      hasChevron={!action}
      onPress={() => router.push(`/admin/stages/${stage.id}`)}
    />
  );
}
