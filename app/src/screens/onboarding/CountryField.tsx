import { countryName, searchCountries } from '@wealth/domain/identity/countries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceList, Icon, Row, Sheet, Tappable, Text, TextField } from '../../components/ui';
import { FieldFrame } from '../../components/ui/FieldFrame';
import type { FieldBinding } from '../../hooks/useForm';

const SUGGESTED = ['SG', 'HK', 'AU', 'MY', 'CN'];
const MATCHES_SHOWN = 5;

function CountrySearch({
  label,
  value,
  onChange,
}: Omit<FieldBinding<string>, 'error'> & { label: string }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const codes = typed.trim() ? searchCountries(typed) : SUGGESTED;
  return (
    <>
      <TextField
        hideLabel
        icon="search"
        label={t('onboarding.country.search')}
        placeholder={t('onboarding.country.search')}
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
      />
      <ChoiceList
        hideLabel
        label={label}
        hint={t(codes.length > 0 ? 'onboarding.country.more' : 'onboarding.country.none')}
        options={codes
          .slice(0, MATCHES_SHOWN)
          .map((code) => ({ value: code, label: countryName(code) }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

export function CountryField({
  label,
  value,
  error,
  onChange,
}: FieldBinding<string> & { label: string }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const shown = value ? countryName(value) : t('onboarding.country.choose');
  return (
    <FieldFrame label={label} error={error} isFocused={isOpen}>
      <Tappable aria-label={`${label}, ${shown}`} style={{ flex: 1 }} onPress={() => setOpen(true)}>
        <Row spread style={{ minHeight: 50 }}>
          <Text tone={value ? 'plain' : 'subtle'}>{shown}</Text>
          <Icon name="chevron-down" size={18} />
        </Row>
      </Tappable>
      <Sheet isOpen={isOpen} onClose={() => setOpen(false)} title={label}>
        <CountrySearch
          label={label}
          value={value}
          onChange={(code) => {
            onChange(code);
            setOpen(false);
          }}
        />
      </Sheet>
    </FieldFrame>
  );
}
