import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Polyline, Text as Figure } from 'react-native-svg';
import { useWords } from '@/i18n/use-words';
import { describeTime } from '@/time/describe-time';
import { useToday } from '@/time/use-now';
import { CARD } from '@/ui/Card';
import { classes } from '@/ui/classes';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';
import type { PlotPoint } from './plot';

const HEIGHT = 190;
const MARGIN = 24;
/** Points that are nearer than this share one figure and date. */
const LABEL_WIDTH = 46;
const LETTERING = { fontFamily: 'Manrope_700Bold', fontSize: 12, textAnchor: 'middle' } as const;

/** Spreads numbers between two places, or puts them in the middle if they are all the same. */
function scale(numbers: number[], from: number, to: number): (number: number) => number {
  const [least, most] = [Math.min(...numbers), Math.max(...numbers)];
  return (number) => from + (to - from) * (most > least ? (number - least) / (most - least) : 0.5);
}

/** One colour, and no range or threshold: it shows the figures and judges none. */
export function TrendChart({ label, points }: { label: string; points: PlotPoint[] }): ReactNode {
  const words = useWords();
  const palette = usePalette();
  const today = useToday();
  const [width, setWidth] = useState(0);
  const x = scale(
    points.map(({ takenAt }) => Date.parse(takenAt)),
    MARGIN,
    width - MARGIN,
  );
  const y = scale(
    points.flatMap(({ figures }) => figures.map(({ number }) => number)),
    HEIGHT - MARGIN / 2,
    MARGIN,
  );
  const placed = points.map((point) => ({ ...point, x: x(Date.parse(point.takenAt)) }));
  const labelled = placed.reduceRight<typeof placed>(
    (kept, point) => (kept[0] && kept[0].x - point.x < LABEL_WIDTH ? kept : [point, ...kept]),
    [],
  );
  const ends = [...new Set([points[0]!, points.at(-1)!])];
  const spoken = ends.map(
    ({ takenAt, figures }) => `${figures.map(({ typed }) => typed).join('/')} (${describeTime(takenAt, today, words)})`,
  );

  return (
    <View testID="results-chart" className={`${CARD} mb-2.5 p-3`}>
      <View
        accessible
        role="img"
        aria-label={words.results.chart(label, spoken[0]!, spoken.at(-1)!)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height: HEIGHT, direction: 'ltr' }}
      >
        <Svg width={width} height={HEIGHT}>
          {points[0]!.figures.map((_, line) => (
            <G key={line}>
              <Polyline
                points={placed.map((point) => `${point.x},${y(point.figures[line]!.number)}`).join(' ')}
                fill="none"
                stroke={palette.accent}
                strokeWidth={2}
                strokeLinejoin="round"
              />
              {labelled.map(({ id, x: centre, figures }) => (
                <G key={id}>
                  <Circle cx={centre} cy={y(figures[line]!.number)} r={4} fill={palette.accent} />
                  <Figure x={centre} y={y(figures[line]!.number) - 9} fill={palette.ink} {...LETTERING}>
                    {figures[line]!.typed}
                  </Figure>
                </G>
              ))}
            </G>
          ))}
        </Svg>
      </View>
      <View
        style={{ direction: 'ltr' }}
        className={classes(
          'flex-row gap-2 border-t border-line pt-1',
          ends.length > 1 ? 'justify-between' : 'justify-center',
        )}
      >
        {ends.map(({ id, takenAt }) => (
          <Text key={id} variant="caption" weight="strong" tone="soft" className="shrink">
            {describeTime(takenAt, today, words)}
          </Text>
        ))}
      </View>
      <Text variant="caption" tone="faint" align="center">
        {words.results.timeRuns}
      </Text>
    </View>
  );
}
