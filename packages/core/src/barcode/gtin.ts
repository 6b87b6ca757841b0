export function checkDigit(body: string): number {
  let total = 0;
  for (let index = 0; index < body.length; index++) {
    total += Number(body[body.length - 1 - index]) * (index % 2 === 0 ? 3 : 1);
  }
  return (10 - (total % 10)) % 10;
}

export const hasValidCheckDigit = (digits: string): boolean =>
  /^\d+$/.test(digits) && checkDigit(digits.slice(0, -1)) === Number(digits.slice(-1));

/** UPC-E drops a run of zeros from a UPC-A; its seventh digit says where. */
function expandUpcE(code: string): string {
  const last = code.charAt(6);
  const check = code.charAt(7);
  if (last <= '2') return `${code.slice(0, 3)}${last}0000${code.slice(3, 6)}${check}`;
  if (last === '3') return `${code.slice(0, 4)}00000${code.slice(4, 6)}${check}`;
  if (last === '4') return `${code.slice(0, 5)}00000${code.charAt(5)}${check}`;
  return `${code.slice(0, 6)}0000${last}${check}`;
}

/**
 * The 14-digit GTINs that a code can stand for. Eight digits may be a valid EAN-8 and a valid
 * UPC-E at once; a camera's `symbology` settles which.
 */
export function gtinsOf(code: string, symbology?: string): string[] {
  if (!/^(\d{8}|\d{12,14})$/.test(code)) return [];
  const forms = symbology === 'upc_e' && code.length === 8 ? [] : [code];
  if (code.length === 8 && code < '2' && symbology !== 'ean8') forms.push(expandUpcE(code));
  return forms.filter(hasValidCheckDigit).map((form) => form.padStart(14, '0'));
}
