import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Field } from '../../components/form/Field';
import { ErrorText } from '../../components/Note';
import { limitKey, SIDES } from '../../domain/forms/limitsForm';
import type { Measure } from '../../domain/model/measures';
import type { Scope } from '../../domain/nutrition/limitCells';
import type { Form } from '../../hooks/useForm';
import { useTextScale } from '../../hooks/useTextScale';

const SIDE_NAMES = { min: 'минимум', max: 'максимум' };
const PLACEHOLDERS = { min: 'мин.', max: 'макс.' };

interface Props {
  form: Form;
  scope: Scope;
  measures: readonly Measure[];
  /** Starts each field's label, where the screen has another set of these fields. */
  owner?: string;
  /** The measure that was just added, whose maximum takes the focus. */
  addedId?: string;
}

/** A minimum and a maximum for each measure. */
export function LimitFields({ form, scope, measures, owner, addedId }: Props) {
  const scale = useTextScale();
  const field = form.fields(measures.flatMap(({ id }) => SIDES.map((side) => limitKey(scope, id, side))));
  return measures.map((measure) => {
    const pair = SIDES.map((side) => ({ side, ...field(limitKey(scope, measure.id, side)) }));
    return (
      <View key={measure.id} className="gap-1">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View aria-hidden className="shrink grow" style={{ flexBasis: 84 * scale }}>
            <AppText kind="label" tone="soft">{`${measure.name},\u00a0${measure.unit}`}</AppText>
          </View>
          <View className="shrink grow flex-row gap-2" style={{ flexBasis: 160 * scale }}>
            {pair.map(({ side, error, ...props }) => (
              <Field
                key={side}
                numeric
                share={1}
                caption=""
                label={`${owner ? `${owner}. ` : ''}${measure.name}, ${SIDE_NAMES[side]}`}
                placeholder={PLACEHOLDERS[side]}
                autoFocus={measure.id === addedId && side === 'max'}
                invalid={!!error}
                {...props}
              />
            ))}
          </View>
        </View>
        <ErrorText>{pair.find(({ error }) => error)?.error}</ErrorText>
      </View>
    );
  });
}
