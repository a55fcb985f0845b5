import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconSquare } from '@/components/common/IconSquare';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';

import { DocumentLinkSheet, type DocumentParent } from './DocumentLinkSheet';

interface AddDocumentSheetProps extends DocumentParent {
  /** Known before the sheet opens, so that a late answer cannot replace a half-typed link. */
  canBrowse?: boolean;
  onClose: () => void;
}

/** Offers the office suite's folder where it is set up. Otherwise it asks for a link at once. */
export function AddDocumentSheet({ canBrowse, onClose, ...parent }: AddDocumentSheetProps) {
  const { t } = useTranslation();
  const [isPasting, setIsPasting] = useState(false);
  if (isPasting || !canBrowse) return <DocumentLinkSheet {...parent} onClose={onClose} />;

  function openBrowser(): void {
    onClose();
    router.push({ pathname: '/documents/browse', params: { ...parent } });
  }

  return (
    <Sheet title={t('customers.documents.add')} onClose={onClose}>
      <Row
        title={t('customers.documents.browse')}
        leading={<IconSquare icon="folder-open" tone="amber" />}
        onPress={openBrowser}
      />
      <Row
        title={t('customers.documents.paste')}
        leading={<IconSquare icon="link" tone="blue" />}
        onPress={() => setIsPasting(true)}
      />
    </Sheet>
  );
}
