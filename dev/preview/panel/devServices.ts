/** The `/dev/` endpoints of docs/development.md, which the OpenAPI file does not describe. */
import axios from 'axios';
import type {Account} from 'data/api/generated/client';

type TestLogin = Pick<Account, 'email' | 'role'>;

interface SignInCode {
  email: string;
  code: string;
  receivedAt: string;
}

interface RecordedPush {
  title: string;
  body: string;
  url: string;
}

async function fetchItems<Item>(
  path: string,
  params?: object,
): Promise<Item[]> {
  const response = await axios.get<{items: Item[]}>(path, {params});
  return response.data.items;
}

export function fetchTestLogins(): Promise<TestLogin[]> {
  return fetchItems('/dev/logins');
}

export function fetchSignInCodes(): Promise<SignInCode[]> {
  return fetchItems('/dev/codes');
}

export function fetchPushes(token: string): Promise<RecordedPush[]> {
  return fetchItems('/dev/pushes', {token});
}
