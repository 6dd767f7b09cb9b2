import { z } from 'zod';

import type { Schemas } from '@/api/types';
import type { Guide, GuideSection, GuideSource } from '@/guides/types';
import { i18n } from '@/i18n';

export const MAX_BODY_LENGTH = 5000;
export const MAX_SECTION_SOURCES = 15;
export const MAX_NUMBER_SOURCES = 5;
export const MAX_RESCUE_NUMBERS = 10;

const t = i18n.getFixedT(null, 'guides', 'validation');

const createTextSchema = (limit: number) => z.string().trim().max(limit, t('tooLong', { limit }));

const sourceSchema = z.object({
  title: createTextSchema(120).min(1, t('titleMissing')),
  url: createTextSchema(2000).regex(/^https?:\/\/[^\s/]+\.[^\s/]+(\/\S*)?$/i, t('urlInvalid')),
  year: z
    .string()
    .trim()
    .regex(/^(199\d|20\d\d)?$/, t('yearInvalid')),
  isOfficial: z.boolean(),
});
type SourceValues = z.infer<typeof sourceSchema>;

function isNumberConfirmed(sources: SourceValues[]): boolean {
  const hosts = sources.map(({ url }) =>
    url
      .toLowerCase()
      .split('/')[2]
      ?.replace(/^www\./, ''),
  );
  return sources.some(({ isOfficial }) => isOfficial) || new Set(hosts).size >= 2;
}

const numberSchema = z
  .object({
    service: createTextSchema(80).min(2, t('serviceMissing')),
    phone: z
      .string()
      .trim()
      .regex(/^\+?\d( ?\d){1,14}$/, t('phoneInvalid')),
    sources: z.array(sourceSchema),
  })
  .refine(({ sources }) => isNumberConfirmed(sources), {
    path: ['phone'],
    message: t('numberUnconfirmed'),
  });

export const sectionFormSchema = z
  .object({
    key: z.string(),
    /** The version of the guide that the edit started from. */
    version: z.number(),
    body: createTextSchema(MAX_BODY_LENGTH),
    sources: z.array(sourceSchema),
    rescueNumbers: z.array(numberSchema),
  })
  .refine(({ key, body }) => key !== 'emergency' || /\bVHF (channel )?16\b/i.test(body), {
    path: ['body'],
    message: t('vhfMissing'),
  })
  .refine(({ key, body, sources }) => key === 'emergency' || body === '' || sources.length > 0, {
    path: ['body'],
    message: t('sourceMissing'),
  });
export type SectionFormValues = z.infer<typeof sectionFormSchema>;

export const EMPTY_SOURCE: SourceValues = { title: '', url: '', year: '', isOfficial: false };

const formatSource = (source: GuideSource) => ({ ...source, year: String(source.year ?? '') });
const parseSource = (source: SourceValues) => ({ ...source, year: Number(source.year) || null });

// The body of an unverified section is the server's notice, not stored text.
const getStoredBody = (section: GuideSection) => (section.hasVerifiedFacts ? section.body : '');

export function createFormValues(guide: Guide, section: GuideSection): SectionFormValues {
  const numbers = section.key === 'emergency' ? guide.rescueNumbers : [];
  return {
    key: section.key,
    version: guide.version,
    body: getStoredBody(section),
    sources: section.sources.map(formatSource),
    rescueNumbers: numbers.map((item) => ({ ...item, sources: item.sources.map(formatSource) })),
  };
}

/** Returns the whole content of `guide`, with the edited section replaced by `values`. */
export function createGuideUpdate(guide: Guide, values: SectionFormValues): Schemas['GuideUpdate'] {
  const editedNumbers = values.rescueNumbers.map((item) => ({
    ...item,
    sources: item.sources.map(parseSource),
  }));
  return {
    version: values.version,
    sections: guide.sections.map((section) =>
      section.key === values.key
        ? { key: section.key, body: values.body, sources: values.sources.map(parseSource) }
        : { key: section.key, body: getStoredBody(section), sources: section.sources },
    ),
    rescueNumbers: values.key === 'emergency' ? editedNumbers : guide.rescueNumbers,
  };
}
