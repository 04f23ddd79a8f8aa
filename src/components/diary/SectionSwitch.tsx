import { useSections } from '../../hooks/useDiary';
import { Segments } from '../form/Segments';

export function SectionSwitch(props: { value: string; onChange(sectionId: string): void }) {
  const options = useSections().map(({ id, name }) => ({ value: id, text: name }));
  return <Segments label="Раздел" options={options} keepsKeyboard {...props} />;
}
