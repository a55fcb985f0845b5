/** One user's phone: the app's real workspace, driven as the screens drive it. */
import { randomUUID } from 'node:crypto';

import type { Customer, Lead, Profile } from '@/services/api/types';
import { buildCreateRequest, buildUpdateRequest } from '@/services/sync/changeRequests';
import { getConflictGroup, getConflictingRecord, type ChangeRequest } from '@/services/sync/pendingChange';
import { keepMine, retryChange } from '@/services/sync/resolutions';
import { openWorkspace, type Workspace } from '@/stores/workspace';

import type { TestUser } from '../testing/fakeCompany';
import { createMemoryPhotoFiles } from '../testing/memoryPhotoFiles';
import { createMemoryStorage } from '../testing/memoryStorage';
import { FaultInjector } from './faults';
import { getMarker, MARKER_FIELDS, type WriteLog } from './WriteLog';

export type SimulatedEntity = keyof typeof MARKER_FIELDS;

interface ShownRecord {
  entity: SimulatedEntity;
  record: Customer | Lead;
}

// The screen shows a failed save, and the user's text stays in the form.
const ignoreStorageFault = () => undefined;

export class SimulatedPhone {
  injector = new FaultInjector();
  workspace!: Workspace;
  private storage = createMemoryStorage();
  private profile?: Profile;
  private openForm?: ShownRecord;

  constructor(
    readonly user: TestUser,
    private log: WriteLog,
  ) {}

  async restart(): Promise<void> {
    this.injector.hasCrashed = true;
    await this.workspace?.close();
    this.injector = new FaultInjector();
    this.openForm = undefined;
    this.profile ??= await this.user.api.getProfile();
    const services = {
      storage: this.injector.wrapStorage(this.storage),
      createId: randomUUID,
      photoFiles: createMemoryPhotoFiles(),
    };
    const api = this.injector.wrapApi(this.log.wrapApi(this.user.api, this.user.id));
    this.workspace = await openWorkspace(services, api, this.profile);
  }

  private findRecord(index: number): ShownRecord | undefined {
    const { customers, leads } = this.workspace.records.getState().tables;
    const records = [
      ...[...customers.values()].map((record) => ({ entity: 'customers' as const, record })),
      ...[...leads.values()].map((record) => ({ entity: 'leads' as const, record })),
    ].sort((first, second) => first.record.name.localeCompare(second.record.name));
    return records[index % records.length];
  }

  private async save(request: ChangeRequest): Promise<void> {
    const marker = getMarker(request.payload);
    await this.workspace.queue
      .enqueue([request])
      .then(() => marker && this.log.savedMarkers.add(marker), ignoreStorageFault);
  }

  async create(entity: SimulatedEntity, marker: string): Promise<void> {
    await this.save(
      buildCreateRequest(entity, randomUUID(), { name: marker, [MARKER_FIELDS[entity]]: marker }),
    );
  }

  startEditing(index: number): void {
    this.openForm = this.findRecord(index);
  }

  async saveForm(marker: string): Promise<void> {
    if (!this.openForm) return;
    const { entity, record } = this.openForm;
    this.openForm = undefined;
    this.log.allowReplacement(marker, getMarker(record));
    await this.save(buildUpdateRequest(entity, record, { [MARKER_FIELDS[entity]]: marker }));
  }

  async reassign(index: number, ownerId: string): Promise<void> {
    const shown = this.findRecord(index);
    if (shown) await this.save(buildUpdateRequest(shown.entity, shown.record, { ownerId }));
  }

  /** Decide the oldest blocked change: keep a conflicting one, retry after server errors, or discard. */
  async resolveBlockedChange(shouldKeep: boolean): Promise<void> {
    const { queue, records } = this.workspace;
    const { changes } = records.getState();
    const change = changes.find(({ status }) => status === 'blocked');
    if (!change) return;
    if (change.refusal?.status === 500) return retryChange(queue, change.id).catch(ignoreStorageFault);
    const currentRecord = getConflictingRecord(change);
    const group = currentRecord ? getConflictGroup(changes, change) : [change];
    const markers = group.flatMap(({ payload }) => getMarker(payload) ?? []);
    if (currentRecord && shouldKeep) {
      markers.forEach((marker) => this.log.allowReplacement(marker, getMarker(currentRecord)));
      return keepMine(queue, group).catch(ignoreStorageFault);
    }
    markers.forEach((marker) => this.log.discardedMarkers.add(marker));
    await queue.removeChanges(group.map(({ id }) => id)).catch(ignoreStorageFault);
  }
}
