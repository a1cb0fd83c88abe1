/** Where a fake keeps what the system or the store would remember between launches. */
export interface FakeServiceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
