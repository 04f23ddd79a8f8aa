import { useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useScroller } from '../../components/Body';
import { Touchable } from '../../components/Touchable';
import { logPortions } from '../../domain/commands/entries';
import { type IsoDate } from '../../domain/lib/dates';
import { type Entry, type Section } from '../../domain/model/records';
import { portionAgain } from '../../domain/nutrition/snapshots';
import { currentKey, usualToOffer } from '../../domain/search/habits';
import { portionText, quantityText } from '../../domain/text/portionText';
import { useFoodBase } from '../../hooks/useDiary';
import { useTextScale } from '../../hooks/useTextScale';
import { performOrOfferRetry } from '../../state/perform';

const LEAST_WIDTH = 92;
/** Once every tile is taken, the row waits this long before it makes way. */
const SETTLE_MS = 1200;

interface TileProps {
  label: string;
  name: string;
  amount: string;
  taken: boolean;
  onPress(): void;
}

/** Three share a line, so that none needs a scroll to reach. */
function Tile({ label, name, amount, taken, onPress }: TileProps) {
  const width = LEAST_WIDTH * useTextScale();
  return (
    <Touchable
      testID="usual"
      label={label}
      disabled={taken}
      onPress={onPress}
      className="shrink grow justify-center rounded-entry border border-dashed border-line px-2"
      style={{ flexBasis: width, maxWidth: width * 2 }}
    >
      <AppText kind="label" tone="soft" numberOfLines={2} className="text-center">
        {name}
      </AppText>
      <AppText kind="tiny" tone="kcal" className="text-center">
        {taken ? 'добавлено' : `+ ${amount}`}
      </AppText>
    </Touchable>
  );
}

/** Scrolls away whatever a tap adds above a view, so that it stays under the finger. Returns what to call on the tap. */
function useAnchor(view: RefObject<View | null>, changes: unknown) {
  const scroller = useScroller();
  const top = useRef<number>(undefined);
  useLayoutEffect(() => {
    const now = top.current === undefined ? undefined : view.current?.getBoundingClientRect().top;
    if (now !== undefined && top.current !== undefined && now !== top.current) scroller?.scrollBy(now - top.current);
    top.current = undefined;
  }, [changes, scroller, view]);
  return () => {
    top.current = view.current?.getBoundingClientRect?.().top;
  };
}

interface Props {
  date: IsoDate;
  section: Section;
  usual: readonly Entry[];
  entries: readonly Entry[];
  onTile(): void;
}

/** A section's usual foods, each one tap from being logged. After a tap they keep their places. */
export function UsualTiles({ date, section, usual, entries, onTile }: Props) {
  const base = useFoodBase();
  const row = useRef<View>(null);
  const anchor = useAnchor(row, entries.length);
  const [held, hold] = useState<{ date: IsoDate; offers: readonly Entry[] }>();
  const offers = held?.date === date ? held.offers : usualToOffer(base, usual, entries);
  const isTaken = (offer: Entry) => entries.some((entry) => currentKey(base, entry) === currentKey(base, offer));
  const allTaken = offers.every(isTaken);
  useEffect(() => {
    const timer = held && allTaken ? setTimeout(() => hold(undefined), SETTLE_MS) : undefined;
    return () => clearTimeout(timer);
  }, [held, allTaken]);

  function log(offer: Entry) {
    anchor();
    onTile();
    hold({ date, offers });
    performOrOfferRetry(logPortions({ date, sectionId: section.id }, [offer]));
  }

  if (offers.length === 0) return null;
  return (
    <View ref={row} collapsable={false} className="flex-row flex-wrap gap-1">
      {offers.map((offer, position) => {
        const portion = portionAgain(base, offer);
        const taken = isTaken(offer);
        return (
          <Tile
            key={position}
            label={
              taken ? `${section.name}: ${portion.name} добавлено` : `${section.name}: добавить ${portionText(portion)}`
            }
            name={portion.name}
            amount={quantityText(portion)}
            taken={taken}
            onPress={() => log(offer)}
          />
        );
      })}
    </View>
  );
}
