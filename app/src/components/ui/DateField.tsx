import DateTimePicker from '@react-native-community/datetimepicker';
import { isDay, type Day } from '@wealth/domain/days';
import { formatDay } from '@wealth/domain/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useTheme } from '../../context/theme';
import { useToday } from '../../hooks/useServerNow';
import { FieldFrame, type LabelledProps } from './FieldFrame';
import { Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface DateFieldProps extends LabelledProps {
  /** Empty until a day is chosen. */
  value: Day | undefined;
  onChange(day: Day): void;
  min?: Day;
  max?: Day;
}

const noonUtc = (day: Day): Date => new Date(`${day}T12:00:00Z`);

export function DateField({ value = '', onChange, min, max, ...labelled }: DateFieldProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const today = useToday();
  const [isOpen, setOpen] = useState(false);
  const shown = isDay(value) ? formatDay(value) : t('common.chooseDate');
  const startsAt = isDay(value) ? value : (min ?? max ?? today);

  return (
    <Stack gap="none">
      <FieldFrame {...labelled} icon="calendar-outline" isFocused={isOpen}>
        <Tappable
          aria-label={`${labelled.label}, ${shown}`}
          style={{ flex: 1, minHeight: 50, justifyContent: 'center' }}
          onPress={() => {
            Keyboard.dismiss();
            // The iOS wheel reports only changes, so the day that it opens on counts as chosen.
            if (Platform.OS === 'ios') onChange(startsAt);
            setOpen(!isOpen);
          }}
        >
          <Text tone={isDay(value) ? 'plain' : 'subtle'}>{shown}</Text>
        </Tappable>
      </FieldFrame>
      {isOpen && (
        <DateTimePicker
          mode="date"
          display="spinner"
          timeZoneName="UTC"
          themeVariant={scheme}
          value={noonUtc(startsAt)}
          minimumDate={min ? noonUtc(min) : undefined}
          maximumDate={max ? noonUtc(max) : undefined}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            setOpen(Platform.OS === 'ios');
            onChange(date.toISOString().slice(0, 10));
          }}
        />
      )}
    </Stack>
  );
}
