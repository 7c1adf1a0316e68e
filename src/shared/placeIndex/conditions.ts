import { buildFacetTerm, FACET_FIELDS } from './schema';
import type { operations } from '../api/schema.generated';
import type { SqlValue } from '../database/database.service';

export type IndexQuery = NonNullable<operations['listPlaces']['parameters']['query']>;

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

const RANGE_CONDITIONS = [
  ['minLengthM', 'length_m >= ?'],
  ['maxLengthM', 'length_m <= ?'],
  ['minGainM', 'gain_m >= ?'],
  ['maxGainM', 'gain_m <= ?'],
  ['maxPriceUsd', 'price_usd <= ?'],
] as const;

/** Lowercase alphanumeric tokens without accents or apostrophes, as the server indexes them. */
function tokenizeQuery(text = ''): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]|['‘’ʻ]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Returns, for each filtered facet, the terms of which an entry must have one. */
function listFacetAlternatives(query: IndexQuery): string[][] {
  return FACET_FIELDS.map((field) =>
    [query[field] ?? []].flat().map((value) => buildFacetTerm(field, value)),
  ).filter((terms) => terms.length > 0);
}

export function buildRangeConditions(query: IndexQuery): SqlCondition[] {
  return RANGE_CONDITIONS.flatMap(([name, sql]) =>
    query[name] === undefined ? [] : [{ sql, parameters: [query[name]] }],
  );
}

/** Text and facet conditions that test each row, for queries that read few rows. */
export function buildScanConditions(query: IndexQuery): SqlCondition[] {
  return [
    ...listFacetAlternatives(query).map((terms) => ({
      sql: terms.map(() => 'instr(facets, ?)').join(' OR '),
      parameters: terms,
    })),
    ...tokenizeQuery(query.q).map((token) => ({
      sql: 'instr(words, ?)',
      parameters: [` ${token}`],
    })),
  ];
}

/** The same conditions for the whole table, through FTS5 unless a range index is narrower. */
export function buildIndexedConditions(query: IndexQuery): SqlCondition[] {
  const wordClauses = tokenizeQuery(query.q).map((token) => `words:"${token}"*`);
  const facetClauses = listFacetAlternatives(query).map(
    (terms) => `facets:(${terms.join(' OR ')})`,
  );
  const isOnlyKindFiltered = wordClauses.length === 0 && facetClauses.length <= 1;
  const clauses = [...wordClauses, ...facetClauses];
  if (clauses.length === 0 || (isOnlyKindFiltered && buildRangeConditions(query).length > 0))
    return buildScanConditions(query);
  return [
    { sql: 'row_id IN (SELECT rowid FROM entry_terms(?))', parameters: [clauses.join(' AND ')] },
  ];
}

export function joinConditions(conditions: SqlCondition[]): SqlCondition {
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(' AND ') || 'TRUE',
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}
