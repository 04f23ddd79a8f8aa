import { Segments } from '../../components/form/Segments';
import { DAY_TYPES, type DayType } from '../../domain/model/records';
import { DAY_TYPE_NAMES } from '../../domain/text/labels';
import { useScaledWidth } from '../../hooks/useTextScale';

const OPTIONS = DAY_TYPES.map((value) => ({ value, text: DAY_TYPE_NAMES[value] }));

interface Props {
  label: string;
  value: DayType;
  onChange(value: DayType): void;
  tabs?: boolean;
}

/** The four types in one line on a tablet, two by two on a phone. */
export function DayTypeSegments(props: Props) {
  const width = useScaledWidth();
  return <Segments options={OPTIONS} columns={width >= 640 ? 4 : width >= 260 ? 2 : 1} {...props} />;
}
