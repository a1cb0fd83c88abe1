import type {NavigationContainerRef} from '@react-navigation/native';
import {act} from '@testing-library/react-native';
import type {
  Account,
  MemberSummary,
  OwnProfile,
} from 'data/api/generated/client';
import {startSession} from 'data/redux/session/actions';
import {signIn} from 'data/redux/session/thunks';
import type {AppStore} from 'data/redux/store';
import {closeSignInPrompt} from 'features/sign-in/useRequireSignIn';
import type {RootStackParamList} from 'types/navigation';

export const SESSION_TOKEN = 'session-token';

export function createMemberSummary(
  overrides: Partial<MemberSummary> = {},
): MemberSummary {
  return {
    id: 'member-1',
    displayName: 'moonball_kim',
    avatarUrl: null,
    reputation: 142,
    role: 'member',
    ...overrides,
  };
}

export function createAccount(overrides: Partial<Account> = {}): Account {
  return {
    ...createMemberSummary(),
    email: 'kim@example.com',
    createdAt: '2026-03-14T09:00:00Z',
    hasGeneratedName: false,
    rulesAcceptedAt: '2026-03-14T09:05:00Z',
    suspendedUntil: null,
    ...overrides,
  };
}

export function createOwnProfile(
  overrides: Partial<OwnProfile> = {},
): OwnProfile {
  return {
    ...createAccount(),
    badges: [],
    postCount: 0,
    commentCount: 0,
    ...overrides,
  };
}

/** For a signed-in scene: `renderScene(Scene, {actions: [createSignInAction()]})`. */
export function createSignInAction(overrides: Partial<Account> = {}) {
  return startSession({token: SESSION_TOKEN, member: createAccount(overrides)});
}

/** Signs in at the open prompt, which is an empty scene under `renderScene`, and closes it. */
export async function completeSignIn(
  {
    store,
    navigation,
  }: Pick<AppStore, 'store'> & {
    navigation: NavigationContainerRef<RootStackParamList>;
  },
  overrides: Partial<Account> = {},
) {
  await act(async () => {
    store.dispatch(signIn(createSignInAction(overrides).payload));
    navigation.goBack();
  });
  await act(async () => store.dispatch(closeSignInPrompt()));
}
