import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/ui';

const MAINLAND =
  'M-20 -20H410V96C392 104 384 126 366 130C346 134 340 112 322 114C304 116 306 140 318 158C330 176 334 198 318 206C302 214 292 196 286 178C280 158 276 128 250 114C222 99 184 104 168 128C156 146 166 164 176 178C186 192 176 206 160 200C142 193 140 170 122 160C104 150 92 170 74 168C54 166 56 140 38 136C18 132 6 152 -20 150Z';
const ISLANDS =
  'M332 268C340 254 362 256 372 246C384 236 400 244 410 250V300C392 306 380 292 364 294C346 296 324 284 332 268ZM22 226C28 214 46 212 56 220C68 229 62 244 48 246C34 248 16 238 22 226Z';
const COAST = `${MAINLAND}${ISLANDS}`;
const TRACK = 'M168 266C204 258 228 236 226 190';
const BOAT = 'M14 0L-11 10L-5 0L-11 -10Z';

// Paths copied from @mdi/js (Apache 2.0): importing it would add every icon to the Metro bundle.
const ANCHOR_ICON =
  'M12 2A3 3 0 0 0 9 5A3 3 0 0 0 11 7.83V9H8V11H11V19.92C10.26 19.79 9.5 19.58 8.79 19.27C8.05 18.95 7.4 18.56 6.82 18.09C6.24 17.62 5.78 17.11 5.44 16.55L7 15L3 12V15C3 15.97 3.27 16.88 3.82 17.72C4.37 18.56 5.09 19.31 6 19.95C6.87 20.59 7.84 21.09 8.88 21.45C9.93 21.81 10.97 22 12 22C13.03 22 14.07 21.8 15.12 21.44C16.16 21.08 17.13 20.58 18 19.95C18.92 19.31 19.63 18.57 20.18 17.72C20.73 16.88 21 15.97 21 15V12L17 15L18.56 16.55C18.22 17.11 17.76 17.62 17.18 18.09C16.6 18.56 15.95 18.95 15.21 19.27C14.5 19.58 13.74 19.79 13 19.92V11H16V9H13V7.82A3 3 0 0 0 15 5A3 3 0 0 0 12 2M12 4A1 1 0 0 1 13 5A1 1 0 0 1 12 6A1 1 0 0 1 11 5A1 1 0 0 1 12 4Z';
const SAILBOAT_ICON =
  'M3 13.5L11 2.03V13.5H3M12.5 13.5C13.85 9.75 13.67 4.71 12.5 1C17.26 2.54 20.9 8.4 20.96 13.5H12.5M21.1 17.08C20.69 17.72 20.21 18.27 19.65 18.74C19 18.45 18.42 18 17.96 17.5C16.47 19.43 13.46 19.43 11.97 17.5C10.5 19.43 7.47 19.43 6 17.5C5.5 18 4.95 18.45 4.3 18.74C3.16 17.8 2.3 16.46 2 15H21.94C21.78 15.75 21.5 16.44 21.1 17.08M20.96 23C19.9 23 18.9 22.75 17.96 22.25C16.12 23.25 13.81 23.25 11.97 22.25C10.13 23.25 7.82 23.25 6 22.25C4.77 22.94 3.36 23.05 2 23V21C3.41 21.05 4.77 20.9 6 20C7.74 21.25 10.21 21.25 11.97 20C13.74 21.25 16.2 21.25 17.96 20C19.17 20.9 20.54 21.05 21.94 21V23H20.96Z';
const LIGHTHOUSE_ICON =
  'M8,10V8H9V4H8V3L12,1L16,3V4H15V8H16V10H14.74L8.44,13.64L9,10H8M13,8V4H11V8H13M7,23L7.04,22.76L16.15,17.5L16.67,20.88L13,23H7M8.05,16.17L15.31,12L15.83,15.37L7.43,20.22L8.05,16.17Z';

/** Widths of the strokes that draw the shallow-water bands along the coast. */
const DEPTH_BAND_WIDTHS = [64, 38, 16];
const ICON_SIZE = 24;

interface PinProps {
  x: number;
  y: number;
  radius: number;
  color: string;
  iconPath: string;
}

function Pin({ x, y, radius, color, iconPath }: PinProps) {
  const { colors } = useTheme();
  const iconScale = (radius * 1.2) / ICON_SIZE;
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={radius} fill={color} stroke={colors.onMarker} strokeWidth={2.5} />
      <Path
        d={iconPath}
        fill={colors.onMarker}
        transform={`scale(${iconScale}) translate(${-ICON_SIZE / 2} ${-ICON_SIZE / 2})`}
      />
    </G>
  );
}

/** A fictional coast in the chart's colours, with a boat entering a bay. Fills its parent. */
export function WelcomeIllustration() {
  const { colors, scheme } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 340"
      preserveAspectRatio="xMaxYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Path d="M0 0H390V340H0Z" fill={colors.chartWater} />
      {DEPTH_BAND_WIDTHS.map((width) => (
        <Path
          key={width}
          d={COAST}
          fill="none"
          stroke={colors.onMarker}
          strokeOpacity={scheme === 'dark' ? 0.04 : 0.2}
          strokeWidth={width}
          strokeLinejoin="round"
        />
      ))}
      <Path d={COAST} fill={colors.chartLand} stroke={colors.chartShoreline} strokeWidth={1.25} />
      <G fill="none" strokeLinecap="round" strokeWidth={2}>
        <Circle cx={222} cy={152} r={34} stroke={colors.accent} strokeDasharray="1 6" />
        <Path d={TRACK} stroke={colors.textPrimary} strokeOpacity={0.6} strokeDasharray="5 7" />
      </G>
      <G transform="translate(148 270) rotate(-12)">
        <Circle r={26} fill={colors.marina} fillOpacity={0.16} />
        <Path
          d={BOAT}
          fill={colors.textPrimary}
          stroke={colors.surface}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </G>
      <Pin x={222} y={152} radius={23} color={colors.anchorage} iconPath={ANCHOR_ICON} />
      <Pin x={104} y={182} radius={15} color={colors.marina} iconPath={SAILBOAT_ICON} />
      <Pin x={344} y={146} radius={15} color={colors.port} iconPath={LIGHTHOUSE_ICON} />
    </Svg>
  );
}
