import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { useFormat } from '@/hooks/useFormat';
import type { ValueFormat } from '@/services/api/filesApi';
import type { Schemas } from '@/services/api/types';
import { formatNumber } from '@/utils/money';

interface QuestionCardProps {
  question: Schemas['FormatQuestionRead'];
  answer: ValueFormat | null;
  onAnswer: (format: ValueFormat) => void;
}

/** Asks how a column is read, by showing one of its values read each way. */
export function QuestionCard({ question, answer, onAnswer }: QuestionCardProps) {
  const { t } = useTranslation();
  const { formatDate, locale } = useFormat();
  const title = t('imports.questionTitle', { sample: question.sample });

  function formatChoice({ format, value }: Schemas['FormatChoiceRead']): string {
    if (format === 'dayFirst' || format === 'monthFirst') return formatDate(value);
    // A whole number stays ungrouped, because a grouping mark is what the question is about.
    const fraction = value.split('.').at(1);
    return fraction ? formatNumber(Number(value), locale, fraction.length) : value;
  }

  return (
    <Card title={title}>
      <Text variant="meta" color="muted" className="-mt-1.5">
        {t('imports.questionHint', { header: question.header, rowNumber: question.rowNumber })}
      </Text>
      <ChoiceChips
        label={title}
        isLabelHidden
        options={question.choices.map((choice) => ({ value: choice.format, label: formatChoice(choice) }))}
        value={answer}
        onChange={(format) => format && onAnswer(format)}
      />
    </Card>
  );
}
