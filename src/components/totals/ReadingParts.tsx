import { Fragment } from 'react';
import { View } from 'react-native';

import { meterTone, ownTone, shareOf, toneOf, VERDICT_LOOKS } from './verdictLook';
import type { Reading } from '../../domain/nutrition/report';
import type { Verdict } from '../../domain/nutrition/verdict';
import { NO_DATA } from '../../domain/text/labels';
import { boundsText, limitText, readingFigure, remainders } from '../../domain/text/readingText';
import { useTextScale } from '../../hooks/useTextScale';
import type { Color } from '../../theme';
import { AppText, Span } from '../AppText';
import { Icon } from '../Icon';
import { Bar, Ring } from '../Meters';

export function VerdictIcon({ verdict, size }: { verdict: Verdict; size: number }) {
  const look = VERDICT_LOOKS[verdict];
  return look && <Icon name={look.icon} tone={look.tone} size={size} />;
}

/** «осталось 14,5». Always a line high, so that logging moves nothing. */
function Remainders({ reading, most, className }: { reading: Reading; most?: number; className?: string }) {
  const parts = remainders(reading).slice(0, most);
  return (
    <AppText kind="tiny" tone={toneOf(reading, 'soft')} className={className}>
      {parts.length === 0 && NO_DATA}
      {parts.map(({ words, figure }, index) => (
        <Fragment key={index}>
          {`${index > 0 ? ' · ' : ''}${words} `}
          <Span>{figure}</Span>
        </Fragment>
      ))}
    </AppText>
  );
}

export function LeftOutLine({ children }: { children?: string }) {
  if (!children) return null;
  return (
    <AppText kind="tiny" tone="caution" numberOfLines={2}>
      {children}
    </AppText>
  );
}

/** A measure against its limit: name, total and limit, a bar, the remainder, and what the total leaves out. */
export function ReadingBar({ reading, leftOut }: { reading: Reading; leftOut?: string }) {
  const { measure, limit, verdict } = reading;
  return (
    <>
      <BarCaption
        name={measure.name}
        nameTone={ownTone(measure)}
        verdict={verdict}
        figure={readingFigure(reading)}
        against={`${limit ? ` /\u00a0${boundsText(limit)}` : ''}\u00a0${measure.unit}`}
      />
      {limit && <Bar share={shareOf(reading)} tone={meterTone(reading)} />}
      {limit && <Remainders reading={reading} />}
      {leftOut && <LeftOutLine>{leftOut}</LeftOutLine>}
    </>
  );
}

interface CaptionProps {
  name: string;
  nameTone: Color;
  verdict: Verdict;
  figure: string;
  against: string;
}

function BarCaption({ name, nameTone, verdict, figure, against }: CaptionProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-0.5">
      <AppText kind="label" tone={nameTone} className="max-w-full grow pr-1">
        {name}
      </AppText>
      <View className="max-w-full flex-row items-center gap-0.5">
        <VerdictIcon verdict={verdict} size={14} />
        <AppText kind="label" tone={VERDICT_LOOKS[verdict]?.tone} className="shrink">
          {figure}
          <Span tone="soft">{against}</Span>
        </AppText>
      </View>
    </View>
  );
}

const RING_SIZE = 122;

/** The largest type in which a figure fits the ring. */
const ringKind = ({ length }: string) => (length <= 6 ? 'headline' : length <= 8 ? 'figure' : 'strong');

/** Calories against their limit. The total is the largest text on the screen. */
export function ReadingRing({ reading }: { reading: Reading }) {
  const figure = readingFigure(reading);
  const scale = useTextScale();
  return (
    <Ring size={RING_SIZE * scale} stroke={6} share={shareOf(reading)} tone={meterTone(reading)}>
      <View className="absolute top-3">
        <VerdictIcon verdict={reading.verdict} size={16} />
      </View>
      <AppText
        kind="tiny"
        tone="kcal"
        className="max-w-[5.75rem] text-center"
      >{`${reading.limit ? limitText(reading.limit) : ''} ${reading.measure.unit}`}</AppText>
      <AppText kind={ringKind(figure)} tone={toneOf(reading)}>
        {figure}
      </AppText>
      <Remainders reading={reading} most={1} className="max-w-[5.75rem] text-center" />
    </Ring>
  );
}
