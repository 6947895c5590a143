import { formatInstant } from '@wealth/domain/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ConfirmSheet,
  IconButton,
  ListCard,
  ListRow,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components/ui';
import { useTimeZone } from '../../context/user';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { showToast } from '../../services/toast';

function Detail({ text, isCurrent }: { text: string; isCurrent: boolean }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Text variant="caption" tone="subtle">
        {text}
      </Text>
      {isCurrent && <Chip tone="gain" label={t('profile.devices.current')} />}
    </Stack>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const security = useRead('getSecurity', {});
  const removeDevice = useWrite('removeDevice');
  const endSession = useWrite('endSession');
  const [chosen, setChosen] = useState({ id: '', name: '', isOpen: false });
  const close = () => setChosen({ ...chosen, isOpen: false });

  async function remove(): Promise<void> {
    if (await removeDevice.send({ id: chosen.id })) showToast(t('profile.devices.removed'));
    close();
  }

  async function end(id: string): Promise<void> {
    if (await endSession.send({ id })) showToast(t('profile.devices.ended'));
  }

  return (
    <Screen title={t('profile.devices.title')} read={security}>
      {({ devices, sessions }) => (
        <>
          <Section title={t('profile.devices.known')} caption={t('profile.devices.knownCaption')}>
            <ListCard>
              {devices.map(({ id, name, current, createdAt, hasApprovalKey }) => (
                <ListRow
                  key={id}
                  icon={hasApprovalKey ? 'finger-print' : 'phone-portrait-outline'}
                  title={name}
                  subtitle={
                    <Detail
                      isCurrent={current}
                      text={t('profile.devices.added', {
                        time: formatInstant(createdAt, timeZone),
                      })}
                    />
                  }
                  trailing={
                    <IconButton
                      icon="trash-outline"
                      tone="loss"
                      label={t('profile.devices.remove', { name })}
                      onPress={() => setChosen({ id, name, isOpen: true })}
                    />
                  }
                />
              ))}
            </ListCard>
          </Section>
          <Section title={t('profile.devices.sessions')}>
            <ListCard>
              {sessions.map(({ id, deviceName, current, lastSeenAt }) => (
                <ListRow
                  key={id}
                  icon="pulse-outline"
                  title={deviceName}
                  subtitle={
                    <Detail
                      isCurrent={current}
                      text={t('profile.devices.active', {
                        time: formatInstant(lastSeenAt, timeZone),
                      })}
                    />
                  }
                  trailing={
                    !current && (
                      <IconButton
                        icon="log-out-outline"
                        label={t('profile.devices.end', { name: deviceName })}
                        onPress={() => end(id)}
                      />
                    )
                  }
                />
              ))}
            </ListCard>
          </Section>
          <ConfirmSheet
            destructive
            isOpen={chosen.isOpen}
            onClose={close}
            busy={removeDevice.isSending}
            title={t('profile.devices.removeTitle', { name: chosen.name })}
            message={t('profile.devices.removeMessage')}
            confirmLabel={t('profile.devices.removeConfirm')}
            onConfirm={remove}
          />
        </>
      )}
    </Screen>
  );
}
