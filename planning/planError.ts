/** A refusal whose message is written for the user and shown as it stands. */
export class PlanError extends Error {
  override name = 'PlanError';
}
