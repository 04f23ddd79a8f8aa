/** An expected "no". Its message is Russian and is shown to the user as it is. */
export class Refusal extends Error {}

export function refuse(message: string): never {
  throw new Refusal(message);
}

export const messageOf = (error: unknown, otherwise: string): string =>
  error instanceof Refusal ? error.message : otherwise;
