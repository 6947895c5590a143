import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { formatMoney } from '@wealth/domain/format';
import { weightsProblem } from '@wealth/domain/portfolio/weights';
import {
  Button,
  Card,
  DetailRow,
  FieldError,
  Loaded,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { useToday } from '../../hooks/useServerNow';
import type { ScreenProps } from '../../navigation/types';
import { planOf } from './plan';
import { ProjectionCard } from './ProjectionCard';
import { WeightsEditor } from './WeightsEditor';

export function EditAllocationScreen({
  route: { params },
  navigation,
}: ScreenProps<'EditAllocation'>) {
  const { t } = useTranslation();
  const today = useToday();
  const read = useRead('getPortfolio', params);
  const portfolio = read.data;
  const type = portfolio?.type === 'custom' ? 'custom' : 'core';
  const form = useForm(
    'updateAllocation',
    { allocation: portfolio?.chosenAllocation ?? [] },
    (values) => ({ ...params, ...values }),
  );
  const { allocation } = form.values;
  const problem = weightsProblem(type, allocation);
  const [settled] = useDebounce(allocation, 250);
  const showsTrades = form.isDirty && !problem && portfolio?.status === 'active';
  const preview = useRead(
    'previewAllocation',
    { ...params, allocation: settled },
    { enabled: showsTrades && !weightsProblem(type, settled) },
  );
  const plan =
    portfolio &&
    !problem &&
    planOf(portfolio.goal, { ...portfolio, chosenAllocation: allocation }, portfolio.value, today);
  const save = async () => (await form.submit()) && navigation.popTo('Portfolio', params);

  return (
    <Screen
      title={t('goals.mix.editTitle')}
      read={read}
      unsaved={form.isDirty}
      footer={() => (
        <>
          {problem && <FieldError message={problem} />}
          <Button
            label={t('common.save')}
            disabled={!!problem || !form.isDirty}
            busy={form.isSending}
            onPress={save}
          />
        </>
      )}
    >
      {({ currency }) => (
        <>
          <WeightsEditor
            type={type}
            value={allocation}
            onChange={(changed) => form.set({ allocation: changed })}
          />
          {showsTrades && (
            <Section title={t('goals.mix.trades')} caption={t('goals.mix.tradesNote')}>
              <Loaded read={preview}>
                {({ trades }) => (
                  <Card>
                    {trades.length === 0 && <Text tone="subtle">{t('goals.mix.noTrades')}</Text>}
                    {trades.map(({ fundSymbol: symbol, side, amount }) => (
                      <DetailRow
                        key={symbol}
                        label={t(`goals.mix.${side}`, { symbol })}
                        value={formatMoney(amount, currency)}
                      />
                    ))}
                  </Card>
                )}
              </Loaded>
            </Section>
          )}
          {plan && <ProjectionCard plan={plan} currency={currency} />}
        </>
      )}
    </Screen>
  );
}
