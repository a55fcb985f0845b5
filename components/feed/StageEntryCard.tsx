import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { useFormat } from '@/hooks/useFormat';
import { useUserName } from '@/hooks/useRecords';
import { useTimeAgo } from '@/hooks/useTimeAgo';
import type { StageChange } from '@/services/api/types';
import { STAGE_KIND_TONES } from '@/theme/tones';
import { joinParts, truncateName } from '@/utils/text';

const TEXT_KEYS = { open: 'feed.moved', won: 'feed.won', lost: 'feed.lost' } as const;

export const StageEntryCard = memo(function StageEntryCard({ stageChange }: { stageChange: StageChange }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { opportunityId, opportunityTitle, fromStageName, toStageName, toStageKind, amount, currency } =
    stageChange;
  const userName = useUserName(stageChange.ownerId);
  const timeAgo = useTimeAgo(stageChange.occurredAt);
  const isClosed = toStageKind !== 'open';

  return (
    <Card onPress={() => router.push(`/opportunities/${opportunityId}`)}>
      <Row
        title={userName}
        subtitle={joinParts(t(TEXT_KEYS[toStageKind], { title: truncateName(opportunityTitle) }), timeAgo)}
        subtitleLines={4}
        leading={<Avatar name={userName} isRound />}
        trailing={
          isClosed && (
            <Pill
              tone={STAGE_KIND_TONES[toStageKind]}
              icon={toStageKind === 'won' ? 'trophy' : 'close-circle'}
              label={amount === null ? toStageName : formatMoney(amount, currency)}
            />
          )
        }
      />
      {!isClosed && (
        <View
          role="img"
          aria-label={t('feed.stageMove', { from: fromStageName, to: toStageName })}
          className="flex-row flex-wrap items-center gap-1.5"
        >
          <Pill tone="violet" label={fromStageName} />
          <Icon name="arrow-forward" size={14} />
          <Pill tone="amber" label={toStageName} />
        </View>
      )}
    </Card>
  );
});
