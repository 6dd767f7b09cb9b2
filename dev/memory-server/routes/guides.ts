import type { Schemas } from '@/api/types';

import { defineRoute, type Route } from '../defineRoute';
import { throwError } from '../errors';
import { defineFixture } from '../fixtures';

type Guide = Schemas['GuideResponse'];

const SOURCE = {
  title: 'Sample authority',
  url: 'https://example.com/guide',
  year: 2026,
  isOfficial: true,
};

function createGuide(countryCode: string, name: string, overrides: Partial<Guide> = {}): Guide {
  const verified = { hasVerifiedFacts: true, sources: [SOURCE] };
  const unverified = { hasVerifiedFacts: false, sources: [], body: 'Nothing has been verified.' };
  return {
    countryCode,
    name,
    sea: 'mediterranean',
    aliases: [],
    sections: [
      { key: 'entry', title: 'Entry formalities', body: 'Sample entry rules.', ...verified },
      { key: 'permits', title: 'Cruising permits', ...unverified },
      { key: 'fees', title: 'Fees', body: 'Sample fees.', ...verified },
      { key: 'weather', title: 'Weather patterns', body: 'Sample weather.', ...verified },
      { key: 'emergency', title: 'Emergency numbers', body: 'Call on VHF 16.', ...verified },
    ],
    rescueNumbers: [],
    version: 1,
    updatedAt: '2027-01-10T12:00:00Z',
    updatedBy: null,
    ...overrides,
  };
}

export const guides = defineFixture<Guide>(() => [
  createGuide('GR', 'Greece'),
  createGuide('ES', 'Spain', {
    aliases: ['Mallorca'],
    rescueNumbers: [{ service: 'Sample rescue', phone: '900 202 202', sources: [SOURCE] }],
  }),
  createGuide('VC', 'St Vincent & the Grenadines', { sea: 'caribbean' }),
  createGuide('TR', 'Türkiye'),
]);

function getGuide(countryCode: string): Guide {
  return guides.find((guide) => guide.countryCode === countryCode) ?? throwError(404, 'not_found');
}

export const routes: Route[] = [
  defineRoute('get', '/guides', () => ({ items: guides })),
  defineRoute('get', '/guides/{country_code}', ({ params }) => getGuide(params.country_code)),
  defineRoute('put', '/guides/{country_code}', ({ params, body, requireMember }) => {
    const guide = getGuide(params.country_code);
    return Object.assign(guide, {
      sections: body.sections.map((section, index) => ({
        ...guide.sections[index],
        ...section,
        hasVerifiedFacts: section.body !== '',
      })),
      rescueNumbers: body.rescueNumbers,
      version: guide.version + 1,
      updatedAt: new Date().toISOString(),
      updatedBy: requireMember(),
    });
  }),
];
