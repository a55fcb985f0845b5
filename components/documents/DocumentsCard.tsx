import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconButton } from '@/components/common/IconButton';
import { IconSquare } from '@/components/common/IconSquare';
import { LinkButton } from '@/components/common/LinkButton';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { useIsOnline } from '@/hooks/useApp';
import { useFormat } from '@/hooks/useFormat';
import { useIntegrationFeatures } from '@/hooks/useIntegrations';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useRecordList } from '@/hooks/useRecordList';
import { useUserName } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { Document } from '@/services/api/types';
import { joinParts } from '@/utils/text';

import { AddDocumentSheet } from './AddDocumentSheet';
import type { DocumentParent } from './DocumentLinkSheet';

function DocumentRow({ document, onRemove }: { document: Document; onRemove: () => void }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { openUrl } = useOpenLink();
  return (
    <Row
      title={document.title}
      subtitle={joinParts(useUserName(document.createdById), formatDay(document.createdAt))}
      leading={<IconSquare icon="document-text" tone="blue" />}
      trailing={<SyncBadge recordId={document.id} />}
      action={
        <IconButton
          icon="close"
          label={t('customers.documents.remove', { title: document.title })}
          onPress={onRemove}
        />
      }
      onPress={() => void openUrl(document.url)}
    />
  );
}

/** The links of a customer, or of one of its opportunities. */
export function DocumentsCard({ customerId, opportunityId }: DocumentParent) {
  const { t } = useTranslation();
  const { deleteRecord } = useRecordWriter();
  const canBrowse = useIntegrationFeatures()?.canBrowseDocuments;
  const isOnline = useIsOnline();
  const [isAdding, setIsAdding] = useState(false);
  const [removedDocument, setRemovedDocument] = useState<Document | null>(null);
  const filter = useCallback(
    (document: Document) =>
      document.customerId === customerId && (!opportunityId || document.opportunityId === opportunityId),
    [customerId, opportunityId],
  );
  const list = useRecordList('documents', { filter, serverParams: { customerId, opportunityId } });

  return (
    <Card
      title={t('customers.documents.title')}
      action={
        <LinkButton
          label={t('common.add')}
          accessibilityLabel={t('customers.documents.add')}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      {list.records.length === 0 && <Text color="muted">{t('customers.documents.empty')}</Text>}
      {list.records.map((document) => (
        <DocumentRow key={document.id} document={document} onRemove={() => setRemovedDocument(document)} />
      ))}
      {isOnline && list.isPartial && !list.isFetching && (
        <Button
          isCompact
          variant="secondary"
          label={t('customers.documents.showMore')}
          onPress={list.loadMore}
        />
      )}
      {isAdding && (
        <AddDocumentSheet
          canBrowse={canBrowse}
          customerId={customerId}
          opportunityId={opportunityId}
          onClose={() => setIsAdding(false)}
        />
      )}
      {removedDocument && (
        <ConfirmSheet
          icon="trash"
          title={t('customers.documents.removeTitle')}
          message={t('customers.documents.removeMessage')}
          confirmLabel={t('customers.documents.confirmRemoval')}
          onConfirm={() => deleteRecord('documents', removedDocument)}
          onClose={() => setRemovedDocument(null)}
        />
      )}
    </Card>
  );
}
