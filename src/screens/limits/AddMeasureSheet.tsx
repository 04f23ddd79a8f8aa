import { Chip } from '../../components/Buttons';
import { Sheet } from '../../components/sheet/Sheet';
import { closeSheet } from '../../components/sheet/SheetHost';
import { Heading } from '../../components/Title';
import { Wrap } from '../../components/Wrap';
import type { Measure } from '../../domain/model/measures';
import type { ReferenceNutrient } from '../../domain/model/referenceNutrients';
import { untrackedNutrients } from '../../domain/model/untrackedNutrients';
import { useNutrients } from '../../hooks/useDiary';
import { trackNutrient } from '../nutrients/trackNutrient';

interface Props {
  /** The diary's measures that have no fields yet. */
  measures: readonly Measure[];
  onAdd(measureId: string): void;
}

/** Picks one more measure to limit. One of the reference's becomes a tracked nutrient on the way. */
export function AddMeasureSheet({ measures, onAdd }: Props) {
  const untracked = untrackedNutrients(useNutrients());

  function add({ id }: Measure) {
    closeSheet();
    onAdd(id);
  }

  async function track(nutrient: ReferenceNutrient) {
    closeSheet();
    const id = await trackNutrient(nutrient);
    if (id) onAdd(id);
  }

  return (
    <Sheet title="Добавить показатель">
      <Wrap>
        {measures.map((measure) => (
          <Chip key={measure.id} text={measure.name} onPress={() => add(measure)} />
        ))}
      </Wrap>
      {untracked.length > 0 && <Heading>Начать учитывать</Heading>}
      <Wrap>
        {untracked.map((nutrient) => (
          <Chip key={nutrient.key} text={nutrient.name} onPress={() => track(nutrient)} />
        ))}
      </Wrap>
    </Sheet>
  );
}
