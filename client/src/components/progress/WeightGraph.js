import { addDays } from '@tsugimeshi/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Fill } from '../common/Fill.js';
import { Row } from '../common/Row.js';
import { PLOT_HEIGHT_PX, PLOT_INSET_PX, WeightPlot } from './WeightPlot.js';

const MAX_YEARLESS_DAY_COUNT = 180;

// The labels are ordinary text, so they follow the app's typeface and the system's text size.
const LABEL_PROPS = { variant: 'tiny', color: 'textSecondary', maxFontSizeMultiplier: 1.3 };

/** Draws a `graph` from `buildWeightGraph`; `description` is its text equivalent. */
export function WeightGraph({ graph, description, formatTick }) {
  const { formatDate } = useTranslation();
  const [width, setWidth] = useState(0);
  const [dateStyle, fractions] =
    graph.dayCount > MAX_YEARLESS_DAY_COUNT ? ['medium', [0, 1]] : ['monthDay', [0, 0.5, 1]];

  return (
    <View accessible role="img" aria-label={description} style={styles.graph}>
      <View style={styles.valueAxis}>
        {graph.ticks.map((tick) => (
          <View key={tick} style={styles.tick}>
            <AppText align="right" {...LABEL_PROPS}>
              {formatTick(tick)}
            </AppText>
          </View>
        ))}
      </View>
      <Fill>
        <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.plot}>
          {width > 0 && <WeightPlot graph={graph} width={width} />}
        </View>
        <Row style={styles.dateAxis}>
          {fractions.map((fraction) => (
            <AppText key={fraction} {...LABEL_PROPS}>
              {formatDate(
                addDays(graph.startDate, Math.round(fraction * graph.dayCount)),
                dateStyle,
              )}
            </AppText>
          ))}
        </Row>
      </Fill>
    </View>
  );
}

const styles = StyleSheet.create({
  graph: { flexDirection: 'row', gap: SPACING.sm },
  valueAxis: {
    height: PLOT_HEIGHT_PX,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
  },
  tick: { height: 2 * PLOT_INSET_PX.y, justifyContent: 'center' },
  plot: { height: PLOT_HEIGHT_PX },
  dateAxis: { justifyContent: 'space-between' },
});
