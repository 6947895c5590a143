import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Text } from '../../components/ui';
import { useUser } from '../../context/user';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import type { Reply } from '../../services/api/client';
import { forgetApprovalKey } from '../../services/device/approvalKey';
import { Enrolment } from '../identity/Enrolment';
import { CodeOrRecoveryField, PasswordField } from '../identity/fields';
import { RecoveryCodesStep } from '../identity/RecoveryCodesStep';

interface ProofStepProps<Name extends 'renewRecoveryCodes' | 'startAuthenticatorChange'> {
  call: Name;
  title: string;
  message: string;
  submitLabel: string;
  onDone(reply: Reply<Name> | undefined): void;
}

/** Asks for the password and a code, and makes the call with them. */
function ProofStep<Name extends 'renewRecoveryCodes' | 'startAuthenticatorChange'>(
  props: ProofStepProps<Name>,
) {
  const { call, title, message, submitLabel, onDone } = props;
  const form = useForm(call, { password: '', code: '' }, (proof) => proof as never);
  const submit = async () => onDone(await form.submit());
  return (
    <Screen
      title={title}
      footer={<Button label={submitLabel} busy={form.isSending} onPress={submit} />}
    >
      <Text tone="subtle">{message}</Text>
      <PasswordField {...form.field('password')} />
      <CodeOrRecoveryField {...form.field('code')} onSubmitEditing={submit} />
    </Screen>
  );
}

export function RecoveryCodesScreen({ navigation }: ScreenProps<'RecoveryCodes'>) {
  const { t } = useTranslation();
  const [renewed, setRenewed] = useState<Reply<'renewRecoveryCodes'>>();
  if (renewed)
    return <RecoveryCodesStep codes={renewed.recoveryCodes} onDone={navigation.goBack} />;
  return (
    <ProofStep
      call="renewRecoveryCodes"
      title={t('profile.recoveryCodes.title')}
      message={t('profile.recoveryCodes.message')}
      submitLabel={t('profile.recoveryCodes.submit')}
      onDone={setRenewed}
    />
  );
}

export function ReplaceAuthenticatorScreen({ navigation }: ScreenProps<'ReplaceAuthenticator'>) {
  const { t } = useTranslation();
  const userId = useUser().id;
  const [enrolment, setEnrolment] = useState<Reply<'startAuthenticatorChange'>>();
  const [codes, setCodes] = useState<string[]>();
  const form = useForm('confirmAuthenticatorChange', {
    challengeId: enrolment?.challengeId ?? '',
    code: '',
  });

  async function confirm(): Promise<void> {
    const confirmed = await form.submit();
    setCodes(confirmed?.recoveryCodes);
    if (confirmed) await forgetApprovalKey(userId);
  }

  if (codes) return <RecoveryCodesStep codes={codes} onDone={navigation.goBack} />;
  if (enrolment) {
    return (
      <Screen
        title=""
        footer={<Button label={t('auth.code.verify')} busy={form.isSending} onPress={confirm} />}
      >
        <Enrolment otpauthUri={enrolment.otpauthUri} code={form.field('code')} onSubmit={confirm} />
      </Screen>
    );
  }
  return (
    <ProofStep
      call="startAuthenticatorChange"
      title={t('profile.authenticator.title')}
      message={t('profile.authenticator.message')}
      submitLabel={t('common.continue')}
      onDone={setEnrolment}
    />
  );
}
