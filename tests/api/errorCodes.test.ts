import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import errors from '@/i18n/en/errors.json';

const SERVER_DIRECTORY = path.join(__dirname, '../../server/roadstead');
/** Its errors stop the server at launch, and never reach the app. */
const SETTINGS_FILE_NAME = 'config.py';
/** Matches `code="x"`, `default_code = "x"` and `PydanticCustomError("x"`. */
const ERROR_CODE_PATTERN = /(?:\b(?:default_)?code ?= ?|PydanticCustomError\(\s*)"([a-z_]+)"/g;

function listServerErrorCodes(): string[] {
  return readdirSync(SERVER_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.py') && fileName !== SETTINGS_FILE_NAME)
    .map((fileName) => readFileSync(path.join(SERVER_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(ERROR_CODE_PATTERN)].map((match) => match[1]));
}

test('every error code of the server has a text', () => {
  const codes = listServerErrorCodes();

  expect(codes).toContain('outside_coverage');
  expect(codes.filter((code) => !(code in errors.codes))).toEqual([]);
});
