/** Bundles src/map-page/page into one HTML string, which the app loads into its WebView. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

const MAP_PAGE_DIRECTORY = join(__dirname, '..', 'src', 'map-page');

// The page makes no request: tiles arrive as messages, and everything else is inline.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  'img-src data:',
  'font-src data:',
].join('; ');

function bundleFile(fileName: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [join(MAP_PAGE_DIRECTORY, 'page', fileName)],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari16', 'chrome90'],
    // Leaflet's stylesheet names the images of controls that the page does not use.
    loader: { '.woff2': 'dataurl', '.png': 'empty' },
  });
  return outputFiles[0].text;
}

const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>Roadstead</title>
<style>${bundleFile('styles.css')}</style>
</head>
<body><div id="map"></div><script>${bundleFile('main.ts')}</script></body>
</html>`;

writeFileSync(
  join(MAP_PAGE_DIRECTORY, 'html.generated.ts'),
  `export const MAP_PAGE_HTML: string = ${JSON.stringify(html)};\n`,
);
