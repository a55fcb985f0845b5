import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { IconSquare } from '@/components/common/IconSquare';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { openPerson, openTargets } from '@/components/dashboard/dashboardRoutes';
import { ProgressBar } from '@/components/dashboard/ProgressBar';
import { Input } from '@/components/form/Input';
import { useAssigneeName } from '@/hooks/useAssigneeName';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import type { Figures } from '@/services/api/targetsApi';
import type { Target } from '@/services/api/types';
import { getCurrencySymbol, parseAmount } from '@/utils/money';
import type { SplitRow } from '@/utils/splitRows';
import { joinParts } from '@/utils/text';

// With less room beside the input, the icon is left out and the result moves below.
const MIN_ROW_TEXT_WIDTH = 220;
const INPUT_PADDING = 44;
const CHARACTER_WIDTH = 11;
const MIN_CHARACTER_COUNT = 8;

interface SplitRowCardProps {
  row: SplitRow;
  parent: Target;
  isSaved: boolean;
  figures: Figures | undefined;
  errorCode: string | undefined;
  onChangeText: (text: string) => void;
  onRemove: () => void;
}

export function SplitRowCard({
  row: { assignee, text },
  parent,
  isSaved,
  figures,
  errorCode,
  onChangeText,
  onRemove,
}: SplitRowCardProps) {
  const { t } = useTranslation();
  const { describeFieldError } = useErrorText();
  const { locale, formatAmount, formatMoney, formatPercent } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const name = useAssigneeName(assignee.id);
  const amount = parseAmount(text, locale);
  // Follows the typed amount, so that a manager sees what a new share would mean.
  const percent = figures && Number(amount) > 0 ? (Number(figures.actual) / Number(amount)) * 100 : null;
  const result =
    figures &&
    joinParts(
      t('targets.amountWon', { amount: formatMoney(figures.actual, parent.currency) }),
      percent !== null && formatPercent(percent),
    );
  const icon = assignee.isRep ? <Avatar isRound name={name} /> : <IconSquare icon="map" tone="blue" />;
  const openAssignee = assignee.isRep ? openPerson : openTargets;

  function formatText(): void {
    const formattedText = amount === null ? text : formatAmount(amount, parent.currency);
    if (formattedText !== text) onChangeText(formattedText);
  }

  // No share is longer than the whole target.
  const characterCount = Math.max(formatMoney(parent.amount, parent.currency).length, MIN_CHARACTER_COUNT);
  const inputWidth = INPUT_PADDING + characterCount * CHARACTER_WIDTH * fontScale;
  const isCramped = (width - inputWidth) / fontScale < MIN_ROW_TEXT_WIDTH;
  const subtitle = isSaved ? result : t('targets.noShare');
  const input = (
    <View style={{ width: Math.min(inputWidth, width / 2) }}>
      <Input
        kind="decimal"
        isLabelHidden
        selectTextOnFocus
        label={t('targets.shareOf', { name })}
        prefix={getCurrencySymbol(parent.currency, locale)}
        placeholder="0"
        value={text}
        errorCode={errorCode}
        errorText=""
        onChangeText={onChangeText}
        onBlur={formatText}
        style={{ textAlign: 'right' }}
      />
    </View>
  );
  return (
    <Card>
      <Row
        leading={!isCramped && icon}
        title={name}
        titleColor={isSaved ? 'blue' : 'text'}
        subtitle={!isCramped && subtitle}
        subtitleLines={2}
        action={input}
        onPress={isSaved ? () => openAssignee(assignee.id, parent) : undefined}
      />
      {isCramped && Boolean(subtitle) && (
        <Text variant="meta" color="muted">
          {subtitle}
        </Text>
      )}
      {errorCode !== undefined && (
        <Text variant="meta" color="red" role="alert">
          {describeFieldError(errorCode)}
        </Text>
      )}
      <View className="-mb-3 -mr-3 -mt-2.5 flex-row items-center">
        <View className="flex-1">
          <ProgressBar percent={percent} />
        </View>
        <IconButton
          icon="close-circle-outline"
          label={t('targets.removeShare', { name })}
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}
