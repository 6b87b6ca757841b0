import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { useColors } from '@/theme';

export interface Bar {
  label: string;
  value: number;
}

const HEIGHT = 150;
const TEXT_BAND = 20;
const BAR_WIDTH = 18;
const LABEL_WIDTH = 34;

function compact(value: number): string {
  const [size, suffix] = (
    [
      [1e9, 'B'],
      [1e6, 'M'],
      [1e3, 'k'],
    ] as const
  ).find(([step]) => Math.abs(value) >= step) ?? [1, ''];
  return `${Number((value / size).toPrecision(Math.abs(value / size) < 100 ? 2 : 3))}${suffix}`;
}

/** A picture only: the exact figures belong in a list beside it. Labels thin out as bars get close. */
export function BarChart({ label, bars }: { label: string; bars: Bar[] }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const slot = width / Math.max(bars.length, 1);
  const barWidth = Math.min(BAR_WIDTH, slot * 0.7);
  const every = Math.ceil(LABEL_WIDTH / slot);
  const top = Math.max(0, ...bars.map((bar) => bar.value));
  const span = top - Math.min(0, ...bars.map((bar) => bar.value)) || 1;
  const yOf = (value: number) => TEXT_BAND + ((top - value) / span) * (HEIGHT - 2 * TEXT_BAND);
  const text = { fill: colors.muted, fontSize: 11, fontFamily: 'Onest-Medium', textAnchor: 'middle' } as const;

  return (
    <View
      role="img"
      aria-label={label}
      style={{ height: HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Line x1={0} x2={width} y1={yOf(0)} y2={yOf(0)} stroke={colors.border} />
          {bars.map(({ label: name, value }, index) => {
            const x = slot * (index + 0.5);
            const textX = Math.min(Math.max(x, LABEL_WIDTH / 2), width - LABEL_WIDTH / 2);
            const y = yOf(Math.max(value, 0));
            const fill = colors[value < 0 ? 'ink-red' : 'ink-blue'];
            return (
              <G key={index}>
                <Rect
                  x={x - barWidth / 2}
                  y={y}
                  width={barWidth}
                  height={Math.abs(yOf(value) - yOf(0))}
                  rx={barWidth / 4}
                  fill={fill}
                />
                {value !== 0 && (every === 1 || value === top) && (
                  <SvgText {...text} x={textX} y={y - 5}>
                    {compact(value)}
                  </SvgText>
                )}
                {index % every === 0 && (
                  <SvgText {...text} x={textX} y={HEIGHT - 4}>
                    {name}
                  </SvgText>
                )}
              </G>
            );
          })}
        </Svg>
      )}
    </View>
  );
}
