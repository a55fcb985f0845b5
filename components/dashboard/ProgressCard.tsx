import Big from 'big.js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card, Divider } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { Stats, type Stat } from '@/components/detail/Stats';
import { useQueuedWins } from '@/hooks/useDashboard';
import { useFormat } from '@/hooks/useFormat';
import { usePeriodNames } from '@/hooks/usePeriodNames';
import { useCompany } from '@/hooks/useRecords';
import type { Figures } from '@/services/api/targetsApi';
import { getToday } from '@/utils/dates';
import { sumAmounts } from '@/utils/money';
import { getPeriodEnd } from '@/utils/periods';
import { joinParts } from '@/utils/text';

import { openFigureList, type DashboardView, type FigureParams } from './dashboardRoutes';
import { FigureNote } from './FigureNote';
import { ProgressRing } from './ProgressRing';

// On a narrower screen, the pill would be cut off beside the ring.
const MIN_WIDTH_FOR_INLINE_PACE = 375;
const TITLE_DIGIT_WIDTH = 13;

function PacePill({ figures: { actual, amount, pace, currency } }: { figures: Figures }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  if (Big(actual).gte(amount)) return <Pill tone="green" icon="trophy" label={t('home.targetReached')} />;
  const difference = Big(actual).minus(pace).round();
  const values = { amount: formatMoney(difference.abs(), currency) };
  if (difference.lt(0))
    return <Pill tone="amber" icon="trending-down" label={t('home.behindPace', values)} />;
  return (
    <Pill
      tone="green"
      icon="trending-up"
      label={difference.eq(0) ? t('home.onPace') : t('home.aheadOfPace', values)}
    />
  );
}

interface ProgressCardProps {
  figures: Figures;
  view: DashboardView;
  /** Names whose figures these are, unless they are the user's own. */
  name?: string;
  children?: ReactNode;
}

export function ProgressCard({ figures, view, name, children }: ProgressCardProps) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const { currency, actual, amount, percent, daysLeft, overdueCount, excludedCount } = figures;
  const period = usePeriodNames().formatShortPeriod(figures);
  const hasEnded = getPeriodEnd(figures) <= getToday(useCompany().timeZone);
  const queuedWins = useQueuedWins(view, currency);
  const openList = (figure: FigureParams['figure']) => () => openFigureList(view, { figure, currency });

  const gap = Big(amount).minus(actual);
  const gapStat: Stat = {
    label: t(gap.lt(0) ? 'home.overTarget' : 'home.toGo'),
    value: formatMoney(gap.abs(), currency),
    onPress: openList(gap.lt(0) ? 'won' : 'open'),
  };
  const stats: Stat[] = [
    ...(percent === null ? [] : [gapStat]),
    {
      label: t('home.forecast'),
      value: formatMoney(figures.forecast, currency),
      onPress: openList('forecast'),
    },
    { label: t('home.dealsWon'), value: formatNumber(figures.wonCount), onPress: openList('won') },
  ];
  const timeLeft = daysLeft > 0 ? t('home.daysLeft', { count: daysLeft }) : !hasEnded && t('home.lastDay');
  const { width, fontScale } = useWindowDimensions();
  const isPaceInline = width / fontScale >= MIN_WIDTH_FOR_INLINE_PACE;
  const actualText = formatMoney(actual, currency);
  // An amount that does not fit beside the ring moves below it.
  const minTextWidth = Math.min(actualText.length * TITLE_DIGIT_WIDTH * fontScale, width * 0.8);
  const pacePill = percent !== null && <PacePill figures={figures} />;

  return (
    <Card>
      <Touchable
        feedback="surface"
        onPress={openList('won')}
        className="flex-row flex-wrap items-center justify-center gap-x-4 gap-y-2"
      >
        <ProgressRing percent={percent} />
        <View className="flex-1 items-start gap-0.5" style={{ minWidth: minTextWidth }}>
          <Text variant="meta" color="muted" numberOfLines={2}>
            {name ? t('home.nameWonIn', { name, period }) : t('home.wonIn', { period })}
          </Text>
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {actualText}
          </Text>
          <Text variant="meta" color="muted" className="mb-0.5">
            {joinParts(
              percent !== null && t('home.ofAmount', { amount: formatMoney(amount, currency) }),
              timeLeft,
            )}
          </Text>
          {isPaceInline && pacePill}
        </View>
      </Touchable>
      {!isPaceInline && pacePill && <View className="items-start">{pacePill}</View>}
      {queuedWins.length > 0 && (
        <FigureNote
          icon="cloud-upload-outline"
          color="amber"
          text={t('home.waitingToSync', {
            amount: formatMoney(sumAmounts(queuedWins, currency).amount, currency),
          })}
          onPress={() => router.push('/sync')}
        />
      )}
      <Divider />
      <Stats stats={stats} />
      {overdueCount > 0 && (
        <FigureNote
          icon="time-outline"
          color="red"
          text={t('home.overdue', { count: overdueCount })}
          value={formatMoney(figures.overdueAmount, currency)}
          onPress={openList('overdue')}
        />
      )}
      {excludedCount > 0 && (
        <FigureNote
          icon="cash-outline"
          text={t('home.excluded', { count: excludedCount })}
          onPress={openList('excluded')}
        />
      )}
      {children}
    </Card>
  );
}
