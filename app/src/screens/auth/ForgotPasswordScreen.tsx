import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyState, Screen } from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { usePreferences } from '../../store/preferences';
import { useSession } from '../../store/session';
import { EmailField } from '../identity/fields';
import { Lead } from '../identity/Lead';

export function ForgotPasswordScreen({ navigation }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const isSandbox = usePreferences((state) => state.isSandbox);
  const email = useSession(({ user }) => user?.email ?? '');
  const form = useForm('requestPasswordReset', { email });
  const [isSent, setSent] = useState(false);
  const send = async () => setSent(Boolean(await form.submit()));

  if (isSent) {
    return (
      <Screen title="" footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
        <EmptyState
          icon="mail-unread-outline"
          title={t('auth.forgot.sentTitle')}
          message={t('auth.forgot.sentMessage', { email: form.values.email.trim() })}
        />
        {isSandbox && <Banner tone="caution" message={t('auth.forgot.sandbox')} />}
      </Screen>
    );
  }
  return (
    <Screen
      title=""
      footer={<Button label={t('auth.forgot.send')} busy={form.isSending} onPress={send} />}
    >
      <Lead icon="key-outline" title={t('auth.forgot.title')} message={t('auth.forgot.message')} />
      <EmailField {...form.field('email')} onSubmitEditing={send} />
    </Screen>
  );
}
