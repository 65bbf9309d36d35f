import type { PageSetup } from '@/ports/print';

const A4: PageSetup = { width: 595, height: 842, margin: 32 };
const LETTER: PageSetup = { width: 612, height: 792, margin: 32 };
const LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

/** `region` is an ISO 3166 code. */
export function paperFor(region: string | null | undefined): PageSetup {
  return region && LETTER_REGIONS.has(region) ? LETTER : A4;
}
