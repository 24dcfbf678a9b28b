import { useSelector } from 'react-redux';
import { useStatistics } from '../../../hooks/useStatistics';
import { selectIsPremium } from '../../../redux/purchaseSlice';
import { exceedsFreeLimit } from '../../../utils/records/limits';
import { SegmentScrollView } from '../SegmentScrollView';
import { Breakdown } from './Breakdown';
import { LockedBreakdowns } from './LockedBreakdowns';
import { StatisticsEmptyState } from './StatisticsEmptyState';
import { Totals } from './Totals';

function Breakdowns({ breakdowns }) {
  const isPremium = useSelector(selectIsPremium);
  const isUnlocked = !exceedsFreeLimit(
    'statistics',
    Object.keys(breakdowns).length,
    isPremium,
  );

  return (
    <>
      {isUnlocked && (
        <Breakdown
          dimension="colorFamily"
          counts={breakdowns.colorFamily}
          initialChartType="donut"
        />
      )}
      <Breakdown
        dimension="maker"
        counts={breakdowns.maker}
        initialChartType="bar"
      />
      {isUnlocked ? (
        <Breakdown
          dimension="category"
          counts={breakdowns.category}
          initialChartType="donut"
        />
      ) : (
        <LockedBreakdowns />
      )}
    </>
  );
}

export function Statistics() {
  const { breakdowns, ...totals } = useStatistics();

  return (
    <SegmentScrollView>
      <Totals {...totals} />
      {totals.paintCount > 0 ? (
        <Breakdowns breakdowns={breakdowns} />
      ) : (
        <StatisticsEmptyState />
      )}
    </SegmentScrollView>
  );
}
