import type {PreferencesRequest, UserPrefs} from 'data/api/generated/client';
import {initialPreferences} from 'data/redux/preferences/slice';
import {HttpError, type FakeServer} from './FakeServer';

/** Serves `/prefs` for one account, with the real server's rules for a write. */
export class FakePreferencesServer {
  document: UserPrefs = {
    ...initialPreferences,
    userId: 'member-1',
    adFree: false,
    updatedAt: new Date(0).toISOString(),
  };
  /** Runs while a write is in flight, before the server applies it. */
  readonly onWrite = jest.fn();

  constructor(server: FakeServer) {
    server.setHandler('GET /prefs', () => this.document);
    server.setHandler('PUT /prefs', async ({body}) => {
      await this.onWrite();
      const {expectedUpdatedAt, ...fields} = body as PreferencesRequest;
      if (expectedUpdatedAt !== this.document.updatedAt) {
        throw new HttpError(409, 'expectedUpdatedAt differs from updatedAt');
      }
      if (fields.updatedAt >= this.document.updatedAt) {
        this.document = {...this.document, ...fields};
      }
      return this.document;
    });
  }

  writeFromOtherPhone(fields: Partial<UserPrefs>) {
    const updatedAt = new Date().toISOString();
    this.document = {...this.document, updatedAt, ...fields};
  }
}
