import { inGroupsOfFour, setupKeyOf } from '@wealth/domain/identity/credentials';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button, CodeField, CopyRow, ListCard, QrCode } from '../../components/ui';
import type { FieldBinding } from '../../hooks/useForm';
import { showToast } from '../../services/toast';
import { Lead } from './Lead';

interface EnrolmentProps {
  otpauthUri: string;
  code: FieldBinding<string>;
  onSubmit(): unknown;
}

export function Enrolment({ otpauthUri, code, onSubmit }: EnrolmentProps) {
  const { t } = useTranslation();
  const key = setupKeyOf(otpauthUri);
  return (
    <>
      <Lead title={t('auth.enrol.title')} message={t('auth.enrol.message')} />
      <QrCode value={otpauthUri} label={t('auth.enrol.qr')} size={156} />
      <ListCard>
        <CopyRow
          testID="setup-key"
          label={t('auth.enrol.key')}
          value={inGroupsOfFour(key)}
          copyValue={key}
        />
      </ListCard>
      {Platform.OS !== 'web' && (
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('auth.enrol.open')}
          onPress={() =>
            Linking.openURL(otpauthUri).catch(() => showToast(t('auth.enrol.noApp'), 'info'))
          }
        />
      )}
      <CodeField
        label={t('auth.code.label')}
        hint={t('auth.enrol.hint')}
        onSubmitEditing={onSubmit}
        {...code}
      />
    </>
  );
}
