import { momentAt, shareOf, type Span } from '@crm/core/cameras';
import { dayIn, instantAt, timeIn } from '@crm/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { useColors } from '@/theme';

interface TimelineProps {
  day: Span;
  spans: Span[];
  timezone: string;
  moment: number | undefined;
  /** Follows the finger, and gives undefined once it has left. */
  onDrag: (moment: number | undefined) => void;
  onSeek: (moment: number) => void;
}

const HEIGHT = 76;
const TRACK = { y: 14, height: 36 };
const INSET = 10;
const THINNEST = 4;
const HOURS = ['00', '03', '06', '09', '12', '15', '18', '21', '24'];
const SPOKEN_STEP_MS = 1_800_000;
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

export function Timeline({ day, spans, timezone, moment, onDrag, onSeek }: TimelineProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const length = width - 2 * INSET;
  const xOf = (at: number) => INSET + shareOf(day, at) * length;
  const under = ({ nativeEvent }: GestureResponderEvent) => momentAt(day, (nativeEvent.locationX - INSET) / length);
  const hourAt = (hour: string) =>
    hour === '24' ? day.end : Date.parse(instantAt(dayIn(day.start, timezone), `${hour}:00`, timezone));
  const at = moment ?? day.start;
  const bottom = TRACK.y + TRACK.height;

  return (
    <View
      accessible
      role="slider"
      aria-label={t('cameras.timeline')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(shareOf(day, at) * 100)}
      aria-valuetext={timeIn(at, timezone)}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent }) =>
        onSeek(at + (nativeEvent.actionName === 'increment' ? 1 : -1) * SPOKEN_STEP_MS)
      }
      // Touches must be measured from this view, not from the shape under the finger.
      pointerEvents="box-only"
      className="select-none web:touch-none"
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        onDrag(under(event));
        // Keeps Android's scroll view from taking the gesture.
        return true;
      }}
      onResponderMove={(event) => onDrag(under(event))}
      onResponderTerminate={() => onDrag(undefined)}
      onResponderRelease={(event) => {
        onDrag(undefined);
        onSeek(under(event));
      }}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Rect {...TRACK} x={INSET} width={length} rx={4} fill={colors['tint-grey']} />
          {spans.map(({ start, end }) => (
            <Rect
              key={start}
              {...TRACK}
              x={xOf(start)}
              width={Math.max(xOf(end) - xOf(start), THINNEST)}
              fill={colors['ink-blue']}
            />
          ))}
          {HOURS.map((hour) => {
            const x = xOf(hourAt(hour));
            return (
              <G key={hour}>
                <Line x1={x} x2={x} y1={bottom + 2} y2={bottom + 7} stroke={colors.muted} />
                <SvgText
                  x={x}
                  y={HEIGHT - 5}
                  fill={colors.muted}
                  fontSize={12}
                  fontFamily="Onest-Medium"
                  textAnchor="middle"
                >
                  {hour}
                </SvgText>
              </G>
            );
          })}
          {moment !== undefined && (
            <G>
              <Line x1={xOf(at)} x2={xOf(at)} y1={TRACK.y} y2={bottom} stroke={colors.danger} strokeWidth={2} />
              <Circle cx={xOf(at)} cy={8} r={7} fill={colors.danger} />
            </G>
          )}
        </Svg>
      )}
    </View>
  );
}
