import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from './AppText';
import { Button, IconButton } from './Buttons';
import { correctEntries } from '../domain/commands/corrections';
import { formatDate } from '../domain/lib/dates';
import type { Food } from '../domain/model/records';
import { counted, namesText, NOUNS } from '../domain/text/labels';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useOnce } from '../hooks/useOnce';
import { correctionStore, withdrawCorrection } from '../state/offers';
import { performLong } from '../state/perform';

function Offer({ olds, text }: { olds: readonly Food[]; text: string }) {
  useAnnouncement(text);
  const accept = useOnce(() => performLong(correctEntries(olds)));
  return (
    <View testID="offer" className="border-b border-hair">
      <View className="w-full max-w-reading flex-row flex-wrap items-center justify-end gap-x-2 self-center py-1 pl-4">
        <AppText kind="note" className="min-w-[7rem] flex-1">
          {text}
        </AppText>
        <View className="flex-row">
          <Button testID="offer-accept" label="Исправить" keepsKeyboard onPress={accept} />
          <IconButton icon="close" label="Не исправлять" keepsKeyboard onPress={withdrawCorrection} />
        </View>
      </View>
    </View>
  );
}

/** The offer to correct past entries. It stands above the dock's message, until it is answered or something else changes. */
export function OfferBar() {
  const { olds, reach } = useStore(correctionStore);
  if (!olds || !reach?.since) return null;
  const where = `в ${counted(reach.count, NOUNS.inEntry)} с\u00a0${formatDate(reach.since)}`;
  return <Offer olds={olds} text={`${namesText(olds, 2)}: прежние значения ${where}`} />;
}
