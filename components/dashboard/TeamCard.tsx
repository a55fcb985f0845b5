import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CartesianChart, HorizontalBar } from 'victory-native';

import { Card } from '@/components/common/Card';
import { LinkButton } from '@/components/common/LinkButton';
import { Text } from '@/components/common/Text';
import { useCompany } from '@/hooks/useRecords';
import type { Dashboard } from '@/services/api/targetsApi';
import { useColors } from '@/theme/useColors';
import { getToday } from '@/utils/dates';

import { CHART_ANIMATION, HIDDEN_AXES } from './chartStyles';
import { openDashboardList, openTargets, type DashboardView } from './dashboardRoutes';
import { FigureNote } from './FigureNote';
import { BAR_HEIGHT, ProgressBar } from './ProgressBar';
import { buildRepBars, type RepBar } from './repBars';
import { RepRow } from './RepRow';

const MAX_REP_COUNT = 6;
// From a RepRow's bottom edge to the middle of its bar.
const BAR_OFFSET = 6 + BAR_HEIGHT / 2;
const BAR_RADIUS = BAR_HEIGHT / 2;
const BAR_CORNERS = {
  topLeft: BAR_RADIUS,
  topRight: BAR_RADIUS,
  bottomLeft: BAR_RADIUS,
  bottomRight: BAR_RADIUS,
};
const PERCENT_DOMAIN: [number, number] = [0, 100];

/** One canvas over rows of equal height draws every bar. */
function RepBars({ reps, view }: { reps: RepBar[]; view: DashboardView }) {
  const colors = useColors();
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const data = reps.map(({ userId, barPercent }) => ({ userId, barPercent }));
  return (
    <View onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}>
      {reps.map((rep) => (
        <RepRow key={rep.userId} rep={rep} period={view}>
          <ProgressBar percent={0} />
        </RepRow>
      ))}
      {size && (
        <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
          <CartesianChart
            {...HIDDEN_AXES}
            orientation="horizontal"
            explicitSize={size}
            data={data}
            xKey="userId"
            yKeys={['barPercent']}
            domain={{ x: PERCENT_DOMAIN }}
          >
            {({ points, chartBounds }) =>
              points.barPercent.map((point, index) => (
                <HorizontalBar
                  key={index}
                  points={[{ ...point, y: ((index + 1) * size.height) / reps.length - BAR_OFFSET }]}
                  chartBounds={chartBounds}
                  barWidth={BAR_HEIGHT}
                  roundedCorners={BAR_CORNERS}
                  color={colors[reps[index].color]}
                  animate={CHART_ANIMATION}
                />
              ))
            }
          </CartesianChart>
        </View>
      )}
    </View>
  );
}

export function TeamCard({ reps, view }: { reps: Dashboard['reps']; view: DashboardView }) {
  const { t } = useTranslation();
  const bars = buildRepBars(reps, view, getToday(useCompany().timeZone));
  const action = (
    <LinkButton label={t('targets.title')} onPress={() => openTargets(view.territoryId, view)} />
  );
  return (
    <Card title={t('home.team')} action={action}>
      {reps.length === 0 ? (
        <Text color="muted">{t('home.noReps')}</Text>
      ) : (
        <RepBars reps={bars.slice(0, MAX_REP_COUNT)} view={view} />
      )}
      {reps.length > MAX_REP_COUNT && (
        <FigureNote
          icon="people-outline"
          text={t('common.allCount', { count: reps.length })}
          onPress={() => openDashboardList('team', view)}
        />
      )}
    </Card>
  );
}
