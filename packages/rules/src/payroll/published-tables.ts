import type { TaxBand, TaxTable } from './tax-year';

function bandsOf(...bands: [percent: number, upToPounds?: number][]): TaxBand[] {
  return bands.map(([percent, upToPounds]) => ({
    percent,
    upToPence: upToPounds ? upToPounds * 100 : null,
  }));
}

const UK_BANDS = bandsOf([20, 37_700], [40, 125_140], [45]);
const UPPER_SCOTTISH_BANDS = bandsOf([21, 31_092], [42, 62_430], [45, 125_140], [48]);

const from2025: TaxTable = {
  year: 2025,
  standardCode: 1257,
  bands: {
    uk: UK_BANDS,
    wales: UK_BANDS,
    scotland: [...bandsOf([19, 2827], [20, 14_921]), ...UPPER_SCOTTISH_BANDS],
  },
  nationalInsurance: {
    lowerLimitPence: 125_00,
    secondaryThresholdPence: 96_00,
    primaryThresholdPence: 242_00,
    upperLimitPence: 967_00,
    mainPercent: 8,
    upperPercent: 2,
    employerPercent: 15,
  },
  loans: {
    plan1: 26_065_00,
    plan2: 28_470_00,
    plan4: 32_745_00,
    plan5: null,
    postgraduate: 21_000_00,
  },
  pension: { triggerPence: 192_00, lowerPence: 120_00, upperPence: 967_00 },
};

const from2026: TaxTable = {
  ...from2025,
  year: 2026,
  bands: {
    ...from2025.bands,
    scotland: [...bandsOf([19, 3967], [20, 16_956]), ...UPPER_SCOTTISH_BANDS],
  },
  nationalInsurance: { ...from2025.nationalInsurance, lowerLimitPence: 129_00 },
  loans: {
    plan1: 26_900_00,
    plan2: 29_385_00,
    plan4: 33_795_00,
    plan5: 25_000_00,
    postgraduate: 21_000_00,
  },
};

export const FIRST_TAX_YEAR = from2025.year;

/** Newest first. A coordinator can add a year, or correct one, without a release. */
export const publishedTables: TaxTable[] = [from2026, from2025];
