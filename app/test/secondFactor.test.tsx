import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { idOf } from '../fake/fill';
import { Button } from '../src/components/ui';
import { useWrite } from '../src/hooks/useWrite';
import { keychain, renderPart, session, withFakeServer } from './support/harness';

const fake = withFakeServer();
const outcome = jest.fn();
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const factors = () => fake.sent('closePortfolio').map(({ body }) => body.secondFactor);

function CloseButton() {
  const { send } = useWrite('closePortfolio');
  const close = () => send({ id: idOf(2), bankAccountId: idOf(4) }).then(outcome);
  return <Button label="Close" onPress={close} />;
}

async function open(biometrics = SecurityLevel.NONE) {
  outcome.mockClear();
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(biometrics);
  renderPart(<CloseButton />);
  press('Close');
  await screen.findByText('Confirm it’s you');
}

function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText('Authenticator code'), code);
  press('Confirm');
}

const succeeded = () =>
  waitFor(() => expect(outcome).toHaveBeenCalledWith(expect.objectContaining({ id: idOf(1) })));

it('stays open after a wrong code, and sends again with the next one', async () => {
  await open();
  fake.set({ refusing: { status: 422, field: 'secondFactor', message: 'That code is wrong.' } });
  enterCode('111111');
  await screen.findByText('That code is wrong.');
  fake.set({});
  enterCode('222 222');
  await succeeded();
  expect(factors()).toEqual([{ code: '111111' }, { code: '222222' }]);
});

it('sends nothing when it is dismissed', async () => {
  await open();
  press('Dismiss');
  await waitFor(() => expect(outcome).toHaveBeenCalledWith(undefined));
  expect(factors()).toEqual([]);
});

it('trades one code for a key behind biometrics, which then approves without a code', async () => {
  await open(SecurityLevel.BIOMETRIC_STRONG);
  fireEvent(await screen.findByLabelText(/Use Face ID/), 'valueChange', true);
  enterCode('123456');
  await succeeded();
  const { options } = keychain.get(`approval.${session.user.id}`);
  expect(options.accessControl).toBe('BiometryCurrentSet');

  screen.unmount();
  await open(SecurityLevel.BIOMETRIC_STRONG);
  await screen.findByText('Use a code instead');
  press('Confirm');
  await succeeded();
  expect(factors()).toEqual(Array(2).fill({ approvalKey: 'fake-approval-key' }));
});
