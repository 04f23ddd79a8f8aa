import { memo, useCallback, useState } from 'react';
import { View } from 'react-native';

import { FIELDS } from '../../domain/forms/fields';
import { KCAL } from '../../domain/measures';
import type { Portion } from '../../domain/records';
import { amountIn, figureOf, gramsText, macrosText } from '../../domain/totals';
import { useTextScale } from '../../hooks/useTextScale';
import { IconButton } from '../Buttons';
import { SwipeToDelete } from '../SwipeToDelete';
import { Tap } from '../Tap';
import { Words } from '../Words';
import { InlineAmount } from './InlineAmount';
import { MacroLine } from './Macros';

export interface RowActions<P> {
  /** Without it, the row shows a delete button instead. */
  onOpen?(portion: P): void;
  onAmount(portion: P, amount: number): Promise<boolean>;
  onDelete(portion: P): void;
}

interface Props<P> {
  portion: P;
  actions: RowActions<P>;
  testID: string;
  /** A quiet remark under the name. */
  remark?: string;
}

const DELETE_ACTION = [{ name: 'delete', label: 'Удалить' }];
const NAME_WIDTH = 130;
const KCAL_CAPTION = (
  <Words kind="tiny" tone="hint">
    {'\nккал'}
  </Words>
);

function Row<P extends Portion & { id: string }>({ portion, actions, testID, remark }: Props<P>) {
  const [editedId, setEditedId] = useState<string>();
  const { name, weightUnknown } = portion;
  const { onOpen, onAmount, onDelete } = actions;
  const remove = useCallback(() => onDelete(portion), [onDelete, portion]);
  const edit = () => setEditedId(portion.id);
  const editing = editedId === portion.id;
  const kcal = figureOf([portion], KCAL);
  const amountName = weightUnknown ? 'Калории' : 'Вес';
  const amount = weightUnknown ? `${kcal} ккал` : gramsText(portion.grams);

  return (
    <SwipeToDelete onDelete={remove}>
      <View
        testID={testID}
        className="flex-row flex-wrap items-center justify-end rounded-entry border border-hair bg-card py-1 pr-2"
      >
        <Tap
          label={[name, macrosText([portion]), remark, `${kcal} ккал`].filter(Boolean).join(', ')}
          accessibilityActions={DELETE_ACTION}
          onAccessibilityAction={remove}
          onPress={onOpen ? () => onOpen(portion) : edit}
          className="shrink grow justify-center gap-0.5 py-0.5 pl-3 pr-1"
          style={{ flexBasis: NAME_WIDTH * useTextScale() }}
        >
          <Words kind="strong" numberOfLines={2}>
            {name}
          </Words>
          <MacroLine portions={[portion]} />
          {remark !== undefined && (
            <Words kind="tiny" tone="hint">
              {remark}
            </Words>
          )}
        </Tap>
        {editing ? (
          <InlineAmount
            key={portion.id}
            label={`${amountName}: ${name}`}
            initial={weightUnknown ? (amountIn(portion, KCAL) ?? 0) : portion.grams}
            rule={weightUnknown ? FIELDS.kcal : FIELDS.grams}
            onSave={(typed) => onAmount(portion, typed)}
            onClose={() => setEditedId(undefined)}
          />
        ) : (
          <View className="flex-row items-center">
            <Tap
              label={`Изменить ${amountName.toLowerCase()}: ${name}, ${amount}`}
              onPress={edit}
              className="min-w-14 justify-center"
            >
              <Words kind="label" className="overflow-hidden rounded-field bg-field p-2 text-center">
                {amount}
              </Words>
            </Tap>
            {!weightUnknown && (
              <Words aria-hidden kind="strong" className="min-w-16 pl-2 pr-1 text-right">
                {kcal}
                {KCAL_CAPTION}
              </Words>
            )}
            {!onOpen && <IconButton icon="delete-outline" label={`Удалить: ${name}`} onPress={remove} />}
          </View>
        )}
      </View>
    </SwipeToDelete>
  );
}

/** An entry of a day, a plan or a meal: name, Б/Ж/У, an amount that edits in place, and calories. */
export const PortionRow = memo(Row) as typeof Row;
