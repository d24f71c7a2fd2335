import { parse, validOutcode } from 'postcode';

export interface ParsedPostcode {
  /** In capitals, with one space: `LS1 4AP`, `LS1 4`, `LS1` or `LS`. */
  postcode: string;
  /** The sector, district and area that hold it, smallest first. */
  regions: string[];
  isFull?: true;
}

function regionsOf(outcode: string): string[] {
  return [outcode, outcode.replace(/\d.*/, '')];
}

/** Reads a full postcode, a sector, a district or an area, whatever its case and spacing. */
export function parsePostcode(text: string): ParsedPostcode | null {
  const spaced = text.toUpperCase().trim().replace(/\s+/g, ' ');
  const compact = spaced.replaceAll(' ', '');

  const full = parse(compact);
  if (full.valid)
    return {
      postcode: full.postcode,
      regions: [full.sector, ...regionsOf(full.outcode)],
      isFull: true,
    };

  // Only the space tells the sector `LS1 4` from the district `LS14`.
  const [, outcode = '', sector] =
    /^(\S+) (\d)[A-Z]?$/.exec(spaced) ?? /^([A-Z]+\d[A-Z\d])(\d)[A-Z]?$/.exec(compact) ?? [];
  if (validOutcode(outcode)) {
    const postcode = `${outcode} ${sector}`;
    return { postcode, regions: [postcode, ...regionsOf(outcode)] };
  }

  if (validOutcode(compact)) return { postcode: compact, regions: regionsOf(compact) };
  return /^[A-Z]{1,2}$/.test(compact) ? { postcode: compact, regions: [compact] } : null;
}
