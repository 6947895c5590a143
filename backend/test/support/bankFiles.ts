/** A statement in Westpac's layout. Each line is `[day, signed amount, text]`. */
export function csvStatement(lines, openingBalance = 0) {
  let cents = Math.round(openingBalance * 100);
  const rows = lines.map(([day, amount, text]) => {
    cents += Math.round(amount * 100);
    const sides = amount.startsWith('-') ? `${amount.slice(1)},` : `,${amount}`;
    const date = day.split('-').reverse().join('/');
    return `032000123456,${date},"${text}",${sides},${(cents / 100).toFixed(2)},OTHER,\r\n`;
  });
  return `Bank Account,Date,Narrative,Debit Amount,Credit Amount,Balance,Categories,Serial\r\n${rows.join('')}`;
}

export function camtEntry({
  day,
  amount,
  currency = 'SGD',
  text = '',
  payer,
  reversal,
  id,
  details,
}) {
  const party = payer ? `<RltdPties><Dbtr><Nm>${payer}</Nm></Dbtr></RltdPties>` : '';
  return `<Ntry>
<Amt Ccy="${currency}">${amount.replace('-', '')}</Amt>
<CdtDbtInd>${amount.startsWith('-') ? 'DBIT' : 'CRDT'}</CdtDbtInd>
<RvslInd>${!!reversal}</RvslInd><Sts>BOOK</Sts><BookgDt><Dt>${day}</Dt></BookgDt>
${id ? `<AcctSvcrRef>${id}</AcctSvcrRef>` : ''}
<NtryDtls>${details ?? `<TxDtls>${party}<RmtInf><Ustrd>${text}</Ustrd></RmtInf></TxDtls>`}</NtryDtls>
</Ntry>`;
}

export function camtStatement(entries, closing = null) {
  const balance = closing
    ? `<Bal><Tp><CdOrPrtry><Cd>CLBD</Cd></CdOrPrtry></Tp><Amt Ccy="${closing.currency}">${closing.amount}</Amt><CdtDbtInd>CRDT</CdtDbtInd><Dt><Dt>${closing.day}</Dt></Dt></Bal>`
    : '';
  return `<?xml version="1.0" encoding="UTF-8"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.02"><BkToCstmrStmt><Stmt>
<Acct><Id><Othr><Id>0012345678</Id></Othr></Id></Acct>${balance}
${entries.map(camtEntry).join('\n')}
</Stmt></BkToCstmrStmt></Document>
`;
}

export const AWKWARD_NAMES = [
  '=SUM(A1) <b> & "Co"',
  '陈大文',
  'Zoë O’Brien\r\n\uFFFF',
  '𠀀'.repeat(150),
];

/** An order with one payment of 19.99 to each name. */
export function paymentOrder(names) {
  return {
    name: 'AU-AUD-000012',
    createdAt: '2027-01-06T02:00:00.000Z',
    payOn: '2027-01-07',
    currency: 'AUD',
    total: ((names.length * 1999) / 100).toFixed(2),
    from: {
      payee: 'Wealth & Co',
      bankCode: '062000',
      accountNumber: '00112233',
      swift: 'CTBAAU2S',
      abaBank: 'CBA',
      abaUserId: '301500',
    },
    payments: names.map((holderName) => ({
      id: '0b9f6c1e-52a7-4d0c-9a35-7e1d2c3b4a59',
      amount: '19.99',
      reference: 'ACDE346799',
      holderName,
      bankCode: '012003',
      accountNumber: '004567',
    })),
  };
}
