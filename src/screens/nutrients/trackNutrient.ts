import { addNutrient } from '../../domain/commands/nutrients';
import type { Unit } from '../../domain/model/records';
import { referenceKeyFor } from '../../domain/model/referenceNutrients';
import { newId } from '../../services/ids';
import { perform } from '../../state/perform';
import { offerToFill } from '../food/offerToFill';

/** Adds a nutrient and, if the reference knows it, offers to fill it in. Returns its id once it is stored. */
export async function trackNutrient({ name, unit }: { name: string; unit: Unit }): Promise<string | undefined> {
  const id = newId();
  if (!(await perform(addNutrient(name, unit, id)))) return undefined;
  if (referenceKeyFor(name, unit)) void offerToFill({ measureIds: [id] });
  return id;
}
