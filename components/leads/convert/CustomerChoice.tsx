import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useTable } from '@/hooks/useRecords';
import type { Customer, Schemas } from '@/services/api/types';
import { joinParts } from '@/utils/text';

/** Says that a customer matches. Of an unreadable one, it says nothing more. */
export function MatchBanner({ matches }: { matches: Schemas['CustomerMatches'] }) {
  const { t } = useTranslation();
  const hasReadableMatch = matches.matchingCustomers.length > 0;
  if (!hasReadableMatch && !matches.hasHiddenMatch) return null;
  return (
    <Banner
      tone="amber"
      icon="copy-outline"
      text={t(hasReadableMatch ? 'leads.convert.matchFound' : 'leads.convert.hiddenMatch')}
    />
  );
}

interface CustomerChoiceProps {
  customers: Customer[];
  /** The customer to link, or null for a new one. */
  value: string | null;
  onChange: (customerId: string | null) => void;
}

export function CustomerChoice({ customers, value, onChange }: CustomerChoiceProps) {
  const { t } = useTranslation();
  const users = useTable('users');
  if (customers.length === 0) return null;
  const options = [
    ...customers.map(({ id, name, phone, address, ownerId }) => ({
      id,
      label: t('leads.convert.linkTo', { name }),
      description: joinParts(users.get(ownerId)?.displayName, phone || address),
    })),
    { id: null, label: t('leads.convert.createNew'), description: '' },
  ];
  return (
    <View role="radiogroup" className="gap-2">
      {options.map(({ id, label, description }) => (
        <Touchable
          key={id ?? 'new'}
          feedback="surface"
          role="radio"
          aria-checked={id === value}
          onPress={() => onChange(id)}
          className={`min-h-12 flex-row items-center gap-2.5 rounded-input border px-3 py-2.5 ${id === value ? 'border-primary bg-blueTint' : 'border-border'}`}
        >
          <Icon
            name={id === value ? 'radio-button-on' : 'radio-button-off'}
            size={22}
            color={id === value ? 'blue' : 'inputBorder'}
          />
          <View className="flex-1">
            <Text variant="label" numberOfLines={2}>
              {label}
            </Text>
            {description !== '' && (
              <Text variant="meta" color="muted" numberOfLines={1}>
                {description}
              </Text>
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}
