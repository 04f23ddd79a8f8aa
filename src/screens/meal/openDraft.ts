import type { Portion } from '../../domain/model/records';

type Receiver = (portions: readonly Portion[]) => void;

let receivers: readonly Receiver[] = [];

/** Until the returned function is called, this editor takes what is picked for a meal. */
export function receiveIngredients(receiver: Receiver): () => void {
  receivers = [receiver, ...receivers];
  return () => {
    receivers = receivers.filter((other) => other !== receiver);
  };
}

/** Adds to the meal whose editor is under the picker. Nothing is stored. */
export const addToOpenDraft: Receiver = (portions) => receivers[0]?.(portions);
