import { useEffect, useState } from 'react';

import { Loading } from '../../components/Loading';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { Sheet } from '../../components/sheet/Sheet';
import { fillGaps, leftText, reachText, type Fill, type Gaps } from '../../domain/commands/gaps';
import { uncapitalized } from '../../domain/lib/strings';
import { useMeasures } from '../../hooks/useDiary';
import { previewFill } from '../../state/offers';
import { performLong } from '../../state/perform';

const TITLE = 'Заполнить пропуски?';

/** Says what a fill would add and what it would leave, and asks. */
export function FillSheet({ gaps, preview }: { gaps: Gaps; preview?: Fill }) {
  const measures = useMeasures();
  const [fill, setFill] = useState(preview);
  useEffect(() => {
    if (!preview) void previewFill(gaps).then(setFill);
  }, [gaps, preview]);
  if (!fill) {
    return (
      <Sheet title={TITLE}>
        <Loading />
      </Sheet>
    );
  }
  const names = measures.filter(({ id }) => fill.gained.includes(id)).map(({ name }) => uncapitalized(name));
  const left = leftText(fill);
  return (
    <ConfirmSheet
      harmless
      title={TITLE}
      text={`Появились данные: ${names.join(', ')}. Известные значения не изменятся.${left ? `\n\n${left}.` : ''}`}
      yes={`Заполнить ${reachText(fill)}`}
      no="Не нужно"
      onYes={(onProgress) => performLong(fillGaps(gaps), onProgress)}
    />
  );
}
