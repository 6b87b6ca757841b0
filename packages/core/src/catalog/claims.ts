import { barcodeKeys } from '../barcode/index.ts';

/** A UPC-E that drops its zeros in a way that GS1 does not assign. */
const IRREGULAR_UPC_E = /^[01](?:\d\d[0-2]\d\d3|\d{3}0\d4|\d{4}0[5-9])\d$/;

/**
 * The keys by which a barcode belongs to one product of a branch. Local labels such as 09901207 and
 * 09901237 expand to the same GTIN, yet they are different bars on different goods.
 */
export function claimedKeys(code: string): string[] {
  return IRREGULAR_UPC_E.test(code) ? [code.padStart(14, '0')] : barcodeKeys(code);
}
