import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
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
    <Touchable
      testID="usual"
      label={`${section.name}: добавить ${portionText(portion)}`}
      disabled={taken}
      onPress={onPress}
      className="shrink grow justify-center rounded-entry border border-dashed border-line px-2 py-1"
      style={{ flexBasis: width, maxWidth: width * 2 }}
    >
      <AppText kind="label" tone="soft" numberOfLines={2} className="text-center">
        {portion.name}
      </AppText>
      <AppText kind="tiny" tone="kcal" className="text-center">
        {taken ? 'добавлено' : `+ ${gramsText(portion.grams)}`}
      </AppText>
    </Touchable>
  );
}
