import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layoutStyles, Separator, spacing, Text } from '@/ui';
import { type ForecastRow, HEADING_HEIGHT } from '@/weather/components/forecastRows';

interface ForecastLabelsProps {
  rows: readonly ForecastRow[];
  fontScale: number;
}

/** The group headings and row labels, which stay in place while the table scrolls over them. */
export function ForecastLabels({ rows, fontScale }: ForecastLabelsProps) {
  const { t } = useTranslation('weather');
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {rows.map(({ key, heading, height }) => (
        <Fragment key={key}>
          {heading && (
            <View
              style={[layoutStyles.row, styles.heading, { height: HEADING_HEIGHT * fontScale }]}
            >
              <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.title}>
                <Text variant="caption" weight="semibold">
                  {t(`panel.groups.${heading}.title`)}
                </Text>
                {t(`panel.groups.${heading}.suffix`)}
              </Text>
              <Separator style={layoutStyles.fill} />
            </View>
          )}
          <View style={[styles.label, { height: height * fontScale }]}>
            <Text variant="caption" color="textSecondary">
              {t(`panel.rows.${key}`)}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs },
  title: { flexShrink: 1 },
  label: { justifyContent: 'center' },
});
