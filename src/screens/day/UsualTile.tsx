import { Words } from '../../components/AppText';
import { Tap } from '../../components/Touchable';
import type { Portion, Section } from '../../domain/model/records';
import { gramsText, portionText } from '../../domain/nutrition/totals';
import { useTextScale } from '../../hooks/useTextScale';

const LEAST_WIDTH = 92;

interface Props {
  section: Section;
  portion: Portion;
  taken: boolean;
  onPress(): void;
}

/** A usual food at its usual amount. Three share a line, so that none needs a scroll to reach. */
export function UsualTile({ section, portion, taken, onPress }: Props) {
  const width = LEAST_WIDTH * useTextScale();
  return (
    <Tap
      testID="usual"
      label={`${section.name}: добавить ${portionText(portion)}`}
      disabled={taken}
      onPress={onPress}
      className="shrink grow justify-center rounded-entry border border-dashed border-line px-2 py-1"
      style={{ flexBasis: width, maxWidth: width * 2 }}
    >
      <Words kind="label" tone="soft" numberOfLines={2} className="text-center">
        {portion.name}
      </Words>
      <Words kind="tiny" tone="kcal" className="text-center">
        {taken ? 'добавлено' : `+ ${gramsText(portion.grams)}`}
      </Words>
    </Tap>
  );
}
