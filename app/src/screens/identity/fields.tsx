import { MIN_PASSWORD_LENGTH } from '@wealth/domain/identity/credentials';
import { REGION_CODES, REGIONS, type Region } from '@wealth/domain/regions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CodeField, Segmented, Stack, TextField } from '../../components/ui';
import type { FieldBinding } from '../../hooks/useForm';

type TextBinding = FieldBinding<string> & { onSubmitEditing?(): unknown };

export function EmailField(field: TextBinding) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
}

export function PasswordField({
  isNew,
  ...field
}: TextBinding & { label?: string; isNew?: boolean }) {
  const { t } = useTranslation();
  return (
    <TextField
      secureTextEntry
      label={t('auth.password')}
      hint={isNew ? t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined}
      icon="lock-closed-outline"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
}

/** A first guess from the device's time zone. */
export function likelyRegion(): Region {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  if (timeZone.startsWith('Australia/')) return 'AU';
  return timeZone === REGIONS.HK.timeZone ? 'HK' : 'SG';
}

export function RegionField(field: FieldBinding<Region> & { hint?: string }) {
  const { t } = useTranslation();
  const options = REGION_CODES.map((value) => ({ value, label: REGIONS[value].name }));
  return <Segmented label={t('auth.region')} hideLabel={false} options={options} {...field} />;
}

/** The authenticator's code, with a way to give a recovery code instead. */
export function CodeOrRecoveryField(field: TextBinding & { hint?: string; autoFocus?: boolean }) {
  const { t } = useTranslation();
  const [isRecovery, setRecovery] = useState(false);
  return (
    <Stack gap="xs">
      {isRecovery ? (
        <TextField
          {...field}
          autoFocus
          label={t('auth.code.recoveryLabel')}
          hint={t('auth.code.recoveryHint')}
          icon="key-outline"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      ) : (
        <CodeField label={t('auth.code.label')} {...field} />
      )}
      <Button
        variant="quiet"
        label={t(isRecovery ? 'auth.code.useAuthenticator' : 'auth.code.useRecovery')}
        onPress={() => {
          field.onChange('');
          setRecovery(!isRecovery);
        }}
      />
    </Stack>
  );
}
