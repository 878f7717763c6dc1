export type Guarantee = `G${1 | 2 | 3 | 4 | 5 | 6 | 7 | 8}`;

/** The labels are those of docs/sync.md. */
export class GuaranteeViolation extends Error {
  constructor(guarantee: Guarantee, description: string, details: object) {
    super(`${guarantee}: ${description} ${JSON.stringify(details)}`);
    this.name = 'GuaranteeViolation';
  }
}

export function assertGuarantee(
  guarantee: Guarantee,
  condition: unknown,
  violation: string,
  details: object,
): asserts condition {
  if (!condition) {
    throw new GuaranteeViolation(guarantee, violation, details);
  }
}
