/**
 * Writes the tide stations and the yearly astronomical arguments to data/tides/.
 *
 * Usage, from server/:
 *   TOOLS_DIRECTORY=$(mktemp -d)
 *   npm install --prefix "$TOOLS_DIRECTORY" @neaps/tide-database@0.10 @neaps/tide-predictor@0.11
 *   cp scripts/export_tides.mjs "$TOOLS_DIRECTORY"
 *   node "$TOOLS_DIRECTORY/export_tides.mjs" data/tides
 */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { allStations, stations } from '@neaps/tide-database';
import { astro, constituents } from '@neaps/tide-predictor';

const FIRST_YEAR = 2000;
const LAST_YEAR = 2050;

/** [west, south, east, north]. The boxes exclude the Pacific, Biscay and the Gulf of Cadiz. */
const BOUNDING_BOXES = [
  [-6, 30, 0, 40],
  [0, 30, 37, 46],
  [-89, 15.5, -58, 23.3],
  [-84, 9.2, -58, 15.5],
];

/** Gauges with an implausible datum or constants, and gauges inside enclosed lagoons. */
const EXCLUDED_ID_PATTERN = /solenzara-710-fra-refmar|alicante_i-ali-esp-da_mm|usa-usgs/;

/** The database drops these as duplicates of gauges whose licence forbids commercial use. */
const RESTORED_IDS = ['ticon/otranto-otr-ita-ispra', 'ticon/tremiti-tre-ita-ispra'];

const LATITUDE_CORRECTIONS = { 'ticon/sciacca-sci-ita-ispra': 37.5045 };

const NAME_CORRECTIONS = {
  'Ajaccio Aspretto': 'Ajaccio',
  'Ile Rousse': 'L’Île-Rousse',
  'Isla Mujeres Radar': 'Isla Mujeres',
  Kingstow: 'Kingstown',
  'La Desirade': 'La Désirade',
  'Le Precheur': 'Le Prêcheur',
  'Marina Di Campo': 'Marina di Campo',
  'Penuelas PR': 'Peñuelas',
  'Pointe a Pitre': 'Pointe-à-Pitre',
  'Portf Spain': 'Port of Spain',
  'Portu Prince': 'Port-au-Prince',
  'Prickley Bay': 'Prickly Bay',
  'Puerto Moreles': 'Puerto Morelos',
  'San Benedetto Del Tronto': 'San Benedetto del Tronto',
  Sete: 'Sète',
  'Sian Ka an': 'Sian Ka’an',
};

const roundTo = (value, decimalCount) => Number(value.toFixed(decimalCount));

function isInsideSeas({ latitude, longitude }) {
  return BOUNDING_BOXES.some(
    ([west, south, east, north]) =>
      longitude >= west && longitude <= east && latitude >= south && latitude <= north,
  );
}

function isExportable(station) {
  return (
    station.kind === 'tide' &&
    station.license.commercial_use &&
    isInsideSeas(station) &&
    !EXCLUDED_ID_PATTERN.test(station.id)
  );
}

function convertOffsets({ time, height }, reference) {
  const convertOffset = (type) => ({
    minutes: time[type],
    height_ratio: height.type === 'ratio' ? roundTo(height[type], 3) : 1,
    height_m: height.type === 'fixed' ? roundTo(height[type], 3) : 0,
  });
  return { reference_name: reference.name, high: convertOffset('high'), low: convertOffset('low') };
}

/** A subordinate station gets the datum and the constituents of its reference station. */
function convertStation(station) {
  const gauge = station.offsets
    ? allStations.find(({ id }) => id === station.offsets.reference)
    : station;
  return {
    id: station.id,
    name: NAME_CORRECTIONS[station.name] ?? station.name,
    lat: roundTo(LATITUDE_CORRECTIONS[station.id] ?? station.latitude, 4),
    lon: roundTo(station.longitude, 4),
    source: station.id.startsWith('noaa/') ? 'NOAA' : 'TICON-4',
    datum: gauge.chart_datum,
    mean_level_m: roundTo(gauge.datums.MSL - gauge.datums[gauge.chart_datum], 4),
    offsets: station.offsets ? convertOffsets(station.offsets, gauge) : null,
    constituents: gauge.harmonic_constituents
      .filter(({ name, amplitude }) => amplitude > 0 && name in constituents)
      .map(({ name, amplitude, phase }) => [name, roundTo(amplitude, 5), roundTo(phase, 2)]),
  };
}

/** Returns the speed in degrees per hour, and V0, u and f at 00:00 UTC on each 1 January. */
function computeArguments(name) {
  const model = constituents[name];
  const yearStarts = Array.from({ length: LAST_YEAR - FIRST_YEAR + 2 }, (_, yearIndex) =>
    astro(new Date(Date.UTC(FIRST_YEAR + yearIndex, 0, 1))),
  );
  return {
    speed: model.speed,
    v0: yearStarts.map((yearStart) => roundTo(model.value(yearStart) % 360, 3)),
    u: yearStarts.map((yearStart) => roundTo(model.correction(yearStart).u, 3)),
    f: yearStarts.map((yearStart) => roundTo(model.correction(yearStart).f, 4)),
  };
}

function writeRecords(path, records) {
  writeFileSync(path, `[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]\n`);
}

const outputDirectory = process.argv[2];
const exportedStations = [...stations, ...allStations.filter(({ id }) => RESTORED_IDS.includes(id))]
  .filter(isExportable)
  .map(convertStation)
  .filter((station) => station.constituents.length > 0 && Number.isFinite(station.mean_level_m));
const constituentNames = new Set(
  exportedStations.flatMap((station) => station.constituents.map(([name]) => name)),
);

writeRecords(join(outputDirectory, 'stations.json'), exportedStations);
writeRecords(
  join(outputDirectory, 'constituents.json'),
  [...constituentNames].sort().map((name) => ({ name, ...computeArguments(name) })),
);
console.log(`${exportedStations.length} stations, ${constituentNames.size} constituents`);
