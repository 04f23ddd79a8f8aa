import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { MacroLine } from './Macros';
import { RowEditor, type EditActions } from './RowEditor';
import { KCAL, type Measure } from '../../domain/model/measures';
import type { Portion } from '../../domain/model/records';
import {
  figureOf,
  gramsText,
  macroFigures,
  macrosText,
  quantityText,
  watchedTexts,
  type MacroFigures,
} from '../../domain/text/portionText';
import { useStable } from '../../hooks/useStable';
import { useTextScale } from '../../hooks/useTextScale';
import { AppText } from '../AppText';
import { IconButton } from '../Buttons';
import { SwipeToDelete } from '../SwipeToDelete';
import { Touchable } from '../Touchable';

export interface RowActions<P> extends EditActions<P> {
  /** Without it, the row shows a delete button instead. */
  onOpen?(portion: P): void;
  onDelete(portion: P): void;
}

interface Props<P> {
  portion: P;
  actions: RowActions<P>;
  testID: string;
  /** A quiet remark under the name. */
  remark?: string;
  /** Limited nutrients to show beside Б/Ж/У. */
  watched?: readonly Measure[];
}

const DELETE_ACTION = [{ name: 'delete', label: 'Удалить' }];
const NAME_WIDTH = 130;
const KCAL_CAPTION = (
  <AppText kind="tiny" tone="hint">
    {'\nккал'}
  </AppText>
);

/** Plain values only, so that a row which looks the same on another day is not drawn again. */
interface FaceProps extends MacroFigures {
  testID: string;
  name: string;
  known: string;
  unknown: string;
  remark?: string;
  kcal: string;
  /** Absent where the weight is unknown. */
  grams?: string;
  /** «2 шт.», where it was counted. */
  count?: string;
  /** Takes the place of the figures. */
  editor?: ReactNode;
  onOpen?(): void;
  onEdit(): void;
  onDelete(): void;
}

const Face = memo(function Face({
  testID,
  name,
  remark,
  kcal,
  grams,
  count,
  editor,
  onOpen,
  onEdit,
  onDelete,
  ...macros
}: FaceProps) {
  const nameWidth = { flexBasis: NAME_WIDTH * useTextScale() };
  const amount = count ?? grams ?? `${kcal} ккал`;
  return (
    <SwipeToDelete onDelete={onDelete}>
      <View
        testID={testID}
        className="flex-row flex-wrap items-center justify-end rounded-entry border border-hair bg-card py-1 pr-2"
      >
        <Touchable
          label={[name, macrosText(macros), macros.known, macros.unknown, remark, `${kcal} ккал`]
            .filter(Boolean)
            .join(', ')}
          accessibilityActions={DELETE_ACTION}
          onAccessibilityAction={onDelete}
          onPress={onOpen ?? onEdit}
          className="shrink grow justify-center gap-0.5 py-0.5 pl-3 pr-1"
          style={nameWidth}
        >
          <AppText kind="strong" numberOfLines={2}>
            {name}
          </AppText>
          <MacroLine {...macros} />
          {remark !== undefined && (
            <AppText kind="tiny" tone="hint">
              {remark}
            </AppText>
          )}
        </Touchable>
        {editor ?? (
          <View className="flex-row items-center">
            <Touchable
              label={`Изменить ${grams ? 'вес' : 'калории'}: ${name}, ${amount}${count ? `, ${grams}` : ''}`}
              onPress={onEdit}
              className="min-w-14 justify-center"
            >
              <View className={`items-center rounded-field bg-field px-2 ${count ? 'py-1' : 'py-2'}`}>
                <AppText kind="label">{amount}</AppText>
                {count && (
                  <AppText kind="tiny" tone="hint">
                    {grams}
                  </AppText>
                )}
              </View>
            </Touchable>
            {grams !== undefined && (
              <AppText aria-hidden kind="strong" className="min-w-16 pl-2 pr-1 text-right">
                {kcal}
                {KCAL_CAPTION}
              </AppText>
            )}
            {!onOpen && <IconButton icon="delete-outline" label={`Удалить: ${name}`} onPress={onDelete} />}
          </View>
        )}
      </View>
    </SwipeToDelete>
  );
});

/** An entry of a day, a plan or a meal: name, Б/Ж/У, an amount that edits in place, and calories. */
export function PortionRow<P extends Portion & { id: string }>({
  portion,
  actions,
  testID,
  remark,
  watched = [],
}: Props<P>) {
  const [editedId, setEditedId] = useState<string>();
  const { id, name, grams, unit, weightUnknown } = portion;
  const open = useStable(() => actions.onOpen?.(portion));
  const edit = useStable(() => setEditedId(id));
  const remove = useStable(() => actions.onDelete(portion));
  const editor = editedId === id && (
    <RowEditor key={id} portion={portion} actions={actions} onClose={() => setEditedId(undefined)} />
  );
  return (
    <Face
      testID={testID}
      name={name}
      {...macroFigures([portion])}
      {...watchedTexts(portion, watched)}
      remark={remark}
      kcal={figureOf([portion], KCAL)}
      grams={weightUnknown ? undefined : gramsText(grams)}
      count={unit && quantityText(portion)}
      editor={editor || undefined}
      onOpen={actions.onOpen && open}
      onEdit={edit}
      onDelete={remove}
    />
  );
}
