import { useTranslation } from 'react-i18next';
import { Card, Divider, Loaded, Row, Section, Stack, Text } from '../../components/ui';
import { useRead } from '../../hooks/useRead';
import { useAppNavigation } from '../../navigation/actions';
import { headlineOf } from './headline';
import { CertaintyChip, FailedPayoutBanner, IncomeFacts } from './IncomeFacts';

/** The income section of an Income portfolio's screen. */
export function IncomeCard({ portfolioId: id }: { portfolioId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const open = (): void => navigation.navigate('Income', { id });
  return (
    <Section title={t('income.title')} action={{ label: t('income.summary.open'), onPress: open }}>
      <Loaded read={useRead('getIncome', { id })} skeleton={[200]}>
        {(income) => {
          const { caption, figure, note, certainty } = headlineOf(income, t);
          return (
            <>
              <FailedPayoutBanner income={income} />
              <Card onPress={open}>
                <Stack gap="xs">
                  <Text variant="label" tone="subtle">
                    {caption}
                  </Text>
                  <Row wrap>
                    <Text variant="title">{figure}</Text>
                    <CertaintyChip certainty={certainty} />
                  </Row>
                  {note ? (
                    <Text variant="caption" tone="subtle">
                      {note}
                    </Text>
                  ) : null}
                </Stack>
                <Divider />
                <IncomeFacts income={income} />
              </Card>
            </>
          );
        }}
      </Loaded>
    </Section>
  );
}
