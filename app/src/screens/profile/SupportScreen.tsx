import type { SupportRequest } from '@wealth/domain/api/profile';
import { formatInstant } from '@wealth/domain/format';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Chip,
  CopyRow,
  Divider,
  ListCard,
  ListRow,
  Row,
  Screen,
  Section,
  Stack,
  Text,
  TextField,
} from '../../components/ui';
import { useTimeZone } from '../../context/user';
import { useForm, type Form } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { showToast } from '../../services/toast';

function Conversation({ subject, message, answer, createdAt, answeredAt }: SupportRequest) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  return (
    <Card>
      <Row align="flex-start">
        <Stack grow gap="none">
          <Text variant="strong">{subject}</Text>
          <Text variant="caption" tone="subtle">
            {formatInstant(createdAt, timeZone)}
          </Text>
        </Stack>
        <Chip
          tone={answeredAt ? 'gain' : 'caution'}
          label={t(answeredAt ? 'profile.support.answered' : 'profile.support.waiting')}
        />
      </Row>
      <Text tone="subtle">{message}</Text>
      {answeredAt ? (
        <>
          <Divider />
          <Text variant="label" tone="action">
            {t('profile.support.answer', { time: formatInstant(answeredAt, timeZone) })}
          </Text>
          <Text selectable>{answer}</Text>
        </>
      ) : null}
    </Card>
  );
}

type Message = { subject: string; message: string };

function ContactForm({ form }: { form: Form<'contactSupport', Message> }) {
  const { t } = useTranslation();

  async function send(): Promise<void> {
    if (!(await form.submit())) return;
    form.reset();
    showToast(t('profile.support.sent'));
  }

  return (
    <Section title={t('profile.support.write')}>
      <TextField label={t('profile.support.subject')} {...form.field('subject')} />
      <TextField
        multiline
        label={t('profile.support.message')}
        hint={t('profile.support.messageHint')}
        {...form.field('message')}
      />
      <Button label={t('profile.support.send')} busy={form.isSending} onPress={send} />
    </Section>
  );
}

export function SupportScreen() {
  const { t } = useTranslation();
  const support = useRead('getSupport', {});
  const form = useForm('contactSupport', { subject: '', message: '' });
  return (
    <Screen title={t('profile.support.title')} read={support} unsaved={form.isDirty}>
      {({ entityName, supportHours, supportEmail, requests }) => (
        <>
          <ListCard>
            <ListRow icon="headset-outline" title={entityName} subtitle={supportHours} />
            {supportEmail ? (
              <CopyRow label={t('profile.support.email')} value={supportEmail} />
            ) : null}
          </ListCard>
          <ContactForm form={form} />
          {requests.length > 0 && (
            <Section title={t('profile.support.history')}>
              {requests.map((request) => (
                <Conversation key={request.id} {...request} />
              ))}
            </Section>
          )}
        </>
      )}
    </Screen>
  );
}
