import type { TagKey, Tags } from '../feature';

/** Matches when each key has one of the values listed between commas, or any value for `*`. */
export type TagPattern = Tags;

export function matcher(...patterns: TagPattern[]): (tags: Tags) => boolean {
  const alternatives = patterns.map((pattern) =>
    Object.entries(pattern).map(([key, list]) => ({ key: key as TagKey, values: list.split(',') })),
  );
  return (tags) =>
    alternatives.some((conditions) =>
      conditions.every(({ key, values }) => {
        const value = tags[key];
        return value !== undefined && (values[0] === '*' || values.includes(mainValue(value)));
      }),
    );
}

/** Mappers list several values with the main one first: `cuisine=tea;cake`. */
const mainValue = (value: string): string =>
  value.includes(';') ? value.slice(0, value.indexOf(';')).trim() : value;

/** An `osmium tags-filter` expression for the pattern's first key, so put the rarest first. */
export const osmiumFilter = (pattern: TagPattern): string => Object.entries(pattern)[0]!.join('=');
