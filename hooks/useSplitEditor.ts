import Big from 'big.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, hasStatus } from '@/services/api/ApiError';
import type { Target } from '@/services/api/types';
import {
  buildSplitChildren,
  findRowError,
  listAssignees,
  type Assignee,
  type SplitRow,
} from '@/utils/splitRows';
import { findChildren, findTarget, getAssigneeId, splitEvenly } from '@/utils/targets';

import { useAction } from './useAction';
import { useSnackbar } from './useApp';
import { useDirectWrite } from './useDirectWrite';
import { useFormat } from './useFormat';
import { useAllRecords } from './useRecords';

interface Draft {
  rows: SplitRow[];
  /** The saved split that the edit started from. */
  baseSignature: string;
  /** The server's refusals, by assignee id. */
  errorCodes?: Record<string, string | undefined>;
}

/** Edits the children of `parent`. Until the first edit, the rows follow the cache. */
export function useSplitEditor(parent: Target) {
  const { t } = useTranslation();
  const { locale, formatAmount } = useFormat();
  const { showMessage } = useSnackbar();
  const writeDirectly = useDirectWrite();
  const targets = useAllRecords('targets');
  const territories = useAllRecords('territories');
  const users = useAllRecords('users');
  const [draft, setDraft] = useState<Draft | null>(null);
  const [hasConflict, setHasConflict] = useState(false);

  const assignees = useMemo(() => {
    const currentAssignees = listAssignees(parent, territories, users);
    const formerAssignees = findChildren(targets, parent.id)
      .map((child) => ({ id: getAssigneeId(child), isRep: child.ownerUserId !== null, isDirect: false }))
      .filter(({ id }) => !currentAssignees.some((assignee) => assignee.id === id));
    const isInOtherSplit = ({ id }: Assignee) =>
      (findTarget(targets, id, parent)?.parentTargetId ?? parent.id) !== parent.id;
    return [...currentAssignees, ...formerAssignees].filter((assignee) => !isInOtherSplit(assignee));
  }, [parent, targets, territories, users]);

  function buildRow(assignee: Assignee): SplitRow {
    const target = findTarget(targets, assignee.id, parent);
    return { assignee, text: target ? formatAmount(target.amount, parent.currency) : '' };
  }

  const childIds = new Set(findChildren(targets, parent.id).map(getAssigneeId));
  const savedRows = assignees.filter(({ id }) => childIds.has(id)).map(buildRow);
  const savedSignature = JSON.stringify(buildSplitChildren(savedRows, locale));
  const suggestedRows = assignees
    .filter(({ id, isDirect }) => isDirect && !findTarget(targets, id, parent))
    .map(buildRow);
  const rows = draft?.rows ?? (savedRows.length > 0 ? savedRows : suggestedRows);
  const children = buildSplitChildren(rows, locale);
  const errorCodes = rows.map(
    (row) => findRowError(row, parent, targets, locale) ?? draft?.errorCodes?.[row.assignee.id],
  );
  const remaining = children.reduce((amount, child) => amount.minus(child.amount), Big(parent.amount));
  const isDirty = JSON.stringify(children) !== savedSignature || errorCodes.some(Boolean);

  function setRows(nextRows: SplitRow[]): void {
    setDraft({ rows: nextRows, baseSignature: draft?.baseSignature ?? savedSignature });
  }

  function reportRowErrors(error: ApiError): void {
    const entries = Object.entries(error.body.fieldErrors ?? {}).flatMap(([path, code]) => {
      const child = children[Number(path.split('.')[1])];
      return child ? [[child.ownerUserId ?? child.territoryId, code]] : [];
    });
    if (entries.length === 0) throw error;
    setDraft({ rows, baseSignature: savedSignature, errorCodes: Object.fromEntries(entries) });
  }

  const saving = useAction(async () => {
    setHasConflict(false);
    try {
      await writeDirectly((api) =>
        api.replaceTargetChildren(parent.id, { version: parent.version, children }),
      );
      setDraft(null);
      showMessage(t('targets.splitSaved'));
    } catch (error) {
      if (hasStatus(error, 409)) setHasConflict(true);
      else if (error instanceof ApiError) reportRowErrors(error);
      else throw error;
    }
  });

  return {
    assignees,
    rows,
    errorCodes,
    remaining,
    isDirty,
    hasConflict,
    canSave: isDirty && remaining.gte(0) && !errorCodes.some(Boolean),
    isSaving: saving.isRunning,
    changeText: (assigneeId: string, text: string) =>
      setRows(rows.map((row) => (row.assignee.id === assigneeId ? { ...row, text } : row))),
    toggleAssignee(assigneeId: string) {
      const share = findTarget(targets, assigneeId, parent);
      if (share?.parentTargetId === parent.id && findChildren(targets, share.id).length > 0) {
        showMessage(t('targets.shareIsSplit'));
        return;
      }
      const otherRows = rows.filter((row) => row.assignee.id !== assigneeId);
      const addedRows = assignees.filter(({ id }) => id === assigneeId).map(buildRow);
      setRows(otherRows.length < rows.length ? otherRows : [...rows, ...addedRows]);
    },
    splitEvenly() {
      const shares = splitEvenly(parent.amount, parent.currency, rows.length);
      setRows(rows.map((row, index) => ({ ...row, text: formatAmount(shares[index], parent.currency) })));
    },
    // A pull has already raised `parent.version`, so the server would not report this conflict.
    save: () => (draft?.baseSignature === savedSignature ? saving.run() : setHasConflict(true)),
    keepMine: saving.run,
    discard() {
      setHasConflict(false);
      setDraft(null);
    },
    closeConflict: () => setHasConflict(false),
  };
}

export type SplitEditorState = ReturnType<typeof useSplitEditor>;
