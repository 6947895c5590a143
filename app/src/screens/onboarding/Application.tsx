import type { KycSubmission } from '@wealth/domain/api/identity';
import {
  birthDateProblem,
  idNumberProblem,
  REGION_ID_TYPES,
} from '@wealth/domain/identity/documents';
import { RISK_QUESTIONS } from '@wealth/domain/identity/risk';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ProgressBar, Screen } from '../../components/ui';
import { useUser } from '../../context/user';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useServerNow';
import type { Reply } from '../../services/api/client';
import type { PickedFile } from '../../services/device/files';
import { updateUser } from '../../store/session';
import { NO_ANSWERS, RiskQuestionStep } from '../identity/Risk';
import { PhotoStep } from './PhotoStep';
import { AboutStep, DocumentStep, ReviewStep } from './steps';

const STEPS = ['about', 'document', 'photo', ...RISK_QUESTIONS, 'review'] as const;
type Step = (typeof STEPS)[number];

const FIELDS_OF: Partial<Record<Step, string[]>> = {
  about: ['legalName', 'dob', 'nationality', 'residentialCountry'],
  document: ['idType', 'idNumber'],
  photo: ['photo'],
};

/** The identity check, a step at a time. An earlier submission fills in all that it can. */
export function Application({ record, riskAnswers }: Reply<'getKyc'>) {
  const { t } = useTranslation();
  const { region } = useUser();
  const today = useToday();
  const [step, setStep] = useState<Step>('about');
  const [photo, setPhoto] = useState<PickedFile>();
  const [problem, setProblem] = useState<{ field: string; message: string }>();

  const earlier = record?.region === region ? record : undefined;
  const initial: KycSubmission = {
    legalName: record?.legalName ?? '',
    dob: record?.dob ?? '',
    nationality: record?.nationality ?? '',
    residentialCountry: earlier?.residentialCountry ?? region,
    idType: earlier?.idType ?? REGION_ID_TYPES[region][0],
    idNumber: '',
    riskAnswers: riskAnswers ?? NO_ANSWERS,
  };
  const form = useForm('submitKyc', initial, (values) => values);
  const { values } = form;
  const index = STEPS.indexOf(step);
  const question = RISK_QUESTIONS.find((each) => each === step);
  const goBack = () => setStep(STEPS[index - 1] ?? 'about');

  const problemOf = (key: string) => (problem?.field === key ? problem.message : undefined);

  function field<Key extends keyof KycSubmission>(key: Key) {
    const binding = form.field(key);
    return {
      value: binding.value,
      error: binding.error ?? problemOf(key),
      onChange(value: KycSubmission[Key]) {
        setProblem(undefined);
        binding.onChange(value);
      },
    };
  }

  function stepProblem(): [field: string, message: string | null] {
    if (step === 'about') return ['dob', birthDateProblem(values.dob, today)];
    if (step === 'document') return ['idNumber', idNumberProblem(values.idType, values.idNumber)];
    return ['photo', step === 'photo' && !photo ? t('onboarding.photo.missing') : null];
  }

  function next(): void {
    if (!form.validate(FIELDS_OF[step] ?? [])) return;
    const [field, message] = stepProblem();
    setProblem(message ? { field, message } : undefined);
    if (message) return;
    const skipsQuestions = step === 'photo' && !values.riskAnswers.includes(0);
    setStep((!skipsQuestions && STEPS[index + 1]) || 'review');
  }

  async function submit(): Promise<void> {
    const user = await form.submit({
      file: photo,
      onFailure({ field = '', message }) {
        const stepAtFault = STEPS.find((each) => FIELDS_OF[each]?.includes(field));
        if (!stepAtFault) return false;
        setProblem({ field, message });
        setStep(stepAtFault);
        return true;
      },
    });
    if (user) await updateUser(user);
  }

  return (
    <Screen
      title={t('onboarding.title')}
      step={step}
      unsaved={form.isDirty}
      onBack={index > 0 ? goBack : undefined}
      pinned={<ProgressBar label={t('onboarding.progress')} value={(index + 1) / STEPS.length} />}
      footer={
        step === 'review' ? (
          <Button label={t('onboarding.review.submit')} busy={form.isSending} onPress={submit} />
        ) : (
          <Button
            label={t('common.continue')}
            disabled={question && !values.riskAnswers[RISK_QUESTIONS.indexOf(question)]}
            onPress={next}
          />
        )
      }
    >
      {earlier?.reason && FIELDS_OF[step] ? (
        <Banner
          tone="caution"
          title={t('onboarding.banner.rejected.title')}
          message={earlier.reason}
        />
      ) : null}
      {step === 'about' && <AboutStep field={field} />}
      {step === 'document' && <DocumentStep field={field} />}
      {step === 'photo' && (
        <PhotoStep
          photo={photo}
          error={problemOf('photo')}
          onChange={(picked) => {
            setPhoto(picked);
            setProblem(undefined);
          }}
          onError={(message) => setProblem({ field: 'photo', message })}
        />
      )}
      {question && (
        <RiskQuestionStep
          question={question}
          answers={values.riskAnswers}
          onChange={(riskAnswers) => form.set({ riskAnswers })}
        />
      )}
      {step === 'review' && (
        <ReviewStep
          values={values}
          onEditDetails={() => setStep('about')}
          onEditAnswers={() => setStep(RISK_QUESTIONS[0])}
        />
      )}
    </Screen>
  );
}
