export type QrContent =
  | { kind: 'machinePay'; token: string }
  | { kind: 'memberCard'; memberNo: string; token: string }
  | { kind: 'stall'; lotId: string; stallNo: string }
  | { kind: 'shop'; shopId: string; amountYen: number | null }
  | { kind: 'ticket'; ticketCode: string };

/**
 * Codes that a phone displays use only the QR alphanumeric set, which keeps their modules large.
 * Printed codes are komadome:// links, so that the system camera opens the app too.
 */
export function formatQrPayload(content: QrContent): string {
  switch (content.kind) {
    case 'machinePay':
      return `KMD1:P:${content.token}`;
    case 'memberCard':
      return `KMD1:M:${content.memberNo}:${content.token}`;
    case 'stall':
      return `komadome://stall/${content.lotId}/${content.stallNo}`;
    case 'shop':
      return `komadome://shop/${content.shopId}${content.amountYen === null ? '' : `/${content.amountYen}`}`;
    case 'ticket':
      return `komadome://ticket/${content.ticketCode}`;
  }
}

const PAYLOAD_PARSERS: [
  RegExp,
  (first: string, second: string) => QrContent,
][] = [
  [/^KMD1:P:([0-9A-Z]{1,64})$/, (token) => ({ kind: 'machinePay', token })],
  [
    /^KMD1:M:(\d{12}):([0-9A-Z]{1,64})$/,
    (memberNo, token) => ({ kind: 'memberCard', memberNo, token }),
  ],
  [
    /^komadome:\/\/stall\/([A-Za-z0-9][\w.-]{0,63})\/(\d{1,4})$/,
    (lotId, digits) => ({
      kind: 'stall',
      lotId,
      stallNo: String(Number(digits)),
    }),
  ],
  [
    /^komadome:\/\/shop\/([A-Za-z0-9][\w.-]{0,63})(?:\/(\d{1,9}))?$/,
    (shopId, amount) => ({
      kind: 'shop',
      shopId,
      amountYen: amount ? Number(amount) : null,
    }),
  ],
  [
    /^komadome:\/\/ticket\/([0-9A-Z]{1,64})$/,
    (ticketCode) => ({ kind: 'ticket', ticketCode }),
  ],
];

/** Returns null for any code that is not Komadome's. Ignores the line ending that a reader appends. */
export function parseQrPayload(payload: string): QrContent | null {
  for (const [pattern, createContent] of PAYLOAD_PARSERS) {
    const match = pattern.exec(payload.trim());
    if (match) {
      return createContent(match[1] ?? '', match[2] ?? '');
    }
  }
  return null;
}
