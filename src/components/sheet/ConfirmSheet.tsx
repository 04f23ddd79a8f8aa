import { Sheet } from './Sheet';
import { closeSheet, closingSheet } from './SheetHost';
import type { OnProgress } from '../../domain/lib/scheduler';
import { useOnce } from '../../hooks/useOnce';
import { useProgress } from '../../hooks/useProgress';
import { AppText } from '../AppText';
import { Button } from '../Buttons';
import { ProgressBar } from '../Meters';

interface Props {
  title: string;
  text: string;
  yes: string;
  no?: string;
  /** Saying yes loses nothing, so it is the main button. Otherwise the safe answer is. */
  harmless?: boolean;
  /** Once it reports progress, that takes the buttons' place. */
  onYes(onProgress: OnProgress): Promise<boolean>;
}

/** A question before something that loses data or changes much of it. */
export function ConfirmSheet({ title, text, yes, no = 'Отмена', harmless, onYes }: Props) {
  const { progress, track } = useProgress();
  const confirm = useOnce(() => closingSheet(track('Выполняется', onYes).then(Boolean)));
  return (
    <Sheet title={title} locked={!!progress}>
      <AppText tone="soft" className="px-1 pb-2">
        {text}
      </AppText>
      {progress ? (
        <ProgressBar {...progress} />
      ) : (
        <>
          <Button main={harmless} label={yes} onPress={confirm} />
          <Button main={!harmless} label={no} onPress={closeSheet} />
        </>
      )}
    </Sheet>
  );
}
