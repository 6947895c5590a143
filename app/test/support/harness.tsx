import { PortalProvider } from '@gorhom/portal';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, render } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { fixedReply, startFakeServer } from '../../fake/server';
import { GestureRoot } from '../../src/components/gestures';
import { SecondFactorSheet } from '../../src/components/SecondFactorSheet';
import { UserContext } from '../../src/context/user';
import '../../src/i18n';
import { useConnection } from '../../src/store/connection';
import { endSession, startSession } from '../../src/store/session';

export const session = fixedReply('signIn');
export const keychain = jest.requireMock('react-native-keychain').items;
export const toasts = () => jest.mocked(Toast.show).mock.calls.map(([{ text1 }]) => text1);

/** The fake server for the calling file, with a fresh sign-in for each test. */
export function withFakeServer() {
  const fake = {
    sent: (name) => fake.received.filter((request) => request.name === name),
  };

  beforeAll(async () => {
    Object.assign(fake, await startFakeServer());
    jest.requireMock('../../src/constants/server').SERVER_URL = fake.url;
  });
  beforeEach(async () => {
    jest.spyOn(Toast, 'show').mockClear().mockImplementation(jest.fn());
    fake.set({});
    fake.received.length = 0;
    keychain.clear();
    await AsyncStorage.clear();
    useConnection.setState({ isOnline: true });
    await startSession(session);
  });
  afterEach(async () => {
    cleanup();
    await act(endSession);
  });
  afterAll(() => fake.stop());
  return fake;
}

export function Providers({ children }) {
  return (
    <GestureRoot>
      <UserContext value={session.user}>
        <PortalProvider>
          {children}
          <SecondFactorSheet />
        </PortalProvider>
      </UserContext>
    </GestureRoot>
  );
}

export const renderPart = (part) => render(part, { wrapper: Providers });
