/* The colour variables are set from palette.ts. */
@import 'leaflet/dist/leaflet.css';
@import './markers.css';

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('@fontsource/inter/files/inter-latin-ext-600-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('@fontsource/inter/files/inter-latin-600-normal.woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+2000-206F;
}

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#map {
  background: var(--blank);
  outline: none;
  font-family: Inter, system-ui, sans-serif;
  font-weight: 600;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

/* Leaflet's marker pane, which holds the pins, has a z-index of 600. */
.leaflet-labels-pane {
  z-index: 500;
}

.leaflet-boat-pane {
  z-index: 610;
}

.leaflet-draggable-pane {
  z-index: 620;
}

.label {
  color: var(--areaLabel);
}

.label span {
  position: absolute;
  margin: -3px;
  padding: 3px;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.label:not(.sea) span {
  text-shadow:
    1px 1px 1px var(--labelHalo),
    -1px 1px 1px var(--labelHalo),
    1px -1px 1px var(--labelHalo),
    -1px -1px 1px var(--labelHalo),
    0 0 2px var(--labelHalo);
}

.label.place {
  color: var(--placeLabel);
}

.label.sea {
  color: var(--seaLabel);
}

.label.town {
  color: var(--townLabel);
}

.label.dotted::before {
  content: '';
  position: absolute;
  inset: -2px;
  border-radius: 50%;
  background: currentColor;
  box-shadow: 0 0 0 1px var(--labelHalo);
}
