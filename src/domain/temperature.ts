export type TempUnit = 'C' | 'F';

/** A little beyond the coldest and hottest air ever measured. */
export const PLAUSIBLE_TEMP_C = { min: -90, max: 60 };

/** Adding 0 turns -0 into 0. */
export const wholeDegrees = (tempC: number, unit: TempUnit): number =>
  Math.round(unit === 'C' ? tempC : (tempC * 9) / 5 + 32) + 0;

/** Reads degrees as people type them ("21", "−3,5", "70°") into °C. Blank is null. */
export function parseTemperature(text: string, unit: TempUnit): number | null | 'invalid' {
  const typed = text.normalize('NFKC').replace(/[\s°]/g, '').replace(/[−–]/, '-').replace(',', '.');
  if (typed === '') return null;
  if (!/^[-+]?\d+(\.\d+)?$/.test(typed)) return 'invalid';
  const tempC = unit === 'C' ? Number(typed) : ((Number(typed) - 32) * 5) / 9;
  if (tempC < PLAUSIBLE_TEMP_C.min || tempC > PLAUSIBLE_TEMP_C.max) return 'invalid';
  return Math.round(tempC * 10) / 10 + 0;
}
