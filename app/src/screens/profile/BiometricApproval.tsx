import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, Toggle } from '../../components/ui';
import { useUser } from '../../context/user';
import { useIsInFront } from '../../hooks/useIsInFront';
import { useWrite } from '../../hooks/useWrite';
import * as device from '../../services/device/approvalKey';
import { showToast } from '../../services/toast';

/** Draws nothing on a device without Face ID or a fingerprint. */
export function BiometricApproval({ isKnownToServer }: { isKnownToServer: boolean }) {
  const { t } = useTranslation();
  const userId = useUser().id;
  const isInFront = useIsInFront();
  const create = useWrite('createApprovalKey');
  const remove = useWrite('removeApprovalKey');
  const [state, setState] = useState<'absent' | 'off' | 'on'>('absent');

  useEffect(() => {
    void Promise.all([device.hasBiometrics(), device.hasApprovalKey(userId)]).then(
      ([isEnrolled, hasKey]) => isEnrolled && setState(hasKey ? 'on' : 'off'),
    );
  }, [userId, isInFront]);

  async function turnOn(): Promise<void> {
    // A key that the server has dropped must not be offered in place of the code.
    await device.forgetApprovalKey(userId);
    const made = await create.send({});
    if (!made) return;
    await device.saveApprovalKey(userId, made.approvalKey).then(
      () => setState('on'),
      () => showToast(t('profile.biometrics.notSaved'), 'error'),
    );
  }

  async function turnOff(): Promise<void> {
    if (!(await remove.send({}))) return;
    await device.forgetApprovalKey(userId);
    setState('off');
  }

  if (state === 'absent') return null;
  return (
    <ListCard>
      <Toggle
        label={t('profile.biometrics.label')}
        description={t('profile.biometrics.description')}
        value={state === 'on' && isKnownToServer}
        disabled={create.isSending || remove.isSending}
        onChange={(isOn) => void (isOn ? turnOn() : turnOff())}
      />
    </ListCard>
  );
}
