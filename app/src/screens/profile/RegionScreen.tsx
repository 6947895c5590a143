import { REGION_CODES, REGIONS } from '@wealth/domain/regions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceList, ConfirmSheet, Screen, Text } from '../../components/ui';
import { useUser } from '../../context/user';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { showToast } from '../../services/toast';
import { updateUser } from '../../store/session';
import { KycBanner } from '../identity/KycBanner';
import { Blockers } from './Blockers';

export function RegionScreen() {
  const { t } = useTranslation();
  const current = useUser().region;
  const leaving = useRead('getLeaving', {});
  const change = useWrite('changeRegion');
  const [region, setRegion] = useState(current);
  const [isConfirming, setConfirming] = useState(false);
  const { name } = REGIONS[region];

  async function move(): Promise<void> {
    const user = await change.send({ region });
    setConfirming(false);
    if (!user) return;
    showToast(t('profile.region.done', { name }));
    await updateUser(user);
  }

  return (
    <Screen
      title={t('profile.region.title')}
      read={leaving}
      footer={({ blockers }) => (
        <Button
          label={t('profile.region.submit')}
          disabled={region === current || blockers.length > 0}
          onPress={() => setConfirming(true)}
        />
      )}
    >
      {({ blockers }) => (
        <>
          <Text tone="subtle">{t('profile.region.message')}</Text>
          <ChoiceList
            hideLabel
            label={t('profile.region.title')}
            options={REGION_CODES.map((value) => ({
              value,
              label: REGIONS[value].name,
              description: t(
                REGIONS[value].hasBrokerage
                  ? 'profile.region.withBrokerage'
                  : 'profile.region.withoutBrokerage',
              ),
            }))}
            value={region}
            onChange={setRegion}
          />
          <KycBanner />
          <Blockers tone="caution" title={t('profile.region.blocked')} blockers={blockers} />
          <ConfirmSheet
            isOpen={isConfirming}
            onClose={() => setConfirming(false)}
            busy={change.isSending}
            title={t('profile.region.confirmTitle', { name })}
            message={t('profile.region.confirmMessage')}
            confirmLabel={t('profile.region.confirm', { name })}
            onConfirm={move}
          />
        </>
      )}
    </Screen>
  );
}
