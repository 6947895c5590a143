import { useTranslation } from 'react-i18next';
import { Button, Screen, Text } from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../services/toast';
import { PasswordField } from '../identity/fields';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const form = useForm('changePassword', { currentPassword: '', password: '' });

  async function submit(): Promise<void> {
    if (!(await form.submit())) return;
    showToast(t('profile.password.done'));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('profile.password.title')}
      footer={<Button label={t('common.save')} busy={form.isSending} onPress={submit} />}
    >
      <Text tone="subtle">{t('profile.password.message')}</Text>
      <PasswordField label={t('profile.password.current')} {...form.field('currentPassword')} />
      <PasswordField
        isNew
        label={t('auth.newPassword')}
        {...form.field('password')}
        onSubmitEditing={submit}
      />
      <Button
        variant="quiet"
        label={t('auth.welcome.forgot')}
        onPress={() => navigation.navigate('ForgotPassword')}
      />
    </Screen>
  );
}
