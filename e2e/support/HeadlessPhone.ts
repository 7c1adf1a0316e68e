import { AxiosError, getAdapter, type InternalAxiosRequestConfig } from 'axios';

import { getApiClient } from '@/shared/api/apiClient';
import { createDatabase, MIGRATIONS } from '@/shared/database';
import type { Services } from '@/shared/services';
import { enqueueMutation, selectEntries } from '@/shared/sync/outbox.repository';
import { readRecords } from '@/shared/sync/records.repository';
import { pullNextPage, pushNextEntry } from '@/shared/sync/transport.service';
import type { Mutation, RecordKind, Session } from '@/shared/sync/types';
import { openNodeSqliteConnection } from '@test/nodeSqliteConnection';

export type NetworkFault = 'none' | 'dropRequest' | 'dropResponse';

interface HeadlessPhoneOptions {
  serverUrl: string;
  session: Session;
  databasePath: string;
  photo: Uint8Array;
  /** Receives each write that reached the server, and a function that sends it again. */
  onDelivery: (request: InternalAxiosRequestConfig, repeatRequest: () => Promise<unknown>) => void;
}

/** The app's outbox, storage and transport on SQLite, without screens or timers. */
export class HeadlessPhone {
  private services!: Services;
  private fault: NetworkFault = 'none';

  constructor(private readonly options: HeadlessPhoneOptions) {
    this.restart();
  }

  /** Replaces everything but the database file. */
  restart(): void {
    const { serverUrl, databasePath, photo, onDelivery } = this.options;
    this.services = {
      serverUrl,
      database: createDatabase(() => openNodeSqliteConnection(databasePath), MIGRATIONS),
      files: { readFile: async () => photo },
    } as unknown as Services;
    const sendRequest = getAdapter('http');
    getApiClient(this.services).defaults.adapter = async (request) => {
      if (this.fault === 'dropRequest') throw new AxiosError('request dropped', 'DROPPED');
      const response = await sendRequest(request);
      if (request.method !== 'get') onDelivery(request, () => sendRequest(request));
      if (this.fault === 'dropResponse') throw new AxiosError('response dropped', 'DROPPED');
      return response;
    };
  }

  saveMutation(mutation: Mutation): Promise<void> {
    return this.services.database.runTransaction((transaction) =>
      enqueueMutation(transaction, this.options.session.userId, mutation),
    );
  }

  readRecords<Kind extends RecordKind>(kind: Kind) {
    return readRecords(this.services.database, this.options.session.userId, kind);
  }

  listOutboxEntries() {
    return selectEntries(this.services.database, this.options.session.userId);
  }

  /** Makes at most one request, and resolves to whether the step has more to do. */
  async runSyncStep(
    step: 'edits' | 'photos' | 'pull',
    fault: NetworkFault = 'none',
  ): Promise<boolean> {
    this.fault = fault;
    try {
      if (step === 'pull') return (await pullNextPage(this.services, this.options.session)).hasMore;
      return (await pushNextEntry(this.services, this.options.session, step)) !== null;
    } catch (error) {
      if ((error as AxiosError).code !== 'DROPPED') throw error;
      return true;
    }
  }
}
