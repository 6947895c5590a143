import { Switch } from 'react-native';
import { useTheme } from '../../context/theme';
import { ListRow } from './Rows';

interface ToggleProps {
  label: string;
  description?: string;
  value: boolean | undefined;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function Toggle({ label, description, value, onChange, disabled }: ToggleProps) {
  const { colors } = useTheme();
  const webThumb = { activeThumbColor: colors.onAction };
  return (
    <ListRow
      title={label}
      subtitle={description}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.subtleText, true: colors.actionFill }}
          thumbColor={colors.onAction}
          {...webThumb}
        />
      }
    />
  );
}
