import type { HouseAccount } from '@wealth/domain/api/funding';
import { CURRENCIES } from '@wealth/domain/money';
import { REGION_CODES, REGIONS } from '@wealth/domain/regions';
import { useRead, useWrite } from '../../api/hooks';
import {
  DialogButton,
  Empty,
  Field,
  Form,
  Loaded,
  Notice,
  Page,
  Row,
  SelectField,
  Table,
  type Column,
} from '../../kit';

function AccountForm({ account, close }: { account?: HouseAccount; close: () => void }) {
  const write = useWrite('setHouseAccount', { success: 'Bank account saved.', onDone: close });
  const field = (name: keyof HouseAccount) => ({
    name,
    defaultValue: account?.[name] ?? undefined,
  });
  return (
    <Form
      write={write}
      submitLabel="Save account"
      onCancel={close}
      onSubmit={(form) =>
        write.submit({
          params: {
            region: form.text<HouseAccount['region']>('region'),
            currency: form.text<HouseAccount['currency']>('currency'),
          },
          body: {
            payee: form.text('payee'),
            bankName: form.text('bankName'),
            bankCode: form.text('bankCode'),
            accountNumber: form.text('accountNumber'),
            swift: form.optional('swift'),
            uen: form.optional('uen'),
            abaBank: form.optional('abaBank'),
            abaUserId: form.optional('abaUserId'),
          },
        })
      }
    >
      <Row fields>
        <SelectField label="Region" options={REGION_CODES} {...field('region')} />
        <SelectField label="Currency" options={CURRENCIES} {...field('currency')} />
      </Row>
      <Row fields>
        <Field label="Account name" {...field('payee')} />
        <Field label="Bank" {...field('bankName')} />
      </Row>
      <Row fields>
        <Field label="Bank code or BSB" {...field('bankCode')} />
        <Field label="Account number" {...field('accountNumber')} />
      </Row>
      <Row fields>
        <Field label="SWIFT code" hint="Optional." {...field('swift')} />
        <Field label="UEN" hint="For PayNow in SGD." {...field('uen')} />
      </Row>
      <Row fields>
        <Field
          label="ABA bank letters"
          hint="For Australian payment files."
          {...field('abaBank')}
        />
        <Field label="ABA user id" hint="For Australian payment files." {...field('abaUserId')} />
      </Row>
    </Form>
  );
}

const COLUMNS: Column<HouseAccount>[] = [
  { header: 'Region', cell: (account) => REGIONS[account.region].name },
  { header: 'Currency', cell: (account) => account.currency },
  { header: 'Account name', cell: (account) => account.payee },
  { header: 'Bank', cell: (account) => account.bankName },
  { header: 'Number', cell: (account) => `${account.bankCode} ${account.accountNumber}` },
];

const EDIT_COLUMN: Column<HouseAccount> = {
  header: 'Action',
  kind: 'actions',
  cell: (account) => (
    <DialogButton label="Edit" title="Edit a bank account">
      {(close) => <AccountForm account={account} close={close} />}
    </DialogButton>
  ),
};

export function HouseAccounts() {
  const read = useRead('listHouseAccounts', {});
  return (
    <Page
      title="Our bank accounts"
      description="Investors' deposits go to these accounts, and payments come from them."
      actions={
        read.data?.canEdit && (
          <DialogButton label="Add an account" variant="primary">
            {(close) => <AccountForm close={close} />}
          </DialogButton>
        )
      }
    >
      <Loaded read={read}>
        {({ items, canEdit }) => (
          <>
            {!canEdit && <Notice>A sandbox shows fixed accounts that nobody can pay.</Notice>}
            {items.length === 0 ? (
              <Empty title="No accounts yet">Deposits in a currency open once it has one.</Empty>
            ) : (
              <Table
                label="Our bank accounts"
                items={items}
                columns={canEdit ? [...COLUMNS, EDIT_COLUMN] : COLUMNS}
              />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
