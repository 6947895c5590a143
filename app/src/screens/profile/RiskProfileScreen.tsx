import { RISK_QUESTIONS } from '@wealth/domain/identity/risk';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ProgressBar, Screen, Text } from '../../components/ui';
import { useUser } from '../../context/user';
import { useWrite } from '../../hooks/useWrite';
import { showToast } from '../../services/toast';
import { updateUser } from '../../store/session';
import { NO_ANSWERS, RiskBandCard, RiskQuestionStep } from '../identity/Risk';

const OVERVIEW = -1;

export function RiskProfileScreen() {
  const { t } = useTranslation();
  const { riskBand, riskScore } = useUser();
  const retake = useWrite('retakeRiskProfile');
  const [index, setIndex] = useState(OVERVIEW);
  const [riskAnswers, setAnswers] = useState(NO_ANSWERS);
  const question = RISK_QUESTIONS[index];
  const isLast = index === RISK_QUESTIONS.length - 1;
  const goBack = () => setIndex(index - 1);

  async function next(): Promise<void> {
    if (!isLast) return setIndex(index + 1);
    const user = await retake.send({ riskAnswers });
    if (!user) return;
    await updateUser(user);
    showToast(t('profile.risk.saved'));
    setIndex(OVERVIEW);
  }

  if (!question) {
    return (
      <Screen
        title={t('profile.risk.title')}
        footer={
          <Button
            label={t(riskBand ? 'profile.risk.retake' : 'profile.risk.take')}
            onPress={next}
          />
        }
      >
        {riskBand && riskScore ? <RiskBandCard riskBand={riskBand} riskScore={riskScore} /> : null}
        <Text tone="subtle">{t('profile.risk.note')}</Text>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('profile.risk.title')}
      step={index}
      onBack={goBack}
      pinned={
        <ProgressBar label={t('onboarding.progress')} value={(index + 1) / RISK_QUESTIONS.length} />
      }
      footer={
        <Button
          label={t(isLast ? 'common.save' : 'common.continue')}
          disabled={!riskAnswers[index]}
          busy={retake.isSending}
          onPress={next}
        />
      }
    >
      <RiskQuestionStep question={question} answers={riskAnswers} onChange={setAnswers} />
    </Screen>
  );
}
