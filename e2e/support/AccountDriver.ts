import { randomUUID } from 'node:crypto';

import { type APIRequestContext, type APIResponse, expect } from '@playwright/test';

import type { Session } from '@/shared/sync/types';

import type { AppDriver } from './AppDriver';
import type { Stack } from '../../dev/stack/stack.config';

export interface Email {
  subject: string;
  text: string;
  html: string;
  to: { address: string }[];
}

export function createEmailAddress(): string {
  return `robin-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in through the mail inbox, and calls the API as a second phone would. */
export class AccountDriver {
  readonly email = createEmailAddress();
  readonly serverUrl: string;

  constructor(
    private readonly app: AppDriver,
    private readonly request: APIRequestContext,
    private readonly stack: Stack,
  ) {
    this.serverUrl = `http://127.0.0.1:${stack.ports.api}`;
  }

  async listEmails(subject: RegExp, address = this.email): Promise<Email[]> {
    const response = await this.request.get(`http://127.0.0.1:${this.stack.ports.inbox}/api/email`);
    const emails: Email[] = await response.json();
    return emails.filter(
      (email) => email.to[0]?.address === address && subject.test(email.subject),
    );
  }

  /** Runs `requestCode` and returns the code that it causes to be emailed. */
  async receiveCode(requestCode: () => Promise<unknown>, address = this.email): Promise<string> {
    const listCodes = async () =>
      (await this.listEmails(/code$/, address)).map(({ subject }) => subject.slice(0, 6));
    const earlierCodes = await listCodes();
    await requestCode();
    await expect.poll(listCodes).toHaveLength(earlierCodes.length + 1);
    return (await listCodes()).find((code) => !earlierCodes.includes(code))!;
  }

  /** Fills in the sign-in sheet that the app is showing. */
  async completeSignIn(): Promise<void> {
    await this.app.page.getByLabel('Email', { exact: true }).fill(this.email);
    const code = await this.receiveCode(() => this.app.getButton('Email me a code').click());
    await this.app.page.getByLabel('6-digit code').fill(code);
    await expect(this.app.page.getByLabel('6-digit code')).toBeHidden();
  }

  async createSession(email = this.email): Promise<Session> {
    const postJson = (path: string, data: object) =>
      this.request.post(`${this.serverUrl}/api/v1/${path}/`, { data, failOnStatusCode: true });
    const code = await this.receiveCode(() => postJson('sign-in-codes', { email }), email);
    return (await postJson('sessions', { email, code })).json();
  }

  async launchSignedIn(path: string, session?: Session): Promise<void> {
    const storedSession = JSON.stringify(session ?? (await this.createSession()));
    await this.app.page.goto('/preview.css');
    await this.app.page.evaluate(
      (value) => localStorage.setItem('secureStore:session', value),
      storedSession,
    );
    await this.app.launch(path);
  }

  fetchAs(
    { token }: Session,
    path: string,
    options: Parameters<APIRequestContext['fetch']>[1] = {},
  ): Promise<APIResponse> {
    return this.request.fetch(this.serverUrl + path, {
      ...options,
      headers: { Authorization: `Bearer ${token}` },
    });
  }

  /** `path` is a record's, such as `bookmarks/ID`. A Buffer is uploaded as a photo. */
  async writeRecord(
    session: Session,
    method: 'PUT' | 'PATCH' | 'DELETE',
    path: string,
    body: object = {},
    params = {},
  ) {
    const createdAt = new Date().toISOString();
    const response = await this.fetchAs(session, `/api/v1/${path}/`, {
      method,
      params: { mutationId: randomUUID(), createdAt, ...params },
      data: body instanceof Buffer ? body : { createdAt, ...body },
      failOnStatusCode: true,
    });
    return (await response.json()).record;
  }

  async findPlaceId(name: string): Promise<string> {
    const response = await this.request.get(`${this.serverUrl}/api/v1/places/`, {
      params: { q: name, ...this.stack.startPosition },
    });
    return (await response.json()).results.find((place: { name: string }) => place.name === name)
      .id;
  }

  /** Returns a place's relief picture, which stands in for a photo. */
  async loadPicture(placeName: string): Promise<Buffer> {
    return (
      await this.request.get(
        `${this.serverUrl}/map/pictures/${await this.findPlaceId(placeName)}/hero.webp`,
      )
    ).body();
  }

  async addPhoto(buffer: Buffer): Promise<void> {
    const fileChooser = this.app.page.waitForEvent('filechooser');
    await this.app.getButton('Add photos').click();
    await (await fileChooser).setFiles({ name: 'photo.webp', mimeType: 'image/webp', buffer });
  }

  /** Returns the link that the app has handed to the share sheet. */
  async readSharedLink(): Promise<string> {
    const link = await this.app.page.waitForFunction(
      () => /http\S+/.exec(window.deviceStore.getState().lastSharedText)?.[0],
    );
    return (await link.jsonValue())!;
  }
}
