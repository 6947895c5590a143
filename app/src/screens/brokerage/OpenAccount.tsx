import type { BrokerageTerms } from '@wealth/domain/api/brokerage';
import { SG_FEE_PCT } from '@wealth/domain/brokerage/fees';
import { MIN_US_ORDER } from '@wealth/domain/brokerage/planOrder';
import { formatMoney, formatPercent } from '@wealth/domain/format';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListCard, ListRow, Screen } from '../../components/ui';
import { useMoneyGuard } from '../../hooks/useMoneyGuard';
import { useRead, type Read } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';

export function isUnopened(account: Read<unknown>): boolean {
  return account.error?.code === 'no_brokerage_account';
}

export function ProtectionRow({ terms }: { terms: BrokerageTerms }) {
  return (
    <ListRow
      icon="shield-checkmark-outline"
      iconTone="gain"
      title={terms.entityName}
      subtitle={terms.protectionNotice}
    />
  );
}

/** Stands in for any screen that needs the account, until it is open. */
export function OpenAccount() {
  const { t } = useTranslation();
  const guard = useMoneyGuard();
  const open = useWrite('openBrokerage');
  return (
    <Screen
      title={t('brokerage.title')}
      read={useRead('getBrokerageTerms', {})}
      footer={
        <Button
          label={t('brokerage.intro.open')}
          busy={open.isSending}
          onPress={guard(() => open.send({}))}
        />
      }
    >
      {(terms) => (
        <>
          <EmptyState
            icon="trending-up"
            title={t('brokerage.intro.title')}
            message={t('brokerage.intro.message')}
          />
          <ListCard>
            <ListRow
              icon="gift-outline"
              title={t('brokerage.intro.free', { count: terms.fees.freeUsTradesPerMonth })}
              subtitle={t('brokerage.intro.flat', {
                fee: formatMoney(terms.fees.usFlatFee, 'USD'),
              })}
            />
            <ListRow
              icon="pie-chart-outline"
              title={t('brokerage.intro.fractions', { amount: formatMoney(MIN_US_ORDER, 'USD') })}
              subtitle={t('brokerage.intro.fractionsHint')}
            />
            <ListRow
              icon="business-outline"
              title={t('brokerage.intro.sg', { pct: formatPercent(SG_FEE_PCT) })}
              subtitle={t('brokerage.intro.sgHint', {
                fee: formatMoney(terms.fees.sgMinimumFee, 'SGD'),
              })}
            />
            <ProtectionRow terms={terms} />
          </ListCard>
        </>
      )}
    </Screen>
  );
}
