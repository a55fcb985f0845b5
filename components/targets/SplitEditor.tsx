import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { SectionHeader } from '@/components/common/Card';
import { LinkButton } from '@/components/common/LinkButton';
import { useRefreshControl } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { KeyboardContent } from '@/components/form/FormScreen';
import { LastUpdatedBanner } from '@/components/sync/SyncBanners';
import { useTargetProgress } from '@/hooks/useDashboard';
import { useAllRecords } from '@/hooks/useRecords';
import { useSplitEditor } from '@/hooks/useSplitEditor';
import type { Target } from '@/services/api/types';
import { findChildren, getAssigneeId } from '@/utils/targets';

import { AssigneePicker } from './AssigneePicker';
import { SeparateTargetsCard } from './SeparateTargetsCard';
import { SplitFooter } from './SplitFooter';
import { SplitRowCard } from './SplitRowCard';
import { TargetSummaryCard } from './TargetSummaryCard';

interface SplitEditorProps {
  target: Target;
  /** Must keep its identity between renders. */
  onDirtyChange: (isDirty: boolean) => void;
}

export function SplitEditor({ target, onDirtyChange }: SplitEditorProps) {
  const { t } = useTranslation();
  const editor = useSplitEditor(target);
  const progress = useTargetProgress(target.id);
  const savedIds = new Set(findChildren(useAllRecords('targets'), target.id).map(getAssigneeId));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useEffect(() => {
    onDirtyChange(editor.isDirty);
    return () => onDirtyChange(false);
  }, [editor.isDirty, onDirtyChange]);

  return (
    <>
      <KeyboardContent
        refreshControl={useRefreshControl()}
        footer={<SplitFooter target={target} editor={editor} />}
      >
        <LastUpdatedBanner figure={progress} />
        <TargetSummaryCard target={target} figures={progress.data} />
        <SectionHeader
          className="mt-1 px-1"
          title={t('targets.split')}
          action={
            editor.rows.length > 0 && (
              <LinkButton label={t('targets.splitEvenly')} onPress={editor.splitEvenly} />
            )
          }
        />
        {editor.rows.map((row, index) => (
          <SplitRowCard
            key={row.assignee.id}
            row={row}
            parent={target}
            isSaved={savedIds.has(row.assignee.id)}
            figures={progress.data?.children.find((child) => getAssigneeId(child) === row.assignee.id)}
            errorCode={editor.errorCodes[index]}
            onChangeText={(text) => editor.changeText(row.assignee.id, text)}
            onRemove={() => editor.toggleAssignee(row.assignee.id)}
          />
        ))}
        {editor.assignees.length > editor.rows.length && (
          <Button
            variant="secondary"
            icon="add"
            label={t('targets.addShare')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {editor.assignees.length === 0 && (
          <Text color="muted" className="px-1">
            {t('targets.noCandidates')}
          </Text>
        )}
        <SeparateTargetsCard territoryId={target.territoryId} period={target} />
      </KeyboardContent>
      {isPickerOpen && <AssigneePicker editor={editor} onClose={() => setIsPickerOpen(false)} />}
      <DiscardGuard hasUnsavedInput={editor.isDirty} />
    </>
  );
}
