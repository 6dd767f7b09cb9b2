import { i18n } from '@/i18n';
import { formatRelativeTime } from '@/i18n/dates';
import { joinDetails } from '@/i18n/format';
import type { Media, WarningAnswers, WarningCategory } from '@/media/types';

export function formatWarningHeading(category: WarningCategory | null): string {
  return i18n.t(`media:warnings.headings.${category ?? 'other'}`);
}

/** "Hazard · seen 3 days ago" once a sailor has confirmed it, and "reported" before that. */
export function formatWarningTitle({ warningCategory, answers, createdAt }: Media): string {
  const age = answers?.lastStillThereAt
    ? i18n.t('media:warnings.seen', { age: formatRelativeTime(answers.lastStillThereAt) })
    : i18n.t('media:warnings.reported', { age: formatRelativeTime(createdAt) });
  return joinDetails([formatWarningHeading(warningCategory), age]);
}

/** Returns one line for each answer that sailors have given, the most recent first. */
export function formatAnswerLines(answers: WarningAnswers | null): string[] {
  if (!answers) return [];
  const summaries = [
    ['stillThereSummary', answers.stillThereCount, answers.lastStillThereAt],
    ['noLongerThereSummary', answers.noLongerThereCount, answers.lastNoLongerThereAt],
  ] as const;
  return summaries
    .flatMap(([key, count, time]) => (time ? [{ key, count, time: Date.parse(time) }] : []))
    .sort((first, second) => second.time - first.time)
    .map(({ key, count, time }) =>
      i18n.t(`media:warnings.${key}`, { count, age: formatRelativeTime(time) }),
    );
}
