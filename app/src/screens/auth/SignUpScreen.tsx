import { REGIONS } from '@wealth/domain/regions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ProgressBar, Screen } from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import type { Reply } from '../../services/api/client';
import { deviceName, saveDeviceToken } from '../../services/device/knownDevice';
import { startSession } from '../../store/session';
import { Enrolment } from '../identity/Enrolment';
import { EmailField, likelyRegion, PasswordField, RegionField } from '../identity/fields';
import { Lead } from '../identity/Lead';
import { RecoveryCodesStep } from '../identity/RecoveryCodesStep';

const STEPS = 3;

function Progress({ step }: { step: number }) {
  const { t } = useTranslation();
  return <ProgressBar label={t('auth.signUp.step', { step, steps: STEPS })} value={step / STEPS} />;
}

interface LinkStepProps extends Reply<'signUp'> {
  onBack(): void;
  onSignIn(): void;
}

function LinkStep({ challengeId, otpauthUri, onBack, onSignIn }: LinkStepProps) {
  const { t } = useTranslation();
  const form = useForm('verifyCode', { challengeId, code: '' });
  const [account, setAccount] = useState<Reply<'verifyCode'>>();

  async function verify(): Promise<void> {
    const made = await form.submit({ onFailure: ({ code }) => code === 'sign_up_failed' });
    if (made) await saveDeviceToken(made.user.email, made.deviceToken);
    setAccount(made);
  }

  if (account) {
    return (
      <RecoveryCodesStep
        codes={account.recoveryCodes ?? []}
        pinned={<Progress step={3} />}
        onDone={() => startSession(account)}
      />
    );
  }
  return (
    <Screen
      title=""
      onBack={onBack}
      pinned={<Progress step={2} />}
      footer={
        form.error?.code === 'sign_up_failed' ? (
          <Banner
            tone="loss"
            message={form.error.message}
            action={{ label: t('auth.code.backToSignIn'), onPress: onSignIn }}
          />
        ) : (
          <Button label={t('auth.code.verify')} busy={form.isSending} onPress={verify} />
        )
      }
    >
      <Enrolment otpauthUri={otpauthUri} code={form.field('code')} onSubmit={verify} />
    </Screen>
  );
}

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const [enrolment, setEnrolment] = useState<Reply<'signUp'>>();
  const form = useForm('signUp', { email: '', password: '', region: likelyRegion() }, (values) => ({
    ...values,
    deviceName: deviceName(),
  }));
  const start = async () => setEnrolment(await form.submit());
  const { name, hasBrokerage } = REGIONS[form.values.region];

  if (enrolment) {
    return (
      <LinkStep
        {...enrolment}
        onBack={() => setEnrolment(undefined)}
        onSignIn={() => navigation.popTo('Welcome')}
      />
    );
  }
  return (
    <Screen
      title=""
      pinned={<Progress step={1} />}
      footer={<Button label={t('common.continue')} busy={form.isSending} onPress={start} />}
    >
      <Lead title={t('auth.signUp.title')} message={t('auth.signUp.message')} />
      <RegionField
        hint={t(hasBrokerage ? 'auth.signUp.regionHint' : 'auth.signUp.noBrokerage', { name })}
        {...form.field('region')}
      />
      <EmailField {...form.field('email')} />
      <PasswordField isNew {...form.field('password')} onSubmitEditing={start} />
    </Screen>
  );
}
