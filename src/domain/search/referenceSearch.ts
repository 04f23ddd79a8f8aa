import { matchesInOrder, searchText } from './matching';
import { once } from '../lib/objects';
import { referenceFoods, type ReferenceFood } from '../reference/reference';

const searchable = once(() =>
  referenceFoods().map((food) => ({ ...food, text: searchText(`${food.name} ${food.synonyms}`) })),
);

/** The reference's matches, the commonest first. An empty query finds nothing. */
export const searchReference = (query: string): ReferenceFood[] =>
  searchText(query).trim() === '' ? [] : matchesInOrder(searchable(), query);
