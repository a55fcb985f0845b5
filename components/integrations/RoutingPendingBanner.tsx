import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconSquare } from '@/components/common/IconSquare';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { useAction } from '@/hooks/useAction';
import { useSnackbar } from '@/hooks/useApp';
import { useDirectWrite } from '@/hooks/useDirectWrite';
import { useFigure } from '@/hooks/useFigure';
import { useFormat } from '@/hooks/useFormat';
import { useHasManagerRights, useTable } from '@/hooks/useRecords';
import type { Lead } from '@/services/api/types';

// A failed attempt does not change the lead, so no pull reports it.
const PROGRESS_POLL_INTERVAL_MS = 10_000;

function RoutingProgressCard({ leadId }: { leadId: string }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { showMessage } = useSnackbar();
  const writeDirectly = useDirectWrite();
  const users = useTable('users');
  const isManager = useHasManagerRights();
  const [retryError, setRetryError] = useState<string | null>(null);
  const { data: progress } = useFigure(`routing:${leadId}`, (api) => api.getRoutingProgress(leadId), {
    isStored: false,
    pollIntervalMs: PROGRESS_POLL_INTERVAL_MS,
  });
  const retry = useAction(async () => {
    const { ownerId, error } = await writeDirectly((api) => api.retryRouting(leadId));
    setRetryError(error);
    const name = users.get(ownerId ?? '')?.displayName;
    showMessage(ownerId ? t('integrations.routing.routed', { name }) : t('integrations.routing.failed'));
  });

  function describeProgress(): string {
    if (!progress?.lastError) return t('integrations.routing.waiting');
    if (!progress.nextAttemptAt) return t('integrations.routing.exhausted');
    return t('integrations.routing.nextAttempt', { time: formatTime(progress.nextAttemptAt) });
  }

  const cause = retryError ?? progress?.lastError;
  return (
    <Card>
      <Row
        title={t('integrations.routing.pending')}
        subtitle={describeProgress()}
        subtitleLines={4}
        leading={<IconSquare icon="git-network" tone="amber" />}
      />
      {isManager && Boolean(cause) && (
        <Text variant="meta" color="muted" className="rounded-inset bg-inset px-2.5 py-2">
          {cause}
        </Text>
      )}
      {isManager && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('integrations.routing.retry')}
          isLoading={retry.isRunning}
          onPress={retry.run}
        />
      )}
    </Card>
  );
}

/** For a lead's screen. Renders nothing unless the lead awaits the workflow engine. */
export function RoutingPendingBanner({ lead }: { lead: Lead }) {
  return lead.routingStatus === 'pending' ? <RoutingProgressCard leadId={lead.id} /> : null;
}
