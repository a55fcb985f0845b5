import { useEffect, useRef, useState } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import { ApiError, createConnectionError } from '@/services/api/ApiError';
import type { ImportEntity, ImportLayout, ImportReport, UploadableFile } from '@/services/api/filesApi';
import { buildImportOptions, MAX_IMPORT_BYTES, NO_CHOICES, type ImportChoices } from '@/utils/imports';

import { useAction } from './useAction';
import { useIsOnline, useServices } from './useApp';
import { useDirectWrite } from './useDirectWrite';

interface Draft {
  file: UploadableFile;
  /** One key per picked file, so that a retry after a lost response cannot import it twice. */
  idempotencyKey: string;
  choices: ImportChoices;
}

interface Preview {
  layout?: ImportLayout;
  /** Absent while a required column is unmapped. */
  report?: ImportReport;
  error?: unknown;
}

function buildRequest(entity: ImportEntity, { file, choices }: Draft) {
  return { entity, file, mapping: choices.mapping, options: buildImportOptions(choices) };
}

function findLayout(error: unknown): ImportLayout | undefined {
  const hasLayout = error instanceof ApiError && error.code === 'no_usable_column';
  return hasLayout ? (error.body as typeof error.body & ImportLayout) : undefined;
}

/** The server keeps no file, so each choice sends it again as a dry run. */
export function useFileImport(entity: ImportEntity) {
  const { api } = useWorkspace();
  const { documents, createId, haptics } = useServices();
  const isOnline = useIsOnline();
  const writeDirectly = useDirectWrite();
  const [draft, setDraft] = useState<Draft | null>(null);
  const [preview, setPreview] = useState<Preview>({});
  const [isChecking, setIsChecking] = useState(false);
  const [uploadFraction, setUploadFraction] = useState(0);
  const [result, setResult] = useState<ImportReport | null>(null);
  const previewController = useRef<AbortController>(null);
  useEffect(() => () => previewController.current?.abort(), []);

  async function requestReport(nextDraft: Draft, signal: AbortSignal): Promise<ImportReport> {
    if (nextDraft.file.byteCount > MAX_IMPORT_BYTES) {
      throw new ApiError(413, { code: 'file_too_large', detail: `the limit is ${MAX_IMPORT_BYTES} bytes` });
    }
    if (!isOnline) throw createConnectionError('offline');
    const request = buildRequest(entity, nextDraft);
    return api.importFile({ ...request, isDryRun: true, signal, onProgress: setUploadFraction });
  }

  async function loadPreview(nextDraft: Draft, currentPreview: Preview): Promise<void> {
    previewController.current?.abort();
    previewController.current = new AbortController();
    const { signal } = previewController.current;
    setDraft(nextDraft);
    setPreview({ ...currentPreview, error: undefined });
    setUploadFraction(0);
    setIsChecking(true);
    const nextPreview = await requestReport(nextDraft, signal).then(
      (report): Preview => ({ layout: report, report }),
      (error: unknown): Preview =>
        findLayout(error) ? { layout: findLayout(error) } : { ...currentPreview, error },
    );
    if (signal.aborted) return;
    setPreview(nextPreview);
    setIsChecking(false);
  }

  const picking = useAction(async () => {
    const file = await documents.pickFile();
    if (!file) return;
    setResult(null);
    void loadPreview({ file, idempotencyKey: createId(), choices: NO_CHOICES }, {});
  });

  const importing = useAction(async () => {
    if (!draft) return;
    setUploadFraction(0);
    const request = { ...buildRequest(entity, draft), idempotencyKey: draft.idempotencyKey };
    setResult(
      await writeDirectly(() =>
        api.importFile({ ...request, isDryRun: false, onProgress: setUploadFraction }),
      ),
    );
    haptics.playSuccess();
  });

  function changeChoices(changes: Partial<ImportChoices>): void {
    if (draft) void loadPreview({ ...draft, choices: { ...draft.choices, ...changes } }, preview);
  }

  return {
    ...preview,
    file: draft?.file,
    choices: draft?.choices ?? NO_CHOICES,
    isChecking,
    isImporting: importing.isRunning,
    uploadFraction,
    result,
    pickFile: picking.run,
    changeChoices,
    retryPreview: () => changeChoices({}),
    startImport: importing.run,
  };
}

export type FileImport = ReturnType<typeof useFileImport>;
