import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { MapStyle } from '@/chart';
import { getChartPalette } from '@/map-page/palette';
import { MAP_STYLES, setMapStyle, useMapStyle } from '@/map/store';
import {
  createThemedStyles,
  Icon,
  layoutStyles,
  playSelectionHaptic,
  radii,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '@/ui';

const SWATCH_HEIGHT = 84;
const SELECTION_BORDER_WIDTH = 2;
/** A bay and two islands, in a 160 by 84 box. */
const SWATCH_LAND_PATH =
  'M-4-4H92l-6 12-14 5-3 10-13-3-15 4-7 12 6 11 15 2 9 8-7 11-19 3-9 13H-4Z' +
  'M108 38l13-9 15 3 6 12-9 5-2 11-14 2-3-11ZM96 66l6-2 3 5-6 4Z';

function StyleSwatch({ mapStyle }: { mapStyle: MapStyle }) {
  const styles = useStyles();
  const palette = getChartPalette(mapStyle, useTheme().scheme);
  return (
    <View aria-hidden style={[styles.swatch, { backgroundColor: palette.water }]}>
      <Svg width="100%" height="100%" viewBox="0 0 160 84" preserveAspectRatio="xMinYMid slice">
        <Path
          d={SWATCH_LAND_PATH}
          fill={palette.land}
          stroke={palette.shoreline}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export function MapStylePicker() {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const selectedStyle = useMapStyle();

  function selectStyle(mapStyle: MapStyle): void {
    playSelectionHaptic();
    setMapStyle(mapStyle);
  }

  return (
    <View role="radiogroup" aria-label={t('layers.style')} style={styles.options}>
      {MAP_STYLES.map((mapStyle) => {
        const isSelected = mapStyle === selectedStyle;
        return (
          <Touchable
            key={mapStyle}
            role="radio"
            aria-label={t(`layers.${mapStyle}`)}
            aria-checked={isSelected}
            onPress={() => selectStyle(mapStyle)}
            style={styles.option}
          >
            <View style={[styles.frame, isSelected && styles.selectedFrame]}>
              <StyleSwatch mapStyle={mapStyle} />
            </View>
            <View style={[layoutStyles.row, styles.caption]}>
              {isSelected && <Icon name="check" size={18} color="accent" />}
              <Text variant="label" color={isSelected ? 'accent' : 'textPrimary'}>
                {t(`layers.${mapStyle}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1, gap: spacing.xs },
  frame: {
    padding: SELECTION_BORDER_WIDTH,
    borderWidth: SELECTION_BORDER_WIDTH,
    borderColor: colors.surface,
    borderRadius: radii.card + 2 * SELECTION_BORDER_WIDTH,
  },
  selectedFrame: { borderColor: colors.accent },
  swatch: { height: SWATCH_HEIGHT, overflow: 'hidden', borderRadius: radii.card },
  caption: { justifyContent: 'center', gap: spacing.xs },
}));
