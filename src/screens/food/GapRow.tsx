import { Row } from '../../components/Rows';
import type { Entry, Portion } from '../../domain/model/records';
import type { Measure } from '../../domain/nutrition/measures';
import { NO_DATA } from '../../domain/text/labels';
import { portionText } from '../../domain/text/portionText';
import { openEditor, type Stack } from '../routes';

interface Props {
  stack: Stack;
  portion: Portion;
  measure: Measure;
  entry?: Entry;
}

export function GapRow({ stack, portion }: Props) {
  return <Row title={portionText(portion)} detail={NO_DATA} onPress={() => openEditor(stack, portion)} />;
}
