import { memo } from 'react';
import { View } from 'react-native';

import { AppText, Span } from './AppText';
import { MacroLine } from './diary/Macros';
import { Icon } from './Icon';
import { TapSubject, Touchable } from './Touchable';
import { KCAL, type Measure } from '../domain/model/measures';
import type { Amount } from '../domain/model/records';
import { kindOf } from '../domain/model/source';
import { portionOf, type Item } from '../domain/search/items';
import { figureOf, lackText, macroFigures, macrosText, quantityText, watchedText } from '../domain/text/portionText';
import { useScreenSize } from '../hooks/useScreenSize';

interface Props {
  item: Item;
  /** What the figures are for, and what the plus logs. Without it they are for 100 g, and the plus asks. */
  amount?: Amount;
  isEstimate: boolean;
  /** Limited nutrients to show beside Б/Ж/У. */
  watched?: readonly Measure[];
  onPick(item: Item): void;
  onPlus?(item: Item, amount: Amount): void;
}

const NOTHING_WATCHED: readonly Measure[] = [];

/** A food or a meal in a list. */
export const ItemRow = memo(function ItemRow({
  item,
  amount,
  isEstimate,
  watched = NOTHING_WATCHED,
  onPick,
  onPlus,
}: Props) {
  const { name, weightUnknown } = item.snapshot;
  const portion = portionOf(item, amount ?? { grams: 100 });
  const basis = weightUnknown ? 'без веса' : amount ? quantityText(amount) : 'на 100 г';
  const onButton = amount && !weightUnknown ? basis : undefined;
  const kcal = `${isEstimate ? '≈\u00a0' : ''}${figureOf([portion], KCAL)} ккал`;
  const macros = macroFigures([portion]);
  const [known, unknown] = [watchedText(portion, watched), lackText(portion, watched)];
  const kind = kindOf(item.source) === 'meal' ? 'Блюдо' : undefined;
  const lead = [kind, onButton ? kcal : `${kcal} ${basis}`].filter(Boolean).join(' · ');
  const spoken = [name, lead, macrosText(macros), known, unknown, onButton, item.copy && 'из справочника'];
  return (
    <TapSubject value={item.key}>
      <View className="flex-row items-center gap-2 border-b border-hair">
        <Touchable
          testID={item.copy ? 'pick-reference' : 'pick'}
          label={spoken.filter(Boolean).join(', ')}
          onPress={() => onPick(item)}
          className="min-h-16 flex-1 justify-center gap-0.5 px-1 py-2"
        >
          <AppText kind="strong">
            <Span tone="ink">{name}</Span>
            {item.copy && '\u00a0\u00a0'}
            {item.copy && <Icon name="menu-book" size={12} tone="hint" />}
          </AppText>
          <MacroLine {...macros} known={known} unknown={unknown} lead={lead} />
        </Touchable>
        {onPlus && (
          <Touchable
            testID="pick-plus"
            label={amount ? `Добавить: ${name}, ${basis}` : `Указать вес: ${name}`}
            keepsKeyboard={!!amount}
            onPress={() => (amount ? onPlus(item, amount) : onPick(item))}
            className="min-w-12 justify-center py-1"
          >
            <Plus text={amount ? onButton : '…'} />
          </Touchable>
        )}
      </View>
    </TapSubject>
  );
});

const Plus = memo(function Plus({ text }: { text?: string }) {
  const layout = useScreenSize() === 'narrow' ? 'px-2' : 'flex-row gap-1 px-3';
  return (
    <View className={`min-h-10 items-center justify-center rounded-card bg-field py-1 ${layout}`}>
      <Icon name="add" size={18} tone="ink" />
      {text !== undefined && <AppText kind="label">{text}</AppText>}
    </View>
  );
});
