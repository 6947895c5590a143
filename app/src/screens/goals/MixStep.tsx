import { useTranslation } from 'react-i18next';
import type { Portfolio } from '@wealth/domain/api/portfolios';
import { THEMES } from '@wealth/domain/catalog/themes';
import { allocationFor, fundFacts } from '@wealth/domain/portfolio/targets';
import { Card, ChoiceList, DetailRow, Section } from '../../components/ui';
import { useUser } from '../../context/user';
import type { Form } from '../../hooks/useForm';
import { IncomeEstimate } from '../income/IncomeEstimate';
import { PayoutChoice } from '../income/PayoutChoice';
import { GlidePathToggle, type GoalValues } from './GoalFields';
import { WeightsEditor } from './WeightsEditor';

export type NewGoalValues = GoalValues &
  Pick<Portfolio, 'type' | 'currency' | 'allocation' | 'themes' | 'payoutMode' | 'payoutBankId'>;

/** The choices that belong to the type of portfolio. */
export function MixStep({ form }: { form: Form<'createGoal', NewGoalValues> }) {
  const { t } = useTranslation();
  const { riskBand } = useUser();
  const { type, themes, currency } = form.values;
  switch (type) {
    case 'core':
      return (
        <Section
          title={t('goals.mix.title')}
          caption={riskBand ? t('goals.mix.suggested', { band: riskBand }) : undefined}
        >
          <WeightsEditor type={type} {...form.field('allocation')} />
          <GlidePathToggle {...form.field('glidePath')} />
        </Section>
      );
    case 'custom':
      return <WeightsEditor type={type} {...form.field('allocation')} />;
    case 'thematic':
      return (
        <ChoiceList
          label={t('goals.mix.themes')}
          options={THEMES.map(({ key, name, summary }) => ({
            value: key,
            label: name,
            description: summary,
          }))}
          value={themes}
          onChange={(key) =>
            form.set({
              themes: themes.includes(key)
                ? themes.filter((each) => each !== key)
                : [...themes, key],
            })
          }
        />
      );
    case 'income':
      return (
        <>
          <PayoutChoice
            value={form.values}
            onChange={form.set}
            error={form.errorOf('payoutBankId')}
          />
          <IncomeEstimate
            currency={currency}
            onUseTarget={(targetAmount) => form.set({ targetAmount })}
          />
        </>
      );
    case 'reit':
      return (
        <Section title={t('goals.mix.holds')}>
          <Card>
            {allocationFor({ type }).map(({ assetKey, weightPct }) => (
              <DetailRow key={assetKey} label={fundFacts(assetKey).name} value={`${weightPct}%`} />
            ))}
          </Card>
        </Section>
      );
  }
}
