import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../App';
import { endSession } from '../src/store/session';
import { keychain, withFakeServer } from './support/harness';

const fake = withFakeServer();
const tab = (name) => screen.findByRole('tab', { name });

it('signs in, keeps the token in the keychain and opens every tab', async () => {
  await endSession();
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('Email'), 'sample@example.test');
  fireEvent.changeText(screen.getByLabelText('Password'), 'any password at all');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await tab('Home');
  expect(keychain.get('session').password).toBe('fake-token');

  for (const name of ['Goals', 'Cash', 'Brokerage', 'Profile', 'Home']) {
    fireEvent.press(await tab(name));
    await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toEqual([]));
    expect(await tab(name)).toBeSelected();
    expect(screen.queryByText(/ran into a problem|didn’t load/)).toBeNull();
  }
});

it('returns to Welcome when the server no longer knows the session', async () => {
  fake.set({ refusing: { status: 401, call: 'getMe' } });
  render(<App />);
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(keychain.size).toBe(0);
});

it('covers the balances while the app is not in front', async () => {
  const listen = jest.mocked(AppState.addEventListener).mockClear();
  const become = (state) => act(() => listen.mock.calls.forEach(([, notify]) => notify(state)));
  render(<App />);
  await tab('Home');
  become('inactive');
  expect(screen.getByTestId('privacy-cover')).toBeVisible();
  become('active');
  expect(screen.queryByTestId('privacy-cover')).toBeNull();
});
