import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { en } from '@/locales/en';
import type { EntityName } from '@/services/api/types';
import { getRecordLabel } from '@/utils/records';

import { useFormat } from './useFormat';

type FieldName = keyof typeof en.fields;

const ENTITY_BY_ID_FIELD: Record<string, EntityName | undefined> = {
  customerId: 'customers',
  leadId: 'leads',
  opportunityId: 'opportunities',
  ownerId: 'users',
  stageId: 'stages',
  territoryId: 'territories',
};

const LABEL_GROUP_BY_FIELD: Record<string, keyof typeof en.labels | undefined> = {
  lifecycle: 'lifecycle',
  outcome: 'callOutcome',
  status: 'leadStatus',
  type: 'activityType',
};

export interface FieldText {
  /** False for internal fields, which users never see. */
  hasLabel(fieldName: string): boolean;
  getFieldLabel(fieldName: string): string;
  formatFieldValue(fieldName: string, value: unknown, currency?: string): string;
}

/** Shows any record's fields in the user's words, for conflicts, refusals, history and merges. */
export function useFieldText(): FieldText {
  const { t, i18n } = useTranslation();
  const { formatMoney, formatDate, formatDateTime, formatPercent } = useFormat();
  const { records } = useWorkspace();

  function formatFieldValue(fieldName: string, value: unknown, currency?: string): string {
    const { tables, company } = records.getState();
    if (value === null || value === undefined || value === '') return t('common.notSet');
    if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
    if (Array.isArray(value)) {
      return (
        value
          .map((line: { quantity: string; name: string }) => `${line.quantity} × ${line.name}`)
          .join(', ') || t('common.none')
      );
    }
    const text = String(value);
    const entity = ENTITY_BY_ID_FIELD[fieldName];
    const labelGroup = LABEL_GROUP_BY_FIELD[fieldName];
    if (entity) return getRecordLabel(tables[entity].get(text) ?? {}) || t('sync.unavailableRecord');
    if (labelGroup) return t(`labels.${labelGroup}.${text}`, { defaultValue: text });
    if (fieldName === 'amount' || fieldName === 'unitPrice')
      return formatMoney(text, currency ?? company.currency);
    if (fieldName === 'probability') return formatPercent(Number(value), 0);
    if (fieldName === 'expectedClose') return formatDate(text);
    return fieldName.endsWith('At') ? formatDateTime(text) : text;
  }

  return {
    hasLabel: (fieldName) => i18n.exists(`fields.${fieldName}`),
    getFieldLabel: (fieldName) => t(`fields.${fieldName as FieldName}`),
    formatFieldValue,
  };
}
