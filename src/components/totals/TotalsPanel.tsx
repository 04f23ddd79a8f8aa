import { memo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { LeftOutLine, ReadingBar, ReadingRing } from './ReadingParts';
import { uncapitalized } from '../../domain/lib/strings';
import { isMacro, KCAL, shortNameOf } from '../../domain/model/measures';
import { leadingReading, redReadings, type Reading, type Report } from '../../domain/nutrition/report';
import { leftOutText, readingFigure, spokenReading, verdictText } from '../../domain/text/readingText';
import { useScreenSize } from '../../hooks/useScreenSize';
import { AppText } from '../AppText';
import { Note } from '../Note';
import { Touchable } from '../Touchable';

const BESIDE_RING = 3;
const GRID_CELLS = { narrow: 'w-full', small: 'w-1/2', regular: 'w-1/3', wide: 'w-1/5' };

interface CellProps {
  testID: string;
  label: string;
  measureId: string;
  onExplain(measureId: string): void;
  className: string;
  children: ReactNode;
}

/**
 * One total. Together they are one target, since all lead to the same sheet. In a browser a button's name must
 * repeat its text, so there each is a labelled group, and the panel has one button for the keyboard.
 */
function Cell({ measureId, onExplain, ...rest }: CellProps) {
  const role = Platform.OS === 'web' ? ({ role: 'group', tabIndex: -1 } as const) : undefined;
  return <Touchable small {...role} onPress={() => onExplain(measureId)} {...rest} />;
}

/** A total with no limit. */
const PlainTotal = memo(function PlainTotal({ name, text }: { name: string; text: string }) {
  return (
    <>
      <AppText kind="tiny" tone="soft">
        {name}
      </AppText>
      <AppText kind="label">{text}</AppText>
    </>
  );
});

/** Limited measures lead. Of the others, those with a total are compact, and the rest share a line. */
function arrange(report: Report, hasRoomForRing: boolean) {
  const shown = report.readings.filter(({ measure }) => measure.visible);
  const limited = shown.filter(({ limit }) => limit);
  const free = shown.filter(({ limit }) => !limit);
  const ring = hasRoomForRing ? limited.find(({ measure }) => measure.id === KCAL) : undefined;
  const bars = limited.filter((reading) => reading !== ring);
  const beside = !ring
    ? []
    : bars.length > 0
      ? bars.slice(0, BESIDE_RING)
      : free.filter(({ measure }) => isMacro(measure.id));
  const rest = free.filter((reading) => !beside.includes(reading));
  const hasTotal = ({ unknown }: Reading) => !unknown && report.portions.length > 0;
  return {
    ring,
    beside,
    bars: bars.filter((reading) => !beside.includes(reading)),
    compact: rest.filter(hasTotal),
    quiet: rest.filter((reading) => !hasTotal(reading)),
    hiddenRed: redReadings(report).filter(({ measure }) => !measure.visible),
  };
}

interface Props {
  report: Report;
  /** Each total's testID is this, a dash and the measure's id. */
  testIDPrefix: string;
  /** How many such panels share the window's width. */
  among?: number;
  onExplain(measureId: string): void;
}

/** Every displayed measure against its limit. A hidden one is named only when it is red. */
export function TotalsPanel({ report, testIDPrefix, among = 1, onExplain }: Props) {
  const size = useScreenSize(among);
  const { ring, beside, bars, compact, quiet, hiddenRed } = arrange(report, size === 'regular' || size === 'wide');
  const leftOutOf = ({ measure, limit, lacking }: Reading) =>
    limit && lacking > 0 ? leftOutText(report.portions, measure.id) : undefined;
  const cell = (reading: Reading, className: string, content: ReactNode) => (
    <Cell
      key={reading.measure.id}
      testID={`${testIDPrefix}-${reading.measure.id}`}
      label={spokenReading(reading, leftOutOf(reading))}
      measureId={reading.measure.id}
      onExplain={onExplain}
      className={className}
    >
      {content}
    </Cell>
  );
  const bar = (reading: Reading, spacing: string) =>
    cell(reading, `gap-0.5 ${spacing}`, <ReadingBar reading={reading} leftOut={leftOutOf(reading)} />);
  const ringLeftOut = ring && leftOutOf(ring);

  return (
    <View className="min-h-12 gap-1">
      {Platform.OS === 'web' && (
        <Touchable
          label="Итоги: подробнее"
          className="absolute inset-0"
          onPress={() => onExplain(leadingReading(report)?.measure.id ?? KCAL)}
        />
      )}
      {ring && (
        <View className="flex-row items-center gap-3">
          {cell(
            ring,
            'max-w-[7.75rem]',
            <>
              <ReadingRing reading={ring} />
              <LeftOutLine>{ringLeftOut}</LeftOutLine>
            </>,
          )}
          <View className="flex-1 justify-around self-stretch">{beside.map((reading) => bar(reading, ''))}</View>
        </View>
      )}
      {bars.map((reading) => bar(reading, 'pb-1'))}
      {compact.length > 0 && (
        <View className={`flex-row flex-wrap gap-y-0.5 ${ring || bars.length > 0 ? 'border-t border-hair pt-1' : ''}`}>
          {compact.map((reading) =>
            cell(
              reading,
              `pr-1 ${GRID_CELLS[size]}`,
              <PlainTotal
                name={shortNameOf(reading.measure)}
                text={`${readingFigure(reading)}\u00a0${reading.measure.unit}`}
              />,
            ),
          )}
        </View>
      )}
      {quiet.length > 0 && (
        <View className="flex-row flex-wrap gap-x-1">
          <AppText aria-hidden kind="tiny" tone="hint">
            Нет данных:
          </AppText>
          {quiet.map((reading, index) =>
            cell(
              reading,
              'max-w-full',
              <AppText kind="tiny" tone="hint">
                {uncapitalized(shortNameOf(reading.measure)) + (index < quiet.length - 1 ? ',' : '')}
              </AppText>,
            ),
          )}
        </View>
      )}
      {hiddenRed.map((reading) => {
        const text = `Скрытый показатель. ${verdictText(reading)}`;
        return (
          <Touchable
            key={reading.measure.id}
            label={text}
            onPress={() => onExplain(reading.measure.id)}
            className="justify-center"
          >
            <Note icon="visibility-off" tone="red">
              {text}
            </Note>
          </Touchable>
        );
      })}
    </View>
  );
}
