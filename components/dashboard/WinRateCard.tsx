import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { Stats } from '@/components/detail/Stats';
import { useFormat } from '@/hooks/useFormat';
import { usePeriodNames } from '@/hooks/usePeriodNames';
import type { Dashboard } from '@/services/api/targetsApi';

import { openFigureList, type DashboardView } from './dashboardRoutes';
import { FigureNote } from './FigureNote';
import { ProgressBar } from './ProgressBar';

export function WinRateCard({ winRate, view }: { winRate: Dashboard['winRate']; view: DashboardView }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormat();
  const period = usePeriodNames().formatShortPeriod(view);
  const { percent, wonCount, lostCount, topLostReasons } = winRate;
  if (percent === null) {
    return (
      <Card title={t('home.winRate')}>
        <Text color="muted">{t('home.nothingClosed', { period })}</Text>
      </Card>
    );
  }
  return (
    <Card title={t('home.winRate')} action={<Text variant="heading">{formatPercent(percent)}</Text>}>
      <ProgressBar percent={percent} color="successBar" />
      <Stats
        stats={[
          {
            label: t('home.won'),
            value: formatNumber(wonCount),
            color: 'green',
            onPress: () => openFigureList(view, { figure: 'allWon' }),
          },
          {
            label: t('home.lost'),
            value: formatNumber(lostCount),
            color: 'red',
            onPress: () => openFigureList(view, { figure: 'lost' }),
          },
        ]}
      />
      {topLostReasons.length > 0 && (
        <View className="gap-1.5">
          <Text variant="metaStrong" color="muted">
            {t('home.topLostReasons')}
          </Text>
          {topLostReasons.map(({ reason, opportunityCount }) => (
            <FigureNote
              key={reason}
              icon="close-circle-outline"
              color="slate"
              text={reason}
              value={formatNumber(opportunityCount)}
              onPress={() => openFigureList(view, { figure: 'lost', lostReason: reason })}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
