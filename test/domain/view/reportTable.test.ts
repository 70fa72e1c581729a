import { computeDeploymentReport } from '@/domain/analysis/deploymentReport';
import { completeJob } from '@/domain/analysis/job';
import type { Unit } from '@/domain/board/types';
import { buildReportTable } from '@/domain/view/reportTable';
import { buildDocument, buildEnemy, buildUnit } from '@test/builders';

function buildSource(units: Unit[]) {
  return {
    units,
    report: completeJob(computeDeploymentReport(buildDocument({ units }), false)),
  };
}

describe('buildReportTable', () => {
  const plan = buildSource([buildUnit(), buildUnit({ id: 'scout', y: 6 }), buildEnemy()]);
  const match = buildSource([
    buildUnit({ id: 'first', destroyed: true }),
    buildUnit({ id: 'second', x: 24 }),
    buildEnemy(),
  ]);

  it('pairs units by badge, with no counts for a destroyed one', () => {
    expect(buildReportTable('A', [plan, match]).rows).toMatchObject([
      { badge: 'A1', counts: [{ targets: 0 }, null] },
      { badge: 'A2', counts: [{ targets: 0 }, { targets: 1 }] },
    ]);
  });

  it('has the totals of each source', () => {
    expect(buildReportTable('A', [plan, match]).totals).toMatchObject([{ threatsNow: 0 }, { threatsNow: 1 }]);
  });
});
