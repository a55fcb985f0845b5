import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconSquare } from '@/components/common/IconSquare';
import { LinkButton } from '@/components/common/LinkButton';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { Text } from '@/components/common/Text';
import { useFigure } from '@/hooks/useFigure';
import { useFormat } from '@/hooks/useFormat';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { PinnedItem } from '@/services/api/integrationsApi';
import { joinParts } from '@/utils/text';

const COLLAPSED_ITEM_COUNT = 3;
const POLL_INTERVAL_MS = 5 * 60_000;
const ICONS: Record<PinnedItem['kind'], IconName> = {
  leave_approval: 'airplane',
  expense_approval: 'receipt',
  notice: 'megaphone',
};

function NoticeSheet({ notice, onClose }: { notice: PinnedItem; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { openUrl } = useOpenLink();
  const { title, summary, url, publishedAt } = notice;
  const subtitle = publishedAt ? formatDay(publishedAt) : undefined;
  return (
    <Sheet title={title} subtitle={subtitle} icon={ICONS.notice} onClose={onClose}>
      {summary !== '' && <Text selectable>{summary}</Text>}
      {url ? (
        <SheetActions
          label={t('integrations.pinned.open')}
          icon="open-outline"
          cancelLabel={t('common.close')}
          onPress={() => void openUrl(url)}
          onCancel={onClose}
        />
      ) : (
        <Button variant="secondary" label={t('common.close')} onPress={onClose} />
      )}
    </Sheet>
  );
}

function NoticeRow({ item }: { item: PinnedItem }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title={item.title}
        subtitle={joinParts(t('integrations.pinned.label'), item.summary.replaceAll('\n', ' '))}
        leading={<IconSquare icon={ICONS.notice} tone="blue" />}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <NoticeSheet notice={item} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ApprovalRow({ item, kind }: { item: PinnedItem; kind: Exclude<PinnedItem['kind'], 'notice'> }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { openUrl } = useOpenLink();
  const { title, summary, url, amount, currency, startDate, endDate } = item;
  const dates = [...new Set([startDate, endDate])].flatMap((day) => (day ? [formatDate(day)] : []));
  const amountText = amount && currency && formatMoney(amount, currency);
  return (
    <Row
      title={t(`integrations.pinned.${kind}`)}
      subtitle={joinParts(t('integrations.pinned.label'), title, amountText, dates.join(' – ') || summary)}
      subtitleLines={2}
      leading={<IconSquare icon={ICONS[kind]} tone="amber" />}
      trailing={url && <Icon name="open-outline" size={18} />}
      onPress={url ? () => void openUrl(url) : undefined}
    />
  );
}

/** The office-administration system's approvals and notices. Renders nothing when there are none. */
export function PinnedItems() {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: items = [] } = useFigure('pinned-items', (api) => api.listPinnedItems(), {
    pollIntervalMs: POLL_INTERVAL_MS,
  });
  if (items.length === 0) return null;
  return (
    <Card>
      {items
        .slice(0, isExpanded ? undefined : COLLAPSED_ITEM_COUNT)
        .map((item) =>
          item.kind === 'notice' ? (
            <NoticeRow key={item.id} item={item} />
          ) : (
            <ApprovalRow key={item.id} item={item} kind={item.kind} />
          ),
        )}
      {items.length > COLLAPSED_ITEM_COUNT && (
        <View className="items-start pt-1">
          <LinkButton
            label={
              isExpanded
                ? t('integrations.pinned.showFewer')
                : t('integrations.pinned.showAll', { count: items.length })
            }
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </Card>
  );
}
