import { REGION_CODES, REGIONS, type Region } from '@wealth/domain/regions';
import type { Settings } from '@wealth/domain/settings';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../api/hooks';
import { Card, Field, Form, Loaded, Page, Row, type FormValues } from '../../kit';

function perRegion<Value>(read: (region: Region) => Value): Record<Region, Value> {
  return { SG: read('SG'), HK: read('HK'), AU: read('AU') };
}

/** A blank field is not zero. */
function wholeNumber(form: FormValues, name: string): number {
  return Number(form.optional(name));
}

interface GroupProps {
  title: string;
  read: (form: FormValues) => Partial<Settings>;
  children: ReactNode;
}

/** Each group saves only its own settings. */
function Group({ title, read, children }: GroupProps) {
  const write = useWrite('updateSettings', { success: `${title} saved.` });
  return (
    <Card title={title}>
      <Form
        write={write}
        submitLabel={`Save ${title.toLowerCase()}`}
        onSubmit={(form) => write.submit({ body: read(form) })}
      >
        <Row fields>{children}</Row>
      </Form>
    </Card>
  );
}

function Groups({ settings }: { settings: Settings }) {
  const figure = (name: string, label: string, value: string | number, hint?: string) => (
    <Field key={name} inputMode="decimal" defaultValue={value} {...{ name, label, hint }} />
  );
  return (
    <>
      <Group
        title="Trading fees"
        read={(form) => ({
          freeUsTradesPerMonth: wholeNumber(form, 'freeUsTradesPerMonth'),
          usFlatFee: form.text('usFlatFee'),
          sgMinimumFee: form.text('sgMinimumFee'),
        })}
      >
        {figure('freeUsTradesPerMonth', 'Free US trades a month', settings.freeUsTradesPerMonth)}
        {figure('usFlatFee', 'US fee after those (US$)', settings.usFlatFee)}
        {figure('sgMinimumFee', 'Minimum SG fee (S$)', settings.sgMinimumFee)}
      </Group>
      <Group
        title="Thresholds"
        read={(form) => ({
          minimumPayout: form.text('minimumPayout'),
          secondApprovalAbove: form.text('secondApprovalAbove'),
          closeJumpHoldPct: form.text('closeJumpHoldPct'),
        })}
      >
        {figure(
          'minimumPayout',
          'Smallest income payout',
          settings.minimumPayout,
          'Less than this carries forward.',
        )}
        {figure(
          'secondApprovalAbove',
          'Second approver above',
          settings.secondApprovalAbove,
          'For the total of a payment batch.',
        )}
        {figure(
          'closeJumpHoldPct',
          'Hold a close that moves over (%)',
          settings.closeJumpHoldPct,
          'Staff review it before it is used.',
        )}
      </Group>
      <Group
        title="Tax withheld"
        read={(form) => ({
          usDividendTaxPct: perRegion((region) => form.text(`usDividendTaxPct.${region}`)),
        })}
      >
        {REGION_CODES.map((region) =>
          figure(
            `usDividendTaxPct.${region}`,
            `US dividends, ${REGIONS[region].name} (%)`,
            settings.usDividendTaxPct[region],
          ),
        )}
      </Group>
      <Group
        title="Data retention"
        read={(form) => ({
          retentionYears: perRegion((region) => wholeNumber(form, `retentionYears.${region}`)),
        })}
      >
        {REGION_CODES.map((region) =>
          figure(
            `retentionYears.${region}`,
            `Years until the purge, ${REGIONS[region].name}`,
            settings.retentionYears[region],
          ),
        )}
      </Group>
      <Group
        title="Entities and support"
        read={(form) => ({
          entity: perRegion((region) => ({
            name: form.text(`entity.${region}.name`),
            supportEmail: form.text(`entity.${region}.supportEmail`),
            supportHours: form.text(`entity.${region}.supportHours`),
            protectionNotice: form.text(`entity.${region}.protectionNotice`),
          })),
        })}
      >
        {REGION_CODES.map((region) => {
          const text = (key: keyof Settings['entity'][Region]) => ({
            name: `entity.${region}.${key}`,
            defaultValue: settings.entity[region][key],
          });
          return (
            <div key={region} className="stack" role="group" aria-label={REGIONS[region].name}>
              <strong>{REGIONS[region].name}</strong>
              <Field label="Entity" {...text('name')} />
              <Field label="Support email (optional)" {...text('supportEmail')} />
              <Field multiline rows={2} label="Support hours" {...text('supportHours')} />
              <Field multiline label="Protection notice" {...text('protectionNotice')} />
            </div>
          );
        })}
      </Group>
    </>
  );
}

export function SettingsPage() {
  const read = useRead('getSettings', {});
  return (
    <Page
      title="Settings"
      description="A change applies from now on, and never to what is already booked."
    >
      <Loaded read={read}>{(settings) => <Groups settings={settings} />}</Loaded>
    </Page>
  );
}
