import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { useIsOnline } from '@/hooks/useApp';
import { useExport } from '@/hooks/useExport';
import { useHasManagerRights } from '@/hooks/useRecords';
import type { ExportEntity } from '@/services/api/filesApi';

const EXTENTS = ['list', 'all'] as const;
const CUSTOMER_ENTITIES = ['customers', 'contacts'] as const;

interface ExportProps {
  entity: Exclude<ExportEntity, 'contacts'>;
  /** The list's current search and filters, in the server's terms. */
  params?: object;
}

function ExportSheet({ entity, params = {}, onClose }: ExportProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [exportedEntity, setExportedEntity] = useState<ExportEntity>(entity);
  const [extent, setExtent] = useState<(typeof EXTENTS)[number]>('list');
  const exporting = useExport(onClose);
  return (
    <Sheet
      title={t(`imports.export.titles.${entity}`)}
      subtitle={t('imports.export.subtitle')}
      icon="share-outline"
      onClose={onClose}
    >
      <ConnectionBanner text={t('imports.needsConnection')} />
      {entity === 'customers' && (
        <ChoiceChips
          label={t('imports.export.content')}
          options={CUSTOMER_ENTITIES.map((value) => ({ value, label: t(`imports.export.${value}`) }))}
          value={exportedEntity}
          onChange={(value) => setExportedEntity(value ?? entity)}
        />
      )}
      <ChoiceChips
        label={t('imports.export.extent')}
        hint={t(`imports.export.extentHints.${extent}`)}
        options={EXTENTS.map((value) => ({ value, label: t(`imports.export.extents.${value}`) }))}
        value={extent}
        onChange={(value) => setExtent(value ?? 'list')}
      />
      <SheetActions
        label={t('imports.export.confirm')}
        isDisabled={!isOnline}
        isLoading={exporting.isRunning}
        onPress={() => exporting.run(exportedEntity, extent === 'list' ? params : {})}
        onCancel={onClose}
      />
    </Sheet>
  );
}

/** A hero button, for managers and admins only. */
export function ExportButton(props: ExportProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!useHasManagerRights()) return null;
  return (
    <>
      <IconButton
        variant="hero"
        icon="share-outline"
        label={t(`imports.export.titles.${props.entity}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExportSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
