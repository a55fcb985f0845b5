/** Records what users saved and what the server did, and checks the two against each other. */
import { isRefusal } from '@/services/api/ApiError';
import type { CrmApi } from '@/services/api/CrmApi';
import type { VersionedRecord } from '@/services/api/types';
import type { Payload } from '@/services/sync/pendingChange';

/** Every edit writes a unique marker into one field of its record. */
export const MARKER_FIELDS = { customers: 'industry', leads: 'notes' } as const;

export function getMarker(values: Payload): string | undefined {
  return (values.industry ?? values.notes) as string | undefined;
}

interface Write {
  recordId: string;
  version: number;
  userId: string;
  marker: string | undefined;
}

interface Conflict {
  recordId: string;
  userId: string;
  baseVersion: number;
  currentVersion: number;
}

export class WriteLog {
  savedMarkers = new Set<string>();
  discardedMarkers = new Set<string | undefined>();
  conflicts: Conflict[] = [];
  private replacedMarkers = new Map<string, Set<string | undefined>>();
  private writes = new Map<string, Write>();
  private unexpectedRefusals: string[] = [];
  private requests: Promise<unknown>[] = [];

  /** The user saw `shownMarker`, and chose to replace it, and whatever it replaced, with `marker`. */
  allowReplacement(marker: string, shownMarker: string | undefined): void {
    const earlierMarkers = [marker, shownMarker ?? ''].flatMap((key) => [
      ...(this.replacedMarkers.get(key) ?? []),
    ]);
    this.replacedMarkers.set(marker, new Set([shownMarker, ...earlierMarkers]));
  }

  private observe<Result extends VersionedRecord>(
    userId: string,
    body: Payload,
    request: Promise<Result>,
  ): Promise<Result> {
    const recordWrite = ({ id: recordId, version }: Result) =>
      this.writes.set(`${recordId}@${version}`, { recordId, version, userId, marker: getMarker(body) });
    const recordRefusal = (error: unknown) => {
      if (!isRefusal(error) || [403, 404].includes(error.status)) return;
      if (error.code !== 'version_conflict') return void this.unexpectedRefusals.push(error.message);
      const { id: recordId, version: currentVersion } = error.body.currentRecord as VersionedRecord;
      this.conflicts.push({ recordId, userId, baseVersion: Number(body.version), currentVersion });
    };
    this.requests.push(request.then(recordWrite, recordRefusal));
    return request;
  }

  wrapApi(api: CrmApi, userId: string): CrmApi {
    return {
      ...api,
      createRecord: (entity, body, key) =>
        this.observe(userId, body as Payload, api.createRecord(entity, body, key)),
      updateRecord: (entity, id, body, key) =>
        this.observe(userId, body, api.updateRecord(entity, id, body, key)),
    };
  }

  private listWrites(recordId: string, afterVersion: number, lastVersion: number): Write[] {
    return [...this.writes.values()]
      .filter(
        (write) =>
          write.recordId === recordId && write.version > afterVersion && write.version <= lastVersion,
      )
      .sort((first, second) => first.version - second.version);
  }

  private isSilentOverwrite({ recordId, version, userId, marker }: Write): boolean {
    const previousWrite = this.listWrites(recordId, 0, version - 1).findLast((write) => write.marker);
    if (!marker || !previousWrite || previousWrite.userId === userId) return false;
    return !this.replacedMarkers.get(marker)?.has(previousWrite.marker);
  }

  private isSelfConflict({ recordId, userId, baseVersion, currentVersion }: Conflict): boolean {
    return this.listWrites(recordId, baseVersion, currentVersion).every((write) => write.userId === userId);
  }

  /** Every list is empty when the protocol held. */
  async findViolations(): Promise<Record<string, unknown[]>> {
    await Promise.all(this.requests);
    const writes = [...this.writes.values()];
    const appliedMarkers = writes.flatMap(({ marker }) => marker ?? []);
    return {
      lost: [...this.savedMarkers].filter(
        (marker) => !appliedMarkers.includes(marker) && !this.discardedMarkers.has(marker),
      ),
      appliedTwice: appliedMarkers.filter((marker, index) => appliedMarkers.indexOf(marker) !== index),
      selfConflicts: this.conflicts.filter((conflict) => this.isSelfConflict(conflict)),
      silentOverwrites: writes.filter((write) => this.isSilentOverwrite(write)),
      unexpectedRefusals: this.unexpectedRefusals,
    };
  }
}
