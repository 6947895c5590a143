import { useTranslation } from 'react-i18next';
import { formatBps, formatMoney } from '@wealth/domain/format';
import {
  Banner,
  Button,
  Card,
  Chip,
  ListCard,
  ListRow,
  Loaded,
  Row,
  Screen,
  Section,
  Stack,
  Text,
  type Action,
} from '../../components/ui';
import { useMoneyGuard } from '../../hooks/useMoneyGuard';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { useAppNavigation } from '../../navigation/actions';
import { stateText } from './stateText';
import { useOffers } from './useOffers';

interface OfferProps {
  name: string;
  rate: string;
  pitch: string;
  action: Action & { busy?: boolean };
}

function Offer({ name, rate, pitch, action }: OfferProps) {
  return (
    <Card>
      <Stack gap="md">
        <Row spread wrap>
          <Text variant="section">{name}</Text>
          <Chip label={rate} />
        </Row>
        <Text>{pitch}</Text>
        <Button {...action} />
      </Stack>
    </Card>
  );
}

function Offers({ hasFlexi }: { hasFlexi: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const guard = useMoneyGuard();
  const { read, currency, flexi, terms } = useOffers();
  const create = useWrite('createCashAccount');

  async function openFlexi() {
    const account = await create.send({ kind: 'flexi', currency });
    if (account) navigation.navigate('CashAccount', { id: account.id });
  }

  return (
    <Loaded read={read}>
      {() => (
        <Stack gap="lg">
          {flexi && !hasFlexi && (
            <Offer
              name={t('cash.flexi')}
              rate={t('cash.perYear', { rate: formatBps(flexi.rateBps) })}
              pitch={t('cash.flexiPitch')}
              action={{
                label: t('cash.openFlexi'),
                onPress: guard(openFlexi),
                busy: create.isSending,
              }}
            />
          )}
          {terms.length === 0 ? (
            <Banner message={t('cash.noOffers')} />
          ) : (
            <Offer
              name={t('cash.guaranteed')}
              rate={t('cash.upTo', {
                rate: formatBps(Math.max(...terms.map(({ rateBps }) => rateBps))),
              })}
              pitch={t('cash.guaranteedPitch')}
              action={{
                label: t('cash.chooseTerm'),
                onPress: guard(() => navigation.navigate('CreateGuaranteed')),
              }}
            />
          )}
        </Stack>
      )}
    </Loaded>
  );
}

export function CashScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const read = useRead('listCashAccounts', {});
  return (
    <Screen title={t('cash.title')} read={read}>
      {({ items }) => (
        <>
          {items.length > 0 && (
            <Section title={t('cash.yours')}>
              <ListCard>
                {items.map((account) => (
                  <ListRow
                    key={account.id}
                    icon={account.kind === 'flexi' ? 'wallet-outline' : 'lock-closed-outline'}
                    title={account.name}
                    subtitle={stateText(t, account)}
                    value={formatMoney(account.balance, account.currency)}
                    onPress={() => navigation.navigate('CashAccount', { id: account.id })}
                  />
                ))}
              </ListCard>
            </Section>
          )}
          <Section title={t('cash.offers')}>
            <Offers hasFlexi={items.some(({ kind }) => kind === 'flexi')} />
          </Section>
        </>
      )}
    </Screen>
  );
}
