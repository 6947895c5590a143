import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../services/toast';
import { CodeOrRecoveryField, PasswordField } from '../identity/fields';
import { Lead } from '../identity/Lead';

export function ResetPasswordScreen({ route, navigation }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const token = route.params?.token ?? '';
  const form = useForm('resetPassword', { token, password: '', code: '' });

  async function submit(): Promise<void> {
    if (!(await form.submit({ onFailure: ({ code }) => code === 'link_expired' }))) return;
    showToast(t('auth.reset.done'));
    navigation.popToTop();
  }

  if (!token || form.error?.code === 'link_expired') {
    return (
      <Screen title="">
        <EmptyState
          icon="time-outline"
          tone="caution"
          title={t('auth.reset.expiredTitle')}
          message={t('auth.reset.expiredMessage')}
          action={{
            label: t('auth.reset.askAgain'),
            onPress: () => navigation.replace('ForgotPassword'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title=""
      footer={<Button label={t('auth.reset.submit')} busy={form.isSending} onPress={submit} />}
    >
      <Lead icon="key-outline" title={t('auth.reset.title')} message={t('auth.reset.message')} />
      <PasswordField isNew label={t('auth.newPassword')} {...form.field('password')} />
      <CodeOrRecoveryField {...form.field('code')} onSubmitEditing={submit} />
    </Screen>
  );
}
