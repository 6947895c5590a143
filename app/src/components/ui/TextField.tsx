import { CURRENCY_SIGNS } from '@wealth/domain/format';
import type { Currency } from '@wealth/domain/money';
import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { SPACE, TABULAR, TYPE } from '../../constants/theme';
import { InSheetContext } from '../../context/sheet';
import { useTheme } from '../../context/theme';
import { IconButton } from './Button';
import { FieldFrame, type LabelledProps } from './FieldFrame';
import type { IconName } from './Icon';
import { SheetInput } from './SheetInput';
import { Text } from './Text';

interface TextFieldProps
  extends LabelledProps, Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText'> {
  value: string | number | null | undefined;
  onChange(text: string): void;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const { label, error, hint, hideLabel, icon, leading, trailing, value, onChange, ...input } =
    props;
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const isInSheet = useContext(InSheetContext);
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  // A sheet gets its new value one render late, which would throw the caret to the end.
  const [typed, setTyped] = useState<{ text: string; over: typeof value }>();
  if (typed && typed.over !== value) setTyped(undefined);
  const Input = isInSheet ? SheetInput : TextInput;

  return (
    <FieldFrame {...{ label, error, hint, hideLabel, icon, isFocused }}>
      {leading}
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.subtleText}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={1.6}
        {...input}
        value={typed?.text ?? String(value ?? '')}
        onChangeText={(text) => {
          if (isInSheet) setTyped({ text, over: value });
          onChange(text);
        }}
        secureTextEntry={input.secureTextEntry && !isRevealed}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[styles.input, { color: colors.text }, input.multiline && styles.tall, input.style]}
      />
      {trailing}
      {input.secureTextEntry && (
        <View style={styles.reveal}>
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            tone="subtle"
            label={t(isRevealed ? 'common.hideTyping' : 'common.showTyping')}
            onPress={() => setRevealed(!isRevealed)}
          />
        </View>
      )}
    </FieldFrame>
  );
}

interface AmountFieldProps extends TextFieldProps {
  /** Leave out for a quantity. */
  currency?: Currency;
  /** For the one amount that a screen is about. */
  large?: boolean;
}

/** Keeps the text as typed. The call's schema reads it, with or without separators. */
export function AmountField({ currency, large, ...field }: AmountFieldProps) {
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      placeholder={currency ? '0.00' : '0'}
      leading={
        currency && (
          <Text variant={large ? 'title' : 'amount'} tone="subtle" style={styles.sign}>
            {CURRENCY_SIGNS[currency]}
          </Text>
        )
      }
      style={large ? styles.largeAmount : styles.amount}
      {...field}
    />
  );
}

/** A 6-digit one-time code. A pasted "123 456" works too. */
export function CodeField(field: TextFieldProps) {
  return (
    <TextField
      inputMode="numeric"
      autoComplete="one-time-code"
      textContentType="oneTimeCode"
      placeholder="••••••"
      maxLength={9}
      style={styles.code}
      {...field}
    />
  );
}

// iOS misplaces the text of a single-line input that has a line height.
const font = ({ lineHeight, ...rest }: (typeof TYPE)[keyof typeof TYPE]) => rest;

const styles = StyleSheet.create({
  // Under 16, iOS Safari zooms the page on focus.
  input: { ...font(TYPE.body), fontSize: 16, flex: 1, minWidth: 0, minHeight: 50, padding: 0 },
  tall: { minHeight: 128, paddingVertical: SPACE.md, textAlignVertical: 'top' },
  reveal: { marginRight: -SPACE.md },
  sign: { flexShrink: 0 },
  amount: font(TYPE.amount),
  largeAmount: { ...font(TYPE.money), minHeight: 68 },
  code: { ...font(TYPE.title), ...TABULAR, minHeight: 60, letterSpacing: 8, textAlign: 'center' },
});
