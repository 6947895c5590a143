import { oneTimeCode, type SecondFactor } from '@wealth/domain/api/fields';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../context/user';
import { useRead } from '../hooks/useRead';
import { request } from '../services/api/client';
import { asFailure } from '../services/api/failure';
import * as device from '../services/device/approvalKey';
import { usePreferences } from '../store/preferences';
import { useSecondFactorPrompt, type SecondFactorPrompt } from '../store/secondFactor';
import { Button, CodeField, Sheet, Stack, Text, Toggle } from './ui';

interface ApprovalProps {
  prompt: SecondFactorPrompt;
  isBusy: boolean;
  setBusy(isBusy: boolean): void;
}

function Approval({ prompt, isBusy, setBusy }: ApprovalProps) {
  const { t } = useTranslation();
  const userId = useUser().id;
  const isSandbox = usePreferences((state) => state.isSandbox);
  const demo = useRead('getDemoCode', {}, { enabled: isSandbox, persist: false });
  const [biometrics, setBiometrics] = useState<'absent' | 'offered' | 'wanted' | 'ready'>('absent');
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const isAttempting = useRef(false);
  const code = typed ?? demo.data?.code ?? '';

  useEffect(() => {
    void Promise.all([device.hasBiometrics(), device.hasApprovalKey(userId)]).then(
      ([isEnrolled, hasKey]) => isEnrolled && setBiometrics(hasKey ? 'ready' : 'offered'),
    );
  }, [userId]);

  async function run(attempt: () => Promise<string | undefined>): Promise<void> {
    if (isAttempting.current) return;
    isAttempting.current = true;
    setBusy(true);
    setError(await attempt().catch((thrown: unknown) => asFailure(thrown).message));
    isAttempting.current = false;
    setBusy(false);
  }

  // A code works once, so it buys the key and the key approves this action.
  async function tradeForKey(secondFactor: { code: string }): Promise<SecondFactor> {
    const { approvalKey } = await request('createApprovalKey', { secondFactor });
    await device.saveApprovalKey(userId, approvalKey).catch(() => undefined);
    return { approvalKey };
  }

  async function withCode(): Promise<string | undefined> {
    const parsed = oneTimeCode.safeParse(code);
    if (!parsed.success) return parsed.error.issues[0]?.message;
    const factor = { code: parsed.data };
    return prompt.attempt(biometrics === 'wanted' ? await tradeForKey(factor) : factor);
  }

  async function withBiometrics(): Promise<string | undefined> {
    const approvalKey = await device.unlockApprovalKey(userId, t('common.approval.title'));
    const refusal = approvalKey
      ? await prompt.attempt({ approvalKey })
      : t('common.approval.notRecognised');
    if (refusal) setBiometrics('offered');
    if (refusal && approvalKey) await device.forgetApprovalKey(userId);
    return refusal;
  }

  const actionLabel = prompt.actionLabel ?? t('common.confirm');
  if (biometrics === 'ready') {
    return (
      <Stack gap="xs">
        <Button
          icon="finger-print"
          label={actionLabel}
          busy={isBusy}
          onPress={() => run(withBiometrics)}
        />
        <Button
          variant="quiet"
          label={t('common.approval.useCode')}
          disabled={isBusy}
          onPress={() => setBiometrics('absent')}
        />
      </Stack>
    );
  }
  return (
    <>
      <CodeField
        label={t('common.approval.code')}
        hint={t(demo.data?.code ? 'common.approval.demoHint' : 'common.approval.hint')}
        value={code}
        error={error}
        onChange={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={() => void run(withCode)}
      />
      {biometrics !== 'absent' && (
        <Toggle
          label={t('common.approval.useBiometrics')}
          value={biometrics === 'wanted'}
          onChange={(isOn) => setBiometrics(isOn ? 'wanted' : 'offered')}
        />
      )}
      <Button label={actionLabel} busy={isBusy} onPress={() => run(withCode)} />
    </>
  );
}

/** Opened by `useWrite` for every call that takes a second factor. */
export function SecondFactorSheet() {
  const { t } = useTranslation();
  const { prompt, isOpen } = useSecondFactorPrompt();
  const [isBusy, setBusy] = useState(false);
  return prompt ? (
    <Sheet
      isOpen={isOpen}
      onClose={prompt.cancel}
      busy={isBusy}
      title={prompt.title ?? t('common.approval.title')}
    >
      {prompt.message ? <Text tone="subtle">{prompt.message}</Text> : null}
      {prompt.summary}
      <Approval prompt={prompt} isBusy={isBusy} setBusy={setBusy} />
    </Sheet>
  ) : null;
}
