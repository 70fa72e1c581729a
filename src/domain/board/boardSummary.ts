import * as z from 'zod';

import { boardSchema, matchMetaSchema } from './entitySchemas';
import type { BoardDocument } from './types';
import { getTurnCount } from '../timeline/turnStep';

/** A Library row: what lists show and search without loading the document. */
export const boardSummarySchema = boardSchema
  .pick({
    id: true,
    name: true,
    missionName: true,
    widthIn: true,
    heightIn: true,
    updatedAt: true,
    kind: true,
  })
  .extend({ turnCount: z.number(), match: matchMetaSchema.omit({ notes: true }).nullable() });

export type BoardSummary = z.infer<typeof boardSummarySchema>;

export function summarizeDocument(document: BoardDocument): BoardSummary {
  const { id, name, missionName, widthIn, heightIn, updatedAt, kind } = document.board;
  const { meta } = document;
  const match = meta && { opponentLabel: meta.opponentLabel, playedOn: meta.playedOn, result: meta.result };
  return {
    id,
    name,
    missionName,
    widthIn,
    heightIn,
    updatedAt,
    kind,
    turnCount: getTurnCount(document),
    match,
  };
}

function normalizeSearchText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** Returns the summaries whose name, mission or opponent hold every word of `query`, in any case or width. */
export function searchSummaries(summaries: BoardSummary[], query: string): BoardSummary[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return summaries;
  return summaries.filter(({ name, missionName, match }) => {
    const text = normalizeSearchText([name, missionName, match?.opponentLabel].join('\n'));
    return words.every((word) => text.includes(word));
  });
}

/** Returns the match logs among `summaries`, most recently played first. */
export function listMatchLogs(summaries: BoardSummary[]): BoardSummary[] {
  const getPlayedTime = (summary: BoardSummary): number => Date.parse(summary.match?.playedOn ?? '');
  return summaries
    .filter((summary) => summary.match)
    .sort((first, second) => getPlayedTime(second) - getPlayedTime(first));
}
