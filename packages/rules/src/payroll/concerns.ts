/** What a coordinator should look at before approving a run, most pressing first. */
export const concerns = [
  'noBank',
  'newBank',
  'earlierJobRefund',
  'flagged',
  'autoApproved',
  'topUp',
  'adjusted',
  'owing',
  'noStarter',
] as const;
export type Concern = (typeof concerns)[number];

// A pay line stores its concerns as bits, so a concern keeps its number for good.
export const concernBits: Record<Concern, number> = {
  noBank: 1,
  newBank: 2,
  flagged: 4,
  autoApproved: 8,
  topUp: 16,
  adjusted: 32,
  owing: 64,
  noStarter: 128,
  earlierJobRefund: 256,
};

export function packConcerns(found: Record<Concern, boolean>): number {
  return concerns.reduce(
    (bits, concern) => (found[concern] ? bits | concernBits[concern] : bits),
    0,
  );
}

export function unpackConcerns(bits: number): Concern[] {
  return concerns.filter((concern) => bits & concernBits[concern]);
}
