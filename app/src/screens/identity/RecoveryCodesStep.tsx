import * as Clipboard from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Row, Screen, Text } from '../../components/ui';
import { TABULAR } from '../../constants/theme';
import { shareFile } from '../../services/device/files';
import { showToast } from '../../services/toast';
import { Lead } from './Lead';

interface RecoveryCodesStepProps {
  codes: string[];
  pinned?: ReactNode;
  onDone(): unknown;
}

export function RecoveryCodesStep({ codes, pinned, onDone }: RecoveryCodesStepProps) {
  const { t } = useTranslation();
  const label = t('auth.recovery.list');
  const text = codes.join('\n');

  async function copy(): Promise<void> {
    const isCopied = await Clipboard.setStringAsync(text).catch(() => false);
    if (isCopied) showToast(t('common.copied', { label }));
    else showToast(t('common.errors.notCopied'), 'error');
  }

  function save(): Promise<void> {
    return shareFile('recovery-codes.txt', 'text/plain', `${text}\n`).catch(() =>
      showToast(t('common.errors.fileNotSaved'), 'error'),
    );
  }

  return (
    <Screen
      title=""
      onBack={onDone}
      pinned={pinned}
      footer={<Button label={t('auth.recovery.saved')} onPress={onDone} />}
    >
      <Lead title={t('auth.recovery.title')} message={t('auth.recovery.message')} />
      <Card testID="recovery-codes">
        <Text
          selectable
          variant="amount"
          align="center"
          style={[TABULAR, { lineHeight: 34, letterSpacing: 1 }]}
        >
          {text}
        </Text>
      </Card>
      <Row>
        <Button
          grow
          variant="secondary"
          icon="copy-outline"
          label={t('auth.recovery.copy')}
          onPress={copy}
        />
        <Button
          grow
          variant="secondary"
          icon="download-outline"
          label={t('auth.recovery.save')}
          onPress={save}
        />
      </Row>
    </Screen>
  );
}
