import type { KycSubmission } from '@wealth/domain/api/identity';
import { formatDay } from '@wealth/domain/format';
import { countryName } from '@wealth/domain/identity/countries';
import { normaliseIdNumber, REGION_ID_TYPES } from '@wealth/domain/identity/documents';
import { riskProfileOf } from '@wealth/domain/identity/risk';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceList, DateField, DetailRow, Section, TextField } from '../../components/ui';
import { useUser } from '../../context/user';
import type { FieldBinding } from '../../hooks/useForm';
import { useToday } from '../../hooks/useServerNow';
import { Lead } from '../identity/Lead';
import { RiskBandCard } from '../identity/Risk';
import { CountryField } from './CountryField';

interface StepProps {
  field<Key extends keyof KycSubmission>(key: Key): FieldBinding<KycSubmission[Key]>;
}

export function AboutStep({ field }: StepProps) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <Lead title={t('onboarding.about.title')} message={t('onboarding.about.message')} />
      <TextField
        label={t('onboarding.about.legalName')}
        hint={t('onboarding.about.legalNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        {...field('legalName')}
      />
      <DateField label={t('onboarding.about.dob')} max={today} {...field('dob')} />
      <CountryField label={t('onboarding.about.nationality')} {...field('nationality')} />
      <CountryField
        label={t('onboarding.about.residentialCountry')}
        {...field('residentialCountry')}
      />
    </>
  );
}

export function DocumentStep({ field }: StepProps) {
  const { t } = useTranslation();
  const idType = field('idType');
  const options = REGION_ID_TYPES[useUser().region].map((value) => ({
    value,
    label: t(`onboarding.document.types.${value}`),
    icon: value === 'passport' ? ('globe-outline' as const) : ('id-card-outline' as const),
  }));
  return (
    <>
      <Lead title={t('onboarding.document.title')} message={t('onboarding.document.message')} />
      <ChoiceList hideLabel label={t('onboarding.document.type')} options={options} {...idType} />
      <TextField
        label={t('onboarding.document.number')}
        placeholder={t(`onboarding.document.examples.${idType.value}`)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...field('idNumber')}
      />
    </>
  );
}

interface ReviewStepProps {
  values: KycSubmission;
  onEditDetails(): void;
  onEditAnswers(): void;
}

export function ReviewStep({ values, onEditDetails, onEditAnswers }: ReviewStepProps) {
  const { t } = useTranslation();
  return (
    <>
      <Lead title={t('onboarding.review.title')} />
      <Section
        title={t('onboarding.review.details')}
        action={{ label: t('onboarding.review.edit'), onPress: onEditDetails }}
      >
        <Card>
          <DetailRow label={t('onboarding.about.legalName')} value={values.legalName.trim()} />
          <DetailRow label={t('onboarding.about.dob')} value={formatDay(values.dob)} />
          <DetailRow
            label={t('onboarding.about.nationality')}
            value={countryName(values.nationality)}
          />
          <DetailRow
            label={t('onboarding.about.residentialCountry')}
            value={countryName(values.residentialCountry)}
          />
          <DetailRow
            label={t(`onboarding.document.types.${values.idType}`)}
            value={normaliseIdNumber(values.idNumber)}
          />
        </Card>
      </Section>
      <Section
        title={t('onboarding.risk.yourProfile')}
        action={{ label: t('onboarding.review.retake'), onPress: onEditAnswers }}
      >
        <RiskBandCard {...riskProfileOf(values.riskAnswers)} />
      </Section>
    </>
  );
}
