import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ListCard, ListRow, Screen, Stack } from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { deviceName, readDeviceToken } from '../../services/device/knownDevice';
import { usePreferences } from '../../store/preferences';
import { startSession } from '../../store/session';
import { EmailField, likelyRegion, PasswordField, RegionField } from '../identity/fields';
import { CodeStep, type Challenge } from './CodeStep';
import { WelcomeHero } from './WelcomeHero';

function DemoEntrance() {
  const { t } = useTranslation();
  const demo = useWrite('signInAsDemo');
  if (!usePreferences((state) => state.isSandbox)) return null;

  async function enter(): Promise<void> {
    const session = await demo.send({ deviceName: deviceName() });
    if (session) await startSession(session);
  }
  return (
    <ListCard>
      <ListRow
        icon="play"
        title={t('auth.welcome.demo')}
        subtitle={t(demo.isSending ? 'auth.welcome.demoOpening' : 'auth.welcome.demoDetail')}
        onPress={enter}
      />
    </ListCard>
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const [challenge, setChallenge] = useState<Challenge>();
  const [notice, setNotice] = useState<string>();
  const deviceToken = useRef<string>(null);
  const form = useForm('signIn', { email: '', password: '', region: likelyRegion() }, (values) => ({
    ...values,
    deviceName: deviceName(),
    deviceToken: deviceToken.current,
  }));

  async function signIn(): Promise<void> {
    setNotice(undefined);
    deviceToken.current = await readDeviceToken(form.values.email);
    const reply = await form.submit({
      onFailure({ field, message }) {
        if (!field) setNotice(message);
        return !field;
      },
    });
    if (reply && 'token' in reply) await startSession(reply);
    else setChallenge(reply);
  }

  if (challenge) {
    return (
      <CodeStep
        {...challenge}
        email={form.values.email.trim()}
        onBack={() => setChallenge(undefined)}
      />
    );
  }
  return (
    <Screen title="">
      <WelcomeHero />
      <DemoEntrance />
      <RegionField {...form.field('region')} />
      <EmailField {...form.field('email')} />
      <PasswordField {...form.field('password')} onSubmitEditing={signIn} />
      {notice ? <Banner tone="loss" message={notice} /> : null}
      <Stack gap="sm">
        <Button label={t('auth.welcome.signIn')} busy={form.isSending} onPress={signIn} />
        <Button
          variant="secondary"
          label={t('auth.welcome.signUp')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          variant="quiet"
          label={t('auth.welcome.forgot')}
          onPress={() => navigation.navigate('ForgotPassword')}
        />
      </Stack>
    </Screen>
  );
}
