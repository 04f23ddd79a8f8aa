import { AmountSheet } from './AmountSheet';
import { CaloriesSheet } from './CaloriesSheet';
import { openSheet } from '../../components/sheet/SheetHost';
import { portionOf, type Item } from '../../domain/search/items';
import type { Quantity } from '../../domain/text/quantity';
import type { Stack, Target } from '../routes';

export function openAmountSheet(stack: Stack, target: Target, item: Item, quantity?: Quantity): void {
  const sheet = item.snapshot.weightUnknown ? (
    <CaloriesSheet stack={stack} target={target} earlier={portionOf(item, item.amount ?? { grams: 100 })} />
  ) : (
    <AmountSheet stack={stack} target={target} item={item} quantity={quantity} />
  );
  openSheet(sheet);
}
