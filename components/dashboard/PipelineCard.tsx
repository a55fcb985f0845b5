import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Bar, CartesianChart } from 'victory-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useCompany, useTable } from '@/hooks/useRecords';
import type { Schemas } from '@/services/api/types';
import { STAGE_BAR_COLORS } from '@/theme/tokens';

import { CHART_ANIMATION, HIDDEN_AXES } from './chartStyles';
import { openFigureList, type DashboardView } from './dashboardRoutes';

const PLOT_HEIGHT = 100;
const VALUE_HEIGHT = 24;
const MIN_COLUMN_WIDTH = 78;
const MAX_BAR_WIDTH = 64;
// An empty stage keeps a sliver, so that its column still reads as a bar.
const MIN_BAR_FRACTION = 0.03;
const BAR_CORNERS = { topLeft: 8, topRight: 8 };

interface PipelineChartProps {
  totals: Schemas['StageTotal'][];
  view: DashboardView;
}

function PipelineChart({ totals, view, width }: PipelineChartProps & { width: number }) {
  const { t } = useTranslation();
  const { formatMoney, formatCompactMoney } = useFormat();
  const { currency } = useCompany();
  const stages = useTable('stages');
  const columnWidth = width / totals.length;
  const maxAmount = Math.max(...totals.map(({ amount }) => Number(amount)), 1);
  const data = totals.map(({ amount }, index) => ({
    position: index + 0.5,
    fraction: Math.max(Number(amount) / maxAmount, MIN_BAR_FRACTION),
  }));
  return (
    <View className="flex-row" style={{ width }}>
      <View
        aria-hidden
        pointerEvents="none"
        className="absolute left-0"
        style={{ top: VALUE_HEIGHT, width, height: PLOT_HEIGHT }}
      >
        <CartesianChart
          {...HIDDEN_AXES}
          explicitSize={{ width, height: PLOT_HEIGHT }}
          data={data}
          xKey="position"
          yKeys={['fraction']}
          domain={{ x: [0, totals.length], y: [0, 1] }}
        >
          {({ points, chartBounds }) =>
            points.fraction.map((point, index) => (
              <Bar
                key={index}
                points={[point]}
                chartBounds={chartBounds}
                barWidth={Math.min(columnWidth * 0.66, MAX_BAR_WIDTH)}
                roundedCorners={BAR_CORNERS}
                color={STAGE_BAR_COLORS[index % STAGE_BAR_COLORS.length]}
                animate={CHART_ANIMATION}
              />
            ))
          }
        </CartesianChart>
      </View>
      {totals.map(({ stageId, amount, opportunityCount: count }, index) => {
        const name = stages.get(stageId)?.name ?? '';
        return (
          <Touchable
            key={stageId}
            feedback="surface"
            aria-label={t('home.stageLabel', { name, count, amount: formatMoney(amount, currency) })}
            onPress={() => openFigureList(view, { figure: 'open', stageId })}
            className="flex-1 items-center gap-1 px-0.5"
          >
            <View
              className="justify-end"
              style={{
                height: VALUE_HEIGHT + PLOT_HEIGHT,
                paddingBottom: data[index].fraction * PLOT_HEIGHT + 3,
              }}
            >
              <Text variant="metaStrong" numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {formatCompactMoney(amount, currency)}
              </Text>
            </View>
            <Text
              variant="pill"
              color="muted"
              numberOfLines={2}
              maxFontSizeMultiplier={1.15}
              className="text-center"
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function PipelineCard({ totals, view, action }: PipelineChartProps & { action?: ReactNode }) {
  const { t } = useTranslation();
  const [visibleWidth, setVisibleWidth] = useState(0);
  const excludedCount = totals.reduce((sum, total) => sum + total.excludedCount, 0);
  return (
    <Card title={t('home.pipeline')} action={action}>
      {totals.some(({ opportunityCount }) => opportunityCount > 0) ? (
        <ScrollView
          horizontal
          bounces={false}
          onLayout={({ nativeEvent }) => setVisibleWidth(nativeEvent.layout.width)}
        >
          <PipelineChart
            totals={totals}
            view={view}
            width={Math.max(visibleWidth, totals.length * MIN_COLUMN_WIDTH)}
          />
        </ScrollView>
      ) : (
        <Text color="muted">{t('home.noPipeline')}</Text>
      )}
      {excludedCount > 0 && (
        <Text variant="meta" color="muted">
          {t('home.excluded', { count: excludedCount })}
        </Text>
      )}
    </Card>
  );
}
