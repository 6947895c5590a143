import { CURRENCIES } from '@wealth/domain/money';
import { REGIONS } from '@wealth/domain/regions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Chip,
  IconTile,
  ListCard,
  ListRow,
  Row,
  Screen,
  Section,
  Segmented,
  Stack,
  Text,
} from '../../components/ui';
import { useUser } from '../../context/user';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { useAppNavigation } from '../../navigation/actions';
import { request } from '../../services/api/client';
import { setThemePreference, usePreferences } from '../../store/preferences';
import { endSession } from '../../store/session';
import { KycBanner } from '../identity/KycBanner';
import { BiometricApproval } from './BiometricApproval';

const KYC_TONES = {
  none: 'subtle',
  kyc_pending: 'caution',
  approved: 'gain',
  rejected: 'loss',
} as const;
const THEMES = ['system', 'light', 'dark'] as const;
const SIGN_OUT_TIMEOUT_MS = 3000;

function WhoIAm() {
  const { t } = useTranslation();
  const { email, role, region, kycStatus } = useUser();
  const kyc = useRead('getKyc', {}, { enabled: role === 'investor', persist: false });
  const name = kyc.data?.record?.legalName;
  return (
    <Card>
      <Row gap="lg">
        <IconTile name="person" size={56} />
        <Stack grow gap="sm">
          <Stack gap="none">
            {name ? <Text variant="section">{name}</Text> : null}
            <Text variant={name ? 'caption' : 'strong'} tone={name ? 'subtle' : 'plain'}>
              {email}
            </Text>
          </Stack>
          <Row wrap>
            {role === 'staff' ? (
              <Chip label={t('profile.staff')} tone="action" />
            ) : (
              <Chip
                label={t(`profile.kyc.${kycStatus}`)}
                tone={KYC_TONES[kycStatus]}
                icon={kycStatus === 'approved' ? 'checkmark-circle' : undefined}
              />
            )}
            <Chip label={REGIONS[region].name} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

function Account() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { riskBand, region } = useUser();
  return (
    <>
      <KycBanner />
      <Section title={t('profile.sections.money')}>
        <ListCard>
          <ListRow
            icon="business-outline"
            title={t('profile.bankAccounts')}
            onPress={() => navigate('BankAccounts')}
          />
          <ListRow
            icon="swap-vertical-outline"
            title={t('profile.activity')}
            onPress={() => navigate('Activity')}
          />
          <ListRow
            icon="document-text-outline"
            title={t('profile.records')}
            onPress={() => navigate('Records')}
          />
        </ListCard>
      </Section>
      <Section title={t('profile.sections.account')}>
        <ListCard>
          <ListRow
            icon="speedometer-outline"
            title={t('profile.risk.title')}
            detail={riskBand ? t(`onboarding.risk.names.${riskBand}`) : t('profile.risk.none')}
            onPress={() => navigate('RiskProfile')}
          />
          <ListRow
            icon="globe-outline"
            title={t('profile.region.title')}
            detail={REGIONS[region].name}
            onPress={() => navigate('Region')}
          />
        </ListCard>
      </Section>
    </>
  );
}

function Security({ isInvestor }: { isInvestor: boolean }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { data } = useRead('getSecurity', {});
  return (
    <Section title={t('profile.sections.security')}>
      <ListCard>
        <ListRow
          icon="phone-portrait-outline"
          title={t('profile.devices.title')}
          onPress={() => navigate('Devices')}
        />
        <ListRow
          icon="lock-closed-outline"
          title={t('profile.password.title')}
          onPress={() => navigate(isInvestor ? 'ChangePassword' : 'ForgotPassword')}
        />
        {isInvestor && (
          <ListRow
            icon="qr-code-outline"
            title={t('profile.authenticator.title')}
            onPress={() => navigate('ReplaceAuthenticator')}
          />
        )}
        {isInvestor && (
          <ListRow
            icon="key-outline"
            title={t('profile.recoveryCodes.title')}
            detail={data && t('profile.recoveryCodes.left', { count: data.recoveryCodesLeft })}
            onPress={() => navigate('RecoveryCodes')}
          />
        )}
      </ListCard>
      {isInvestor && data && (
        <BiometricApproval
          isKnownToServer={data.devices.some((device) => device.current && device.hasApprovalKey)}
        />
      )}
    </Section>
  );
}

function Display({ isInvestor }: { isInvestor: boolean }) {
  const { t } = useTranslation();
  const theme = usePreferences((state) => state.theme);
  const { displayCurrency } = useUser();
  const currency = useWrite('setDisplayCurrency');
  return (
    <Section title={t('profile.sections.display')}>
      {isInvestor && (
        <Segmented
          hideLabel={false}
          label={t('profile.displayCurrency')}
          hint={t('profile.displayCurrencyHint')}
          options={CURRENCIES.map((value) => ({ value, label: value }))}
          value={displayCurrency}
          onChange={(displayCurrency) => void currency.send({ displayCurrency })}
        />
      )}
      <Segmented
        hideLabel={false}
        label={t('profile.theme.label')}
        options={THEMES.map((value) => ({ value, label: t(`profile.theme.${value}`) }))}
        value={theme}
        onChange={setThemePreference}
      />
    </Section>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isInvestor = useUser().role === 'investor';
  const [isLeaving, setLeaving] = useState(false);

  // The device forgets the session even when the server cannot be told.
  async function signOut(): Promise<void> {
    setLeaving(true);
    await request('signOut', {}, { timeoutMs: SIGN_OUT_TIMEOUT_MS }).catch(() => undefined);
    await endSession();
  }

  return (
    <Screen title={t('profile.title')}>
      <WhoIAm />
      {isInvestor && <Account />}
      <Security isInvestor={isInvestor} />
      <Display isInvestor={isInvestor} />
      {isInvestor && (
        <Section title={t('profile.sections.help')}>
          <ListCard>
            <ListRow
              icon="chatbubbles-outline"
              title={t('profile.support.title')}
              onPress={() => navigate('Support')}
            />
            <ListRow
              icon="trash-outline"
              iconTone="loss"
              title={t('profile.deletion.title')}
              onPress={() => navigate('DeleteData')}
            />
          </ListCard>
        </Section>
      )}
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('profile.signOut')}
        busy={isLeaving}
        onPress={signOut}
      />
    </Screen>
  );
}
