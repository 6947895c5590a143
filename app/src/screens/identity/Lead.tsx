import { IconTile, Stack, Text, type IconName } from '../../components/ui';

interface LeadProps {
  title: string;
  message?: string;
  icon?: IconName;
}

/** The heading of a step that has the screen to itself. */
export function Lead({ title, message, icon }: LeadProps) {
  return (
    <Stack gap="lg">
      {icon && <IconTile name={icon} size={56} />}
      <Stack gap="sm">
        <Text variant="title" role="heading" aria-level={1} aria-live="polite">
          {title}
        </Text>
        {message ? <Text tone="subtle">{message}</Text> : null}
      </Stack>
    </Stack>
  );
}
