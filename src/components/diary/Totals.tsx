import type { ReactNode } from 'react';
import { Platform, Text, View } from 'react-native';

import { shareOf, toneOf, VERDICT_LOOKS } from './verdictLook';
import { formatExact } from '../../domain/lib/numbers';
import type { MacroId } from '../../domain/nutrition/measures';
import type { Reading } from '../../domain/nutrition/report';
import { totalText } from '../../domain/nutrition/totals';
import { targetOf } from '../../domain/nutrition/verdict';
import {
  lackingText,
  limitText,
  remainder,
  remainderText,
  shortfallText,
  spokenReading,
} from '../../domain/text/readingText';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useTextScale } from '../../hooks/useTextScale';
import { AppText, toneStyle } from '../AppText';
import { Icon } from '../Icon';
import { Bar, Ring } from '../Meters';
import { Touchable } from '../Touchable';

interface Props {
  reading: Reading;
  testIDPrefix: string;
  onExplain(reading: Reading): void;
}

/** In a browser a button's name must repeat all of its text, so there the total is a group that holds a button. */
function TotalButton({
  reading,
  testIDPrefix,
  onExplain,
  className,
  children,
}: Props & { className: string; children: ReactNode }) {
  const { id, name } = reading.measure;
  const explain = () => onExplain(reading);
  const shared = { testID: `${testIDPrefix}-${id}`, className: `min-h-12 ${className}` };
  return Platform.OS === 'web' ? (
    <View role="group" aria-label={spokenReading(reading)} {...shared}>
      {children}
      <Touchable
        label={`${name}: подробнее`}
        onPress={explain}
        className="absolute inset-0 rounded-field active:bg-card"
      />
    </View>
  ) : (
    <Touchable label={spokenReading(reading)} onPress={explain} {...shared}>
      {children}
    </Touchable>
  );
}

function VerdictIcon({ reading, size }: { reading: Reading; size: number }) {
  const look = VERDICT_LOOKS[reading.verdict];
  return look && <Icon name={look.icon} tone={look.tone} size={size} />;
}

/** «19,5 / 120 г», with the verdict's icon. */
function Standing({ reading }: { reading: Reading }) {
  const target = targetOf(reading.limit);
  const against = target === undefined ? '' : ` /\u00a0${formatExact(target)}`;
  return (
    <View className="max-w-full flex-row items-center gap-0.5">
      <VerdictIcon reading={reading} size={14} />
      <AppText kind="label" tone={toneOf(reading)} className="shrink">
        {totalText(reading)}
        <Text style={toneStyle('soft')}>{`${against}\u00a0${reading.measure.unit}`}</Text>
      </AppText>
    </View>
  );
}

/** What remains, and what is missing from the total. Always a line high, so that logging moves nothing. */
function Remarks({ reading, className }: { reading: Reading; className?: string }) {
  const rest = shortfallText(reading) ?? remainderText(reading);
  const lacking = lackingText(reading);
  return (
    <AppText kind="tiny" tone={toneOf(reading, 'hint')} className={className}>
      {rest ?? (lacking ? '' : '\u00a0')}
      {lacking && <Text style={toneStyle(reading.limit ? 'caution' : 'hint')}>{rest ? `\n${lacking}` : lacking}</Text>}
    </AppText>
  );
}

const RING_SIZE = 108;

/** The largest type in which a figure fits the ring. */
const ringKind = ({ length }: string) => (length <= 5 ? 'headline' : length <= 7 ? 'figure' : 'strong');

function Beside({ caption, stacked, children }: { caption: string; stacked: boolean; children: ReactNode }) {
  return (
    <View className={`items-center ${stacked ? '' : 'flex-1'}`}>
      <View className="max-w-full flex-row flex-wrap items-center justify-center">{children}</View>
      <AppText kind="note" tone="soft">
        {caption}
      </AppText>
    </View>
  );
}

/** The ring holds what remains, between the total and the limit. With no limit it holds the total. */
export function CalorieTotal(props: Props) {
  const { reading } = props;
  const { limit } = reading;
  const centre = remainder(reading) ?? { figure: totalText(reading), word: 'ккал' };
  const remarks = [shortfallText(reading), lackingText(reading)].filter(Boolean).join(' · ');
  const scale = useTextScale();
  const stacked = useScreenSize() === 'narrow';
  return (
    <TotalButton {...props} className="items-center gap-1 p-1">
      <View className={`w-full items-center justify-center gap-1 ${stacked ? '' : 'flex-row'}`}>
        {limit && (
          <Beside caption="всего, ккал" stacked={stacked}>
            <VerdictIcon reading={reading} size={18} />
            <AppText kind="title" tone={toneOf(reading)}>
              {totalText(reading)}
            </AppText>
          </Beside>
        )}
        <Ring size={RING_SIZE * scale} stroke={7} share={shareOf(reading)} tone={toneOf(reading, 'kcal')}>
          <AppText kind={ringKind(centre.figure)} tone={toneOf(reading)}>
            {centre.figure}
          </AppText>
          <AppText kind="tiny" tone="soft">
            {centre.word}
          </AppText>
        </Ring>
        {limit && (
          <Beside caption="лимит" stacked={stacked}>
            <AppText kind="title" className="max-w-full text-center">
              {limit.min === undefined ? formatExact(limit.max ?? 0) : limitText(limit)}
            </AppText>
          </Beside>
        )}
      </View>
      {remarks !== '' && (
        <AppText kind="tiny" tone={reading.lacking > 0 ? 'caution' : toneOf(reading, 'hint')}>
          {remarks}
        </AppText>
      )}
    </TotalButton>
  );
}

export function MacroTotal({ macro, wide, ...props }: Props & { macro: MacroId; wide: boolean }) {
  const { reading } = props;
  return (
    <TotalButton {...props} className={`items-center gap-0.5 px-1.5 py-1 ${wide ? 'flex-1' : ''}`}>
      <AppText kind="label" tone={macro}>
        {reading.measure.name}
      </AppText>
      <Bar share={shareOf(reading)} tone={toneOf(reading, macro)} />
      <Standing reading={reading} />
      <Remarks reading={reading} className="text-center" />
    </TotalButton>
  );
}

const COLUMNS = { 1: 'w-full', 2: 'w-1/2', 4: 'w-1/4' };

export function PlainTotal({ columns, ...props }: Props & { columns: keyof typeof COLUMNS }) {
  const { reading } = props;
  return (
    <TotalButton {...props} className={`px-1.5 py-0.5 ${COLUMNS[columns]}`}>
      <AppText kind="tiny" tone="soft">
        {reading.measure.name}
      </AppText>
      <Standing reading={reading} />
      <Remarks reading={reading} />
    </TotalButton>
  );
}
