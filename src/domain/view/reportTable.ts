import type { DeploymentReport, SideReport, UnitReport } from '../analysis/deploymentReport';
import type { Side, Unit } from '../board/types';

export const REPORT_COLUMNS = ['targets', 'threatsNow', 'threatsAfterMove', 'objectives'] as const;
export type ReportColumn = (typeof REPORT_COLUMNS)[number];
export type ReportCounts = Record<ReportColumn | 'outsideZone', number>;

/** A report and all units of its position, destroyed ones included, which the badges count. */
export interface ReportSource {
  report: DeploymentReport;
  units: Unit[];
}

/** `totals` and `counts` have one entry per source. */
interface ReportTable {
  totals: ReportCounts[];
  rows: { unit: Unit; badge: string; counts: (ReportCounts | null)[] }[];
}

function countUnitReport(report: UnitReport): ReportCounts {
  return {
    targets: report.targetIds.length,
    threatsNow: report.threatNowIds.length,
    threatsAfterMove: report.threatAfterMoveIds.length,
    objectives: report.objectiveIds.length,
    outsideZone: Number(report.isOutsideZone),
  };
}

function countSideReport(report: SideReport): ReportCounts {
  return {
    targets: report.targetCount,
    threatsNow: report.threatenedNowCount,
    threatsAfterMove: report.threatenedAfterMoveCount,
    objectives: report.objectiveCount,
    outsideZone: report.outsideZoneCount,
  };
}

/** Puts the reports of `sources` side by side. Boards share no ids, so units are paired by badge. */
export function buildReportTable(side: Side, sources: ReportSource[]): ReportTable {
  const reportsBySource = sources.map(({ report, units }) =>
    units
      .filter((unit) => unit.side === side)
      .map((unit) => report.units.find((entry) => entry.unit.id === unit.id)),
  );
  const rowCount = Math.max(...reportsBySource.map((reports) => reports.length));

  const rows = Array.from({ length: rowCount }).flatMap((_, index) => {
    const reports = reportsBySource.map((sourceReports) => sourceReports[index]);
    const unit = reports.find(Boolean)?.unit;
    const counts = reports.map((report) => (report ? countUnitReport(report) : null));
    return unit ? [{ unit, badge: `${side}${index + 1}`, counts }] : [];
  });
  return { totals: sources.map(({ report }) => countSideReport(report.sides[side])), rows };
}
