import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { goBack, Hero } from '@/components/common/Hero';
import { Icon } from '@/components/common/Icon';
import { IconSquare } from '@/components/common/IconSquare';
import { Pill } from '@/components/common/Pill';
import { RecordList } from '@/components/common/RecordList';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { SearchBar } from '@/components/common/SearchBar';
import { useAction } from '@/hooks/useAction';
import { useSnackbar } from '@/hooks/useApp';
import { useFigure } from '@/hooks/useFigure';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { ApiError } from '@/services/api/ApiError';
import type { DirectoryEntry } from '@/services/api/integrationsApi';
import { formatNumber } from '@/utils/money';
import { createSearchMatcher, joinSearchText } from '@/utils/search';
import { joinParts } from '@/utils/text';

type BrowserParams = { customerId: string; opportunityId?: string; path?: string };

function formatFileSize(byteCount: number, locale: string): string {
  if (byteCount < 1_000_000) return `${formatNumber(Math.ceil(byteCount / 1000), locale)} kB`;
  return `${formatNumber(byteCount / 1_000_000, locale, 1)} MB`;
}

function EntryCard({
  entry,
  isLinked,
  onPress,
}: {
  entry: DirectoryEntry;
  isLinked: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { formatDay, locale } = useFormat();
  const { name, isDirectory, sizeBytes, modifiedAt } = entry;
  const description = isDirectory
    ? t('integrations.files.folder')
    : sizeBytes !== null && formatFileSize(sizeBytes, locale);
  const linkState = isLinked ? (
    <Pill label={t('integrations.files.linked')} tone="green" />
  ) : (
    <Icon name="add-circle-outline" size={22} color="blue" />
  );
  return (
    <Card onPress={isLinked ? undefined : onPress}>
      <Row
        title={name}
        subtitle={joinParts(description, modifiedAt && formatDay(modifiedAt))}
        leading={
          <IconSquare icon={isDirectory ? 'folder' : 'document-text'} tone={isDirectory ? 'amber' : 'blue'} />
        }
        trailing={!isDirectory && linkState}
        hasChevron={isDirectory}
      />
    </Card>
  );
}

/** Browses the office suite's WebDAV root. Each directory is a screen, so Back goes up one level. */
export function FileBrowserScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<BrowserParams>();
  const { customerId, path = '' } = params;
  const opportunityId = params.opportunityId || null;
  const directoryNames = path.split('/').filter(Boolean);
  const { createRecord } = useRecordWriter();
  const { showMessage } = useSnackbar();
  const [query, setQuery] = useState('');
  const { data: entries, error } = useFigure(`files:${path}`, (api) => api.listOfficeFiles(path), {
    isStored: false,
  });

  const records = useMemo(() => {
    const isMatch = createSearchMatcher(query);
    const matches = (entries ?? []).filter(({ name }) => isMatch(joinSearchText([name])));
    return matches.map((entry) => ({ ...entry, id: entry.path }));
  }, [entries, query]);
  const linkedUrls = useAllRecords('documents')
    .filter((document) => document.customerId === customerId)
    .filter((document) => !opportunityId || document.opportunityId === opportunityId)
    .map((document) => document.url);

  const linking = useAction(async ({ name, url }: DirectoryEntry) => {
    await createRecord('documents', { customerId, opportunityId, title: name, url });
    showMessage(t('integrations.files.linkedMessage', { name }));
    if (router.canGoBack()) router.dismiss(directoryNames.length + 1);
  });

  function openEntry(entry: DirectoryEntry): void {
    if (entry.isDirectory)
      router.push({ pathname: '/documents/browse', params: { ...params, path: entry.path } });
    else linking.run(entry);
  }

  return (
    <Screen>
      <Hero
        title={t('integrations.files.title')}
        subtitle={directoryNames.join(' / ') || t('integrations.files.root')}
      >
        <SearchBar query={query} onChangeQuery={setQuery} placeholder={t('integrations.files.search')} />
      </Hero>
      {error instanceof ApiError && error.code === 'integration_disabled' ? (
        <EmptyState
          icon="folder"
          tone="slate"
          title={t('integrations.files.offTitle')}
          prompt={t('integrations.files.offPrompt')}
          action={{ label: t('common.goBack'), onPress: goBack }}
        />
      ) : (
        <RecordList
          list={{ records, error, isFetching: !entries && !error }}
          renderItem={(entry) => (
            <EntryCard
              entry={entry}
              isLinked={linkedUrls.includes(entry.url)}
              onPress={() => openEntry(entry)}
            />
          )}
          emptyState={{
            icon: 'folder-open',
            title: t('integrations.files.emptyTitle'),
            prompt: t('integrations.files.emptyPrompt'),
          }}
          onClearFilters={query ? () => setQuery('') : undefined}
        />
      )}
    </Screen>
  );
}
