import type { Day } from '../days';

export interface PayNowRequest {
  uen: string;
  name: string;
  amount: string;
  reference: string;
  expiresOn: Day;
}

const MAX_NAME_LENGTH = 25;

/** CRC-16/CCITT-FALSE of ASCII text, as four hex digits. */
export function crc16(text: string): string {
  let crc = 0xffff;
  for (const character of text) {
    crc ^= character.charCodeAt(0) << 8;
    for (let bit = 0; bit < 8; bit += 1) crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}

function field(tag: string, ...parts: string[]): string {
  const value = parts.join('');
  return tag + String(value.length).padStart(2, '0') + value;
}

/** The text of a PayNow QR code for a fixed amount in SGD. */
export function payNowPayload({ uen, name, amount, reference, expiresOn }: PayNowRequest): string {
  const unchecked = [
    field('00', '01'),
    field('01', '12'),
    field(
      '26',
      field('00', 'SG.PAYNOW'),
      field('01', '2'),
      field('02', uen),
      field('03', '0'),
      field('04', expiresOn.replaceAll('-', '')),
    ),
    field('52', '0000'),
    field('53', '702'),
    field('54', amount),
    field('58', 'SG'),
    field(
      '59',
      name
        .normalize('NFKD')
        .replace(/[^ -~]/g, '')
        .slice(0, MAX_NAME_LENGTH)
        .trim(),
    ),
    field('60', 'Singapore'),
    field('62', field('01', reference)),
    '6304',
  ].join('');
  return unchecked + crc16(unchecked);
}
