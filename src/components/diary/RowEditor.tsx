import { InlineAmount } from './InlineAmount';
import { amountFieldText, readAmount } from '../../domain/forms/amountForm';
import { withCalories } from '../../domain/forms/caloriesForm';
import { toShortFieldText } from '../../domain/lib/numbers';
import { KCAL } from '../../domain/model/measures';
import type { Amount, Portion } from '../../domain/model/records';
import { amountIn } from '../../domain/nutrition/totals';
import { COUNT_UNITS } from '../../domain/text/labels';

export interface EditActions<P> {
  onAmount(portion: P, amount: Amount): Promise<boolean>;
  /** For an entry with no weight, whose calories are edited instead. */
  onValues?(portion: P, values: Portion): Promise<boolean>;
}

interface Props<P> {
  portion: P;
  actions: EditActions<P>;
  onClose(): void;
}

/** A row's amount as a field, or its calories where it has no weight. */
export function RowEditor<P extends Portion>({ portion, actions, onClose }: Props<P>) {
  const { name, unit, weightUnknown } = portion;
  const { onValues } = actions;
  if (weightUnknown && onValues) {
    return (
      <InlineAmount
        label={`Калории: ${name}`}
        storedText={toShortFieldText(amountIn(portion, KCAL))}
        read={(text) => withCalories(portion, text)}
        onSave={(values) => onValues(portion, values)}
        onClose={onClose}
      />
    );
  }
  return (
    <InlineAmount
      label={`${unit ? COUNT_UNITS[unit.kind].plural : 'Вес'}: ${name}`}
      storedText={amountFieldText(portion)}
      read={(text) => readAmount(text, unit)}
      onSave={(amount) => actions.onAmount(portion, amount)}
      onClose={onClose}
    />
  );
}
