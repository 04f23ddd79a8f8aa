import { Sheet } from './Sheet';
import { closeSheet, closingSheet } from './SheetHost';
import { useOnce } from '../../hooks/useOnce';
import { AppText } from '../AppText';
import { Button } from '../Buttons';

interface Props {
  title: string;
  text: string;
  yes: string;
  no?: string;
  onYes(): Promise<boolean>;
}

/** A question before something that loses data. The safe answer is the main button. */
export function ConfirmSheet({ title, text, yes, no = 'Отмена', onYes }: Props) {
  const confirm = useOnce(() => closingSheet(onYes()));
  return (
    <Sheet title={title}>
      <AppText tone="soft" className="px-1 pb-2">
        {text}
      </AppText>
      <Button label={yes} onPress={confirm} />
      <Button main label={no} onPress={closeSheet} />
    </Sheet>
  );
}
