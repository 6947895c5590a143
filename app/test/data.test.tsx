import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { idOf, NOW } from '../fake/fill';
import { APP_CALLS, fixedReply } from '../fake/server';
import { useForm } from '../src/hooks/useForm';
import { useRead } from '../src/hooks/useRead';
import { useWrite } from '../src/hooks/useWrite';
import { request } from '../src/services/api/client';
import { useCache } from '../src/store/cache';
import { serverNow, useConnection } from '../src/store/connection';
import { endSession, useSession } from '../src/store/session';
import { keychain, toasts, withFakeServer } from './support/harness';

const fake = withFakeServer();
const DEPOSIT = { targetType: 'portfolio', targetId: idOf(2), amount: '500', currency: 'SGD' };
const forgetMemory = () => useCache.setState({ entries: {} });

async function readHome(until = ({ data }) => data) {
  const hook = renderHook(() => useRead('getHome', {}));
  await waitFor(() => expect(until(hook.result.current)).toBeTruthy());
  return hook;
}

it('has a fixed reply that fits the schema of every call of the app', () => {
  for (const [name] of APP_CALLS) expect(fixedReply(name)).toBeDefined();
});

describe('a read', () => {
  it('shows the stored reply after a restart without a connection', async () => {
    (await readHome()).unmount();
    forgetMemory();
    fake.set({ offline: true });
    const { result } = await readHome(({ data, error }) => data && error);
    expect(result.current.data.netWorth).toBe('21000.00');
    expect(result.current.error.isOffline).toBe(true);
  });

  it('ignores a stored reply that no longer fits its schema', async () => {
    const stale = { fetchedAt: NOW, data: { netWorth: 21000 } };
    await AsyncStorage.setItem('user:read:getHome:{}', JSON.stringify(stale));
    fake.set({ offline: true });
    expect((await readHome(({ error }) => error)).result.current.data).toBeUndefined();
  });

  it('drops what it had once the server refuses to show it', async () => {
    const { result } = await readHome();
    fake.set({ refusing: { status: 403, message: 'Not available in your region' } });
    await act(result.current.refresh);
    expect(result.current.data).toBeUndefined();
    expect(result.current.error.message).toBe('Not available in your region');
  });

  it('leaves nothing on the device when its reply arrives after a sign-out', async () => {
    const { result, unmount } = await readHome();
    unmount();
    fake.set({ slow: 100 });
    await Promise.all([result.current.refresh(), endSession()]);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(useCache.getState().entries).toEqual({});
    expect(keychain.size).toBe(0);
  });
});

describe('a call', () => {
  it('carries the token from the keychain, and takes the time from the server', async () => {
    await request('getMe', {});
    expect(fake.sent('getMe')[0].headers.authorization).toBe('Bearer fake-token');
    expect(keychain.get('session').password).toBe('fake-token');
    expect(serverNow().toISOString().slice(0, 13)).toBe(NOW.slice(0, 13));
  });

  it('ends the session on a 401', async () => {
    fake.set({ refusing: { status: 401 } });
    await expect(request('getMe', {})).rejects.toMatchObject({ status: 401 });
    expect(useSession.getState().user).toBeNull();
  });

  it('counts a time-out as being offline', async () => {
    fake.set({ slow: 300 });
    await expect(request('getMe', {}, { timeoutMs: 20 })).rejects.toMatchObject({ status: 0 });
    expect(useConnection.getState().isOnline).toBe(false);
  });
});

describe('a write', () => {
  async function depositAfterRestart(switches) {
    fake.set(switches);
    useConnection.setState({ isOnline: true });
    const { result } = renderHook(() => useWrite('createDeposit'));
    await act(() => result.current.send(DEPOSIT));
    return fake.sent('createDeposit').at(-1).headers['idempotency-key'];
  }

  it('keeps its key until it is answered, and then takes a new one', async () => {
    const lost = await depositAfterRestart({ offline: true });
    expect(toasts()).toEqual([expect.stringContaining('may have gone through')]);
    expect(await depositAfterRestart({ refusing: { status: 429 } })).toBe(lost);
    expect(await depositAfterRestart({})).toBe(lost);
    expect(await depositAfterRestart({})).not.toBe(lost);
  });

  it('is sent once for a double tap', async () => {
    const { result } = renderHook(() => useWrite('createDeposit'));
    await act(() => Promise.all([result.current.send(DEPOSIT), result.current.send(DEPOSIT)]));
    expect(fake.sent('createDeposit')).toHaveLength(1);
  });

  it('is neither sent nor queued offline', async () => {
    useConnection.setState({ isOnline: false });
    const { result } = renderHook(() => useWrite('createDeposit'));
    await act(() => result.current.send(DEPOSIT));
    expect(fake.sent('createDeposit')).toEqual([]);
    expect(toasts()).toEqual([expect.stringContaining('offline')]);
  });
});

describe('a form', () => {
  function depositForm(amount) {
    return renderHook(() => {
      const form = useForm('createDeposit', { ...DEPOSIT, amount });
      return { ...form, amount: form.field('amount') };
    }).result;
  }

  it('stops a bad amount before sending, and clears the message on typing', async () => {
    const form = depositForm('lots');
    await act(() => form.current.submit());
    expect(form.current.amount.error).toMatch('Enter a number');
    expect(fake.sent('createDeposit')).toEqual([]);
    act(() => form.current.amount.onChange('25,50'));
    expect(form.current.amount.error).toBeUndefined();
  });

  it('puts a 422 beside its field, or in a toast where the field is not shown', async () => {
    const form = depositForm('500');
    fake.set({ refusing: { status: 422, field: 'amount', message: 'Too much.' } });
    await act(() => form.current.submit());
    expect([form.current.amount.error, toasts()]).toEqual(['Too much.', []]);

    fake.set({ refusing: { status: 422, field: 'targetId', message: 'It is closed.' } });
    await act(() => form.current.submit());
    expect([form.current.amount.value, toasts()]).toEqual(['500', ['It is closed.']]);
  });
});
