import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/Common/AppText';
import { EmptyState } from '@/components/Common/EmptyState';
import { layout } from '@/components/Common/layoutStyles';
import { ProgressBar } from '@/components/Common/ProgressBar';
import { Sheet } from '@/components/Common/Sheet';
import { COLORS } from '@/constants/designTokens';
import { computeDeploymentReport, type DeploymentReport } from '@/domain/analysis/deploymentReport';
import type { AnalysisJob } from '@/domain/analysis/job';
import { SIDES, type Unit } from '@/domain/board/types';
import type { TimedPosition } from '@/domain/timeline/comparedPosition';
import { useAnalysis } from '@/hooks/useAnalysis';
import type { InspectedBoard } from '@/hooks/useInspectedBoard';
import { formatTurnStep } from '@/i18n/formatText';

import { SideReportCard } from './SideReportCard';

function createReportJob({ position, turnStep }: TimedPosition): AnalysisJob<DeploymentReport> {
  return computeDeploymentReport(position, turnStep.step === 0);
}

function BoardKey({ position, turnStep, color }: TimedPosition & { color: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[layout.card, layout.fill, { borderColor: color }]}>
      <AppText variant="control" color={color} numberOfLines={2}>
        {position.board.name}
      </AppText>
      <AppText variant="small">{formatTurnStep(turnStep, t)}</AppText>
    </View>
  );
}

interface Props {
  inspectedBoard: InspectedBoard;
  onShowUnit: (unit: Unit) => void;
  onClose: () => void;
}

export function ReportSheet({ inspectedBoard, onShowUnit, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { comparison, turnStep } = inspectedBoard;
  const { position } = inspectedBoard.scene;
  const report = useAnalysis(createReportJob, { position, turnStep });
  const comparedReport = useAnalysis(createReportJob, comparison);

  function renderContent(): ReactNode {
    const { result } = report;
    if (position.units.length === 0)
      return (
        <EmptyState
          icon="clipboard-text-outline"
          title={t('play.emptyTitle')}
          message={t('report.emptyMessage')}
        />
      );
    if (!result || (comparison && !comparedReport.result)) {
      return (
        <ProgressBar
          label={t('threat.computing')}
          progress={report.progress ?? comparedReport.progress ?? 0}
        />
      );
    }
    const compared = comparison &&
      comparedReport.result && { report: comparedReport.result, units: comparison.position.units };
    return (
      <>
        {SIDES.map((side) => (
          <SideReportCard
            key={side}
            side={side}
            current={{ report: result, units: position.units }}
            compared={compared}
            onShowUnit={onShowUnit}
          />
        ))}
        <AppText variant="caption">{t('report.explanation')}</AppText>
      </>
    );
  }

  return (
    <Sheet title={t('report.title')} subtitle={t('report.subtitle')} onClose={onClose}>
      {comparison && (
        <View style={layout.tileRow}>
          <BoardKey position={position} turnStep={turnStep} color={COLORS.text} />
          <BoardKey {...comparison} color={COLORS.primaryText} />
        </View>
      )}
      {renderContent()}
    </Sheet>
  );
}
