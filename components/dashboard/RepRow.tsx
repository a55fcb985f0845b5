import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useUserName } from '@/hooks/useRecords';
import type { Period } from '@/utils/periods';
import { joinParts } from '@/utils/text';

import { openPerson } from './dashboardRoutes';
import type { RepBar } from './repBars';

interface RepRowProps {
  rep: RepBar;
  period: Period;
  /** The bar, or the space for it. */
  children: ReactNode;
}

export function RepRow({ rep, period, children }: RepRowProps) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormat();
  const name = useUserName(rep.userId);
  const result = joinParts(
    formatMoney(rep.actual, rep.currency),
    rep.percent === null ? rep.isAgainstTarget && t('targets.noTarget') : formatPercent(rep.percent),
  );
  return (
    <Touchable
      feedback="surface"
      aria-label={t('home.repLabel', {
        name,
        result: joinParts(result, rep.isBehindPace && t('home.behind')),
      })}
      onPress={() => openPerson(rep.userId, period)}
      className="gap-1.5 pb-1.5 pt-1"
    >
      <View className="flex-row items-center gap-3">
        <Text variant="label" numberOfLines={1} className="min-w-16 flex-1">
          {name}
        </Text>
        <Text variant="meta" color="muted" numberOfLines={1} className="shrink">
          {result}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}
