import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { PickerSheet } from '@/components/form/PickerSheet';
import { useTable } from '@/hooks/useRecords';
import type { SplitEditorState } from '@/hooks/useSplitEditor';
import { joinParts } from '@/utils/text';

export function AssigneePicker({ editor, onClose }: { editor: SplitEditorState; onClose: () => void }) {
  const { t } = useTranslation();
  const users = useTable('users');
  const territories = useTable('territories');
  const options = editor.assignees.map(({ id }) => {
    const user = users.get(id);
    if (!user)
      return { value: id, label: territories.get(id)?.name ?? '', description: t('fields.territoryId') };
    const territoryNames = user.territoryIds
      .map((territoryId) => territories.get(territoryId)?.name)
      .join(', ');
    const description = joinParts(t(`labels.role.${user.role}`), territoryNames);
    return { value: id, label: user.displayName, description };
  });
  return (
    <PickerSheet
      isMultiple
      title={t('targets.addShare')}
      options={options}
      selectedValues={editor.rows.map((row) => row.assignee.id)}
      onSelect={editor.toggleAssignee}
      onClose={onClose}
    >
      <Button label={t('common.done')} onPress={onClose} />
    </PickerSheet>
  );
}
