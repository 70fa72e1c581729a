import { listMatchLogs, searchSummaries, summarizeDocument } from '@/domain/board/boardSummary';
import { buildDocument, buildMatchMeta } from '@test/builders';

const SUMMARIES = [
  buildDocument({ id: 'plan', name: 'Left flank', missionName: 'ドック' }),
  buildDocument({
    id: 'older',
    name: 'Semi',
    meta: buildMatchMeta({ opponentLabel: 'Mika', playedOn: '2026-12-31' }),
  }),
  buildDocument({ id: 'newer', name: 'Final', meta: buildMatchMeta({ opponentLabel: 'Mika' }) }),
].map(summarizeDocument);

describe('searchSummaries', () => {
  it.each([
    ['ＦＬＡＮＫ', ['plan']],
    ['ﾄﾞｯｸ', ['plan']],
    ['mika', ['older', 'newer']],
    ['mika　final', ['newer']],
    ['null', []],
    [' ', ['plan', 'older', 'newer']],
  ])('for %p finds %j', (query, expectedIds) => {
    expect(searchSummaries(SUMMARIES, query).map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('listMatchLogs', () => {
  it('lists only match logs, most recently played first', () => {
    expect(listMatchLogs(SUMMARIES).map(({ id }) => id)).toEqual(['newer', 'older']);
  });
});
