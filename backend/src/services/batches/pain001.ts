import { XMLBuilder } from 'fast-xml-parser';
import { tidy } from '../../files/text';
import { endToEndId, type PaymentOrder } from './paymentOrder';

const builder = new XMLBuilder({ ignoreAttributes: false, format: true });

/** Any script may be used, but XML has no way to hold a non-character. */
function text(value: string): string {
  return [...tidy(value.replace(/\p{Noncharacter_Code_Point}/gu, ''))].slice(0, 140).join('');
}

/** None of our regions has IBANs. */
function account(number: string) {
  return { Id: { Othr: { Id: number } } };
}

function bank(code: string, swift?: string | null) {
  return { FinInstnId: { ...(swift && { BIC: swift }), ClrSysMmbId: { MmbId: code } } };
}

/** pain.001.001.03, the version that banks most widely take. */
export function writePain001(order: PaymentOrder): string {
  const { from, payments } = order;
  const control = { NbOfTxs: payments.length, CtrlSum: order.total };
  return builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    Document: {
      '@_xmlns': 'urn:iso:std:iso:20022:tech:xsd:pain.001.001.03',
      CstmrCdtTrfInitn: {
        GrpHdr: {
          MsgId: order.name,
          CreDtTm: `${order.createdAt.slice(0, 19)}Z`,
          ...control,
          InitgPty: { Nm: text(from.payee) },
        },
        PmtInf: {
          PmtInfId: order.name,
          PmtMtd: 'TRF',
          ...control,
          ReqdExctnDt: order.payOn,
          Dbtr: { Nm: text(from.payee) },
          DbtrAcct: { ...account(from.accountNumber), Ccy: order.currency },
          DbtrAgt: bank(from.bankCode, from.swift),
          ChrgBr: 'DEBT',
          CdtTrfTxInf: payments.map((payment) => ({
            PmtId: { EndToEndId: endToEndId(payment.id) },
            Amt: { InstdAmt: { '@_Ccy': order.currency, '#text': payment.amount } },
            CdtrAgt: bank(payment.bankCode),
            Cdtr: { Nm: text(payment.holderName) },
            CdtrAcct: account(payment.accountNumber),
            RmtInf: { Ustrd: text(payment.reference) },
          })),
        },
      },
    },
  });
}
