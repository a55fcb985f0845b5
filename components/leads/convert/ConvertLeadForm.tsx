import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { LinkButton } from '@/components/common/LinkButton';
import { Text } from '@/components/common/Text';
import { SelectField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordPickerSheet } from '@/components/form/RecordSelect';
import { useConversionMatches, useConversionOwner, useConvertLead } from '@/hooks/useConversion';
import { useCustomerDescription } from '@/hooks/useCustomerDescription';
import { useFormat } from '@/hooks/useFormat';
import { useHeldRecords } from '@/hooks/useHeldRecords';
import { useAllRecords, useCompany, useCurrentUser } from '@/hooks/useRecords';
import type { Customer, Lead } from '@/services/api/types';
import { sortStages } from '@/utils/stageRules';
import { joinParts } from '@/utils/text';

import {
  buildConversionSchema,
  type ConversionFormOutput,
  type ConversionFormValues,
} from './conversionSchema';
import { CustomerChoice, MatchBanner } from './CustomerChoice';
import { NewOpportunityCard } from './NewOpportunityCard';

export function ConvertLeadForm({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { currency } = useCompany();
  const user = useCurrentUser();
  const describeCustomer = useCustomerDescription();
  const convertLead = useConvertLead(lead);
  const { owner, territoryOptions } = useConversionOwner(lead);
  const [firstStage] = sortStages(useAllRecords('stages'));
  const defaultName = lead.company || lead.name;
  const [hasOpportunity, setHasOpportunity] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const [pickedCustomer, setPickedCustomer] = useState<Customer>();
  useHeldRecords(
    'customers',
    useMemo(() => pickedCustomer && [pickedCustomer], [pickedCustomer]),
  );
  // Until the user chooses, the first match is linked. Null creates a customer.
  const [choice, setChoice] = useState<string | null>();

  const form = useForm<ConversionFormValues, unknown, ConversionFormOutput>({
    resolver: (...resolverArguments) => zodResolver(schema)(...resolverArguments),
    defaultValues: {
      customer: {
        name: defaultName,
        territoryId: territoryOptions.length === 1 ? territoryOptions[0].value : null,
      },
      opportunity: { title: defaultName, amount: '', expectedClose: null },
    },
  });
  const { control } = form;
  const matches = useConversionMatches(lead, useWatch({ control, name: 'customer.name' }));
  const linkCustomerId = choice === undefined ? (matches.matchingCustomers.at(0)?.id ?? null) : choice;
  const isTerritoryRequired = territoryOptions.length > 1;
  const schema = buildConversionSchema({
    isLinking: linkCustomerId !== null,
    hasOpportunity,
    isTerritoryRequired,
    requiredFields: firstStage.requiredFields,
    currency,
    locale,
  });
  const otherMatches = matches.matchingCustomers.filter(({ id }) => id !== pickedCustomer?.id);
  // The user has seen the warning for each match that is known here.
  const allowDuplicate = matches.matchingCustomers.length > 0 || matches.hasHiddenMatch;

  return (
    <FormScreen
      title={t('leads.convert.title')}
      subtitle={joinParts(lead.name, lead.company)}
      form={form}
      saveLabel={t(linkCustomerId ? 'leads.convert.linkAndConvert' : 'leads.convert.action')}
      onSave={(values) => convertLead({ ...values, linkCustomerId, allowDuplicate })}
      onSaved={(customerId) => router.replace(`/customers/${customerId}`)}
    >
      <Card
        title={t('labels.entity.customers')}
        action={<LinkButton label={t('leads.convert.findCustomer')} onPress={() => setIsPicking(true)} />}
      >
        <MatchBanner matches={matches} />
        <CustomerChoice
          customers={pickedCustomer ? [pickedCustomer, ...otherMatches] : otherMatches}
          value={linkCustomerId}
          onChange={setChoice}
        />
        {linkCustomerId === null && (
          <TextField
            control={control}
            name="customer.name"
            kind="name"
            label={t('leads.convert.customerName')}
            onFocus={() => setChoice(null)}
          />
        )}
        {linkCustomerId === null && isTerritoryRequired && (
          <SelectField
            control={control}
            name="customer.territoryId"
            label={t('fields.territoryId')}
            options={territoryOptions}
          />
        )}
        <Text variant="meta" color="muted">
          {t('leads.convert.summary', { name: lead.name })}
          {owner.id !== user.id && ` ${t('leads.convert.ownerSummary', { owner: owner.displayName })}`}
        </Text>
      </Card>
      <NewOpportunityCard
        control={control}
        firstStage={firstStage}
        isEnabled={hasOpportunity}
        onToggle={setHasOpportunity}
      />
      {isPicking && (
        <RecordPickerSheet
          entity="customers"
          title={t('leads.convert.findCustomer')}
          selectedId={linkCustomerId}
          describeRecord={describeCustomer}
          onSelect={(customer) => {
            setIsPicking(false);
            setPickedCustomer(customer);
            setChoice(customer.id);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FormScreen>
  );
}
