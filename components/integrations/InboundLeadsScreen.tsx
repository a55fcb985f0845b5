import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { ErrorState } from '@/components/common/ErrorState';
import { Hero } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { IconSquare } from '@/components/common/IconSquare';
import { Row } from '@/components/common/Row';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { CardsSkeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { Select } from '@/components/form/Select';
import { LastUpdatedBanner } from '@/components/sync/SyncBanners';
import { useAction } from '@/hooks/useAction';
import { useServices, useSnackbar } from '@/hooks/useApp';
import { useFigure } from '@/hooks/useFigure';
import { useFormat } from '@/hooks/useFormat';
import { useIntegrationWrite } from '@/hooks/useIntegrations';
import { useTeamOptions } from '@/hooks/useOptions';
import { useCurrentUser, useUserName } from '@/hooks/useRecords';
import type { InboundToken } from '@/services/api/integrationsApi';

import { INTEGRATION_ICONS } from './integrationIcons';
import { SecretSheet } from './SecretSheet';

function ActiveTokenCard({ createdAt, onReplace }: { createdAt: string; onReplace: () => Promise<void> }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const write = useIntegrationWrite();
  const [action, setAction] = useState<'replace' | 'revoke' | null>(null);
  return (
    <Card>
      <Row
        title={t('integrations.inbound.tokenActive')}
        subtitle={t('integrations.inbound.tokenCreated', { date: formatDate(createdAt) })}
        leading={<IconSquare icon="key" tone="green" />}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('integrations.inbound.replace')}
          onPress={() => setAction('replace')}
          className="flex-1"
        />
        <Button
          variant="dangerOutline"
          label={t('integrations.inbound.revoke')}
          onPress={() => setAction('revoke')}
          className="flex-1"
        />
      </ButtonRow>
      {action && (
        <ConfirmSheet
          title={t(`integrations.inbound.${action}Title`)}
          message={t(`integrations.inbound.${action}Message`)}
          confirmLabel={t(`integrations.inbound.${action}`)}
          onConfirm={action === 'replace' ? onReplace : () => write((api) => api.revokeInboundToken())}
          onClose={() => setAction(null)}
        />
      )}
    </Card>
  );
}

function InboundSettings({ inboundToken }: { inboundToken: InboundToken }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { showMessage } = useSnackbar();
  const write = useIntegrationWrite();
  const [chosenOwnerId, setChosenOwnerId] = useState(useCurrentUser().id);
  const [issuedToken, setIssuedToken] = useState<string | null>(null);
  const { url, createdAt } = inboundToken;
  const ownerId = inboundToken.ownerId ?? chosenOwnerId;

  async function issueToken(): Promise<void> {
    setIssuedToken((await write((api) => api.issueInboundToken(ownerId))).token);
  }

  const issuing = useAction(issueToken);
  const sharing = useAction(() => links.shareText(url));
  const ownerChange = useAction(async (newOwnerId: string) => {
    setChosenOwnerId(newOwnerId);
    if (!createdAt) return;
    await write((api) => api.changeInboundOwner(newOwnerId));
    showMessage(t('integrations.inbound.ownerChanged'));
  });

  return (
    <>
      <Card>
        <Text color="muted">{t('integrations.inbound.prompt')}</Text>
        <Select
          label={t('integrations.inbound.owner')}
          hint={t('integrations.inbound.ownerHint')}
          options={useTeamOptions()}
          value={ownerId}
          fallbackLabel={useUserName(ownerId)}
          onChange={(newOwnerId) => newOwnerId && ownerChange.run(newOwnerId)}
        />
      </Card>
      <Card>
        <Row
          title={t('integrations.inbound.address')}
          subtitle={url}
          subtitleLines={3}
          leading={<IconSquare {...INTEGRATION_ICONS.inbound} />}
          action={
            <IconButton
              icon="share-outline"
              color="blue"
              label={t('integrations.share')}
              onPress={sharing.run}
            />
          }
        />
      </Card>
      {createdAt ? (
        <ActiveTokenCard createdAt={createdAt} onReplace={issueToken} />
      ) : (
        <Button
          icon="key-outline"
          label={t('integrations.inbound.create')}
          isLoading={issuing.isRunning}
          onPress={issuing.run}
        />
      )}
      {issuedToken && (
        <SecretSheet
          title={t('integrations.inbound.token')}
          prompt={t('integrations.inbound.tokenPrompt')}
          secret={issuedToken}
          onClose={() => setIssuedToken(null)}
        />
      )}
    </>
  );
}

export function InboundLeadsScreen() {
  const { t } = useTranslation();
  const figure = useFigure('inbound-token', (api) => api.getInboundToken());
  const { data: inboundToken, error, refetch } = figure;
  return (
    <Screen>
      <Hero title={t('integrations.inbound.title')} subtitle={t('integrations.inbound.summary')} />
      <ScrollContent>
        {inboundToken && <LastUpdatedBanner figure={figure} />}
        {inboundToken && <InboundSettings inboundToken={inboundToken} />}
        {!inboundToken &&
          (error ? <ErrorState error={error} onRetry={refetch} /> : <CardsSkeleton cardCount={2} />)}
      </ScrollContent>
    </Screen>
  );
}
