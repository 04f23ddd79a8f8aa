import { View } from 'react-native';

import { CalorieTotal, MacroTotal, PlainTotal } from './Totals';
import { isBasic, isMacro, KCAL } from '../../domain/nutrition/measures';
import { redReadings, type Reading, type Report } from '../../domain/nutrition/report';
import { verdictText } from '../../domain/text/readingText';
import { useScreenSize } from '../../hooks/useScreenSize';
import { Card } from '../Card';
import { Note } from '../Note';
import { Touchable } from '../Touchable';

interface Props {
  report: Report;
  /** Each total's testID is this, a dash and the measure's id. */
  testIDPrefix: string;
  /** How many such cards share the window's width. */
  among?: number;
  onExplain(reading: Reading): void;
}

/** Every displayed measure against its limit. A hidden one is named only when it is red. */
export function TotalsCard({ report, testIDPrefix, among = 1, onExplain }: Props) {
  const size = useScreenSize(among);
  const wide = size !== 'narrow';
  const columns = ({ narrow: 1, regular: 2, wide: 4 } as const)[size];
  const shown = report.readings.filter(({ measure }) => measure.visible);
  const shared = { testIDPrefix, onExplain };
  return (
    <Card className="p-2">
      {shown.map((reading) => reading.measure.id === KCAL && <CalorieTotal key={KCAL} reading={reading} {...shared} />)}
      <View className={wide ? 'flex-row' : ''}>
        {shown.map((reading) => {
          const { id } = reading.measure;
          return isMacro(id) && <MacroTotal key={id} macro={id} reading={reading} wide={wide} {...shared} />;
        })}
      </View>
      <View className="mt-1 flex-row flex-wrap border-t border-hair pt-1">
        {shown.map((reading) => {
          const { id } = reading.measure;
          return !isBasic(id) && <PlainTotal key={id} reading={reading} columns={columns} {...shared} />;
        })}
      </View>
      {redReadings(report).map((reading) => {
        const { id, visible } = reading.measure;
        const text = `Скрытый показатель. ${verdictText(reading)}`;
        return (
          !visible && (
            <Touchable key={id} label={text} onPress={() => onExplain(reading)} className="justify-center px-2">
              <Note icon="visibility-off" tone="red">
                {text}
              </Note>
            </Touchable>
          )
        );
      })}
    </Card>
  );
}
