import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { TextField } from '@/components/form/fields';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { useDirectWrite } from '@/hooks/useDirectWrite';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { Territory } from '@/services/api/types';
import { MAX_TERRITORY_NAME_LENGTH } from '@/utils/territoryTree';
import { buildRequiredText } from '@/utils/validation';

import { useTerritoryUpdate, type TerritorySheetProps } from './useTerritoryUpdate';

const NAME_SCHEMA = z.object({ name: buildRequiredText(MAX_TERRITORY_NAME_LENGTH) });

interface NameSheetProps {
  title: string;
  subtitle: string;
  initialName: string;
  saveLabel: string;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

function NameSheet({ initialName, saveLabel, onSave, ...sheetProps }: NameSheetProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(NAME_SCHEMA), defaultValues: { name: initialName } });
  const { isDirty } = useFormState({ control: form.control });
  const submission = useFormSubmit(form, ({ name }) => onSave(name).then(sheetProps.onClose));
  return (
    <Sheet {...sheetProps} icon="map" hasUnsavedInput={isDirty}>
      <ConnectionBanner />
      <TextField
        control={form.control}
        name="name"
        kind="name"
        label={t('fields.name')}
        onSubmitEditing={() => submission.run()}
      />
      <SheetActions
        label={saveLabel}
        isLoading={submission.isRunning}
        onPress={submission.run}
        onCancel={sheetProps.onClose}
      />
    </Sheet>
  );
}

/** Creates a child of `territory`, or a top-level territory without it. */
export function NewTerritorySheet({
  territory: parent,
  onClose,
}: {
  territory?: Territory;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const writeDirectly = useDirectWrite();
  return (
    <NameSheet
      title={t('territories.new')}
      subtitle={parent ? t('territories.under', { name: parent.name }) : t('territories.topLevel')}
      initialName=""
      saveLabel={t('territories.create')}
      onSave={(name) =>
        writeDirectly((api) => api.createRecord('territories', { name, parentId: parent?.id }))
      }
      onClose={onClose}
    />
  );
}

export function RenameTerritorySheet({ territory, onClose }: TerritorySheetProps) {
  const { t } = useTranslation();
  const { updateTerritory, conflictSheet } = useTerritoryUpdate(territory);
  return (
    <>
      <NameSheet
        title={t('territories.rename')}
        subtitle={territory.name}
        initialName={territory.name}
        saveLabel={t('common.save')}
        onSave={(name) => updateTerritory({ name })}
        onClose={onClose}
      />
      {conflictSheet}
    </>
  );
}
