import { Segments } from '../../components/form/Segments';
import { DAY_TYPES, type DayType } from '../../domain/model/records';
import { DAY_TYPE_NAMES } from '../../domain/text/labels';
import { useScreenSize } from '../../hooks/useScreenSize';

const OPTIONS = DAY_TYPES.map((value) => ({ value, text: DAY_TYPE_NAMES[value] }));

const COLUMNS = { narrow: 1, small: 2, regular: 2, wide: 4 };

interface Props {
  label: string;
  value: DayType;
  onChange(value: DayType): void;
  tabs?: boolean;
}

/** The four types in one line on a tablet, two by two on a phone. */
export function DayTypeSegments(props: Props) {
  return <Segments options={OPTIONS} columns={COLUMNS[useScreenSize()]} {...props} />;
}
