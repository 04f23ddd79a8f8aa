import { addNutrient } from '../../domain/commands/nutrients';
import type { Unit } from '../../domain/model/records';
import { newId } from '../../services/ids';
import { perform } from '../../state/perform';
import { offerToFill } from '../food/offerToFill';

/** Adds a nutrient, and then offers to fill it in the diary. Returns its id, or nothing if it was not stored. */
export async function trackNutrient({ name, unit }: { name: string; unit: Unit }): Promise<string | undefined> {
  const id = newId();
  if (!(await perform(addNutrient(name, unit, id)))) return undefined;
  void offerToFill({ measureIds: [id] }, [name]);
  return id;
}
