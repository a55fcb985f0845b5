import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Select } from '@/components/form/Select';
import { useTeamOptions, useTerritoryOptions } from '@/hooks/useOptions';
import { useCurrentUser } from '@/hooks/useRecords';
import type { ImportEntity } from '@/services/api/filesApi';
import type { ImportChoices } from '@/utils/imports';
import { hasManagerRights } from '@/utils/scope';

interface DefaultsCardProps {
  entity: ImportEntity;
  choices: ImportChoices;
  onChange: (changes: Partial<ImportChoices>) => void;
}

/** The owner, and a customer's territory, for rows that name none. */
export function DefaultsCard({ entity, choices, onChange }: DefaultsCardProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const teamOptions = useTeamOptions();
  const territoryOptions = useTerritoryOptions();
  if (!hasManagerRights(user) || !['leads', 'customers', 'opportunities'].includes(entity)) return null;
  const isLeads = entity === 'leads';
  return (
    <Card>
      <Select
        label={t(isLeads ? 'fields.ownerId' : 'imports.defaultOwner')}
        placeholder={t('common.notSet')}
        options={teamOptions}
        value={choices.ownerId ?? (isLeads ? user.id : null)}
        isClearable={!isLeads}
        onChange={(ownerId) => onChange({ ownerId })}
      />
      {entity === 'customers' && territoryOptions.length > 0 && (
        <Select
          label={t('imports.defaultTerritory')}
          placeholder={t('common.notSet')}
          options={territoryOptions}
          value={choices.territoryId ?? null}
          isClearable
          onChange={(territoryId) => onChange({ territoryId })}
        />
      )}
    </Card>
  );
}
