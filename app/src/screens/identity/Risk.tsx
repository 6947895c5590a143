import type { RiskBand } from '@wealth/domain/api/user';
import { RISK_QUESTIONS, RISK_SCORES, type RiskQuestion } from '@wealth/domain/identity/risk';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceList, IconTile, Row, Stack, Text } from '../../components/ui';
import { Lead } from './Lead';

/** One place for each question, with 0 where it is not answered yet. */
export const NO_ANSWERS = RISK_QUESTIONS.map(() => 0);

interface RiskQuestionStepProps {
  question: RiskQuestion;
  answers: number[];
  onChange(answers: number[]): void;
}

export function RiskQuestionStep({ question, answers, onChange }: RiskQuestionStepProps) {
  const { t } = useTranslation();
  const index = RISK_QUESTIONS.indexOf(question);
  const ask = t(`onboarding.risk.questions.${question}.ask`);
  return (
    <>
      <Stack gap="xs">
        <Text variant="label" tone="action">
          {t('onboarding.risk.count', { number: index + 1, total: RISK_QUESTIONS.length })}
        </Text>
        <Lead title={ask} />
      </Stack>
      <ChoiceList<number>
        hideLabel
        label={ask}
        options={RISK_SCORES.map((value) => ({
          value,
          label: t(`onboarding.risk.questions.${question}.score${value}`),
        }))}
        value={answers[index]}
        onChange={(score) => onChange(answers.map((answer, at) => (at === index ? score : answer)))}
      />
    </>
  );
}

const BAND_ICONS = {
  Conservative: 'shield-checkmark-outline',
  Balanced: 'scale-outline',
  Aggressive: 'rocket-outline',
} as const;

export function RiskBandCard({ riskBand, riskScore }: { riskBand: RiskBand; riskScore: number }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconTile name={BAND_ICONS[riskBand]} size={48} />
        <Stack grow gap="none">
          <Text variant="section">{t(`onboarding.risk.names.${riskBand}`)}</Text>
          <Text variant="caption" tone="subtle">
            {t('onboarding.risk.score', { score: riskScore })}
          </Text>
        </Stack>
      </Row>
      <Text tone="subtle">{t(`onboarding.risk.bands.${riskBand}`)}</Text>
    </Card>
  );
}
