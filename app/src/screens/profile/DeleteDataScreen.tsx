import { formatDay } from '@wealth/domain/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, ConfirmSheet, Screen, Timeline } from '../../components/ui';
import { useUser } from '../../context/user';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { showToast } from '../../services/toast';
import { Blockers } from './Blockers';

export function DeleteDataScreen() {
  const { t } = useTranslation();
  const isRequested = useUser().deletionRequestedAt !== null;
  const leaving = useRead('getLeaving', {});
  const deletion = useWrite('requestDeletion');
  const cancel = useWrite('cancelDeletion');
  const [isConfirming, setConfirming] = useState(false);
  const isRefused = deletion.error?.code === 'funds_remain';

  async function requestDeletion(): Promise<void> {
    await deletion.send({}, { onFailure: ({ code }) => code === 'funds_remain' });
    setConfirming(false);
  }

  async function keep(): Promise<void> {
    if (await cancel.send({})) showToast(t('profile.deletion.kept'));
  }

  return (
    <Screen
      title={t('profile.deletion.title')}
      read={leaving}
      footer={
        isRequested ? (
          <Button label={t('profile.deletion.keep')} busy={cancel.isSending} onPress={keep} />
        ) : (
          <Button
            variant="danger"
            label={t('profile.deletion.submit')}
            onPress={() => setConfirming(true)}
          />
        )
      }
    >
      {({ blockers, purgeOn }) => (
        <>
          {isRequested && (
            <Banner
              tone="caution"
              title={t('profile.deletion.requested')}
              message={t('onboarding.banner.deletion.message')}
            />
          )}
          <Blockers
            tone={isRefused ? 'loss' : 'caution'}
            title={t(isRefused ? 'profile.deletion.refused' : 'profile.deletion.blocked')}
            blockers={blockers}
          />
          <Card>
            <Timeline
              steps={[
                {
                  title: t('profile.deletion.steps.empty'),
                  detail: t('profile.deletion.steps.emptyDetail'),
                  state: blockers.length > 0 ? 'current' : 'done',
                },
                {
                  title: t('profile.deletion.steps.mark'),
                  detail: t('profile.deletion.steps.markDetail'),
                  state: isRequested ? 'done' : 'upcoming',
                },
                {
                  title: t('profile.deletion.steps.purge'),
                  detail: t('profile.deletion.steps.purgeDetail', { day: formatDay(purgeOn) }),
                  state: isRequested ? 'current' : 'upcoming',
                },
              ]}
            />
          </Card>
          <ConfirmSheet
            destructive
            isOpen={isConfirming}
            onClose={() => setConfirming(false)}
            busy={deletion.isSending}
            title={t('profile.deletion.confirmTitle')}
            message={t('profile.deletion.confirmMessage')}
            confirmLabel={t('profile.deletion.confirm')}
            onConfirm={requestDeletion}
          />
        </>
      )}
    </Screen>
  );
}
