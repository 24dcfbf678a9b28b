import ChartBarBig from 'lucide-react-native/icons/chart-bar-big';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../common/Card';
import { IconButton } from '../../common/IconButton';
import { SectionHeader } from '../../common/SectionHeader';
import { COLOR_FAMILY_HEXES } from '../chartColors';
import { BarChart } from './BarChart';
import { DonutChart } from './DonutChart';

const CHART_TYPES = {
  bar: { Chart: BarChart, icon: ChartBarBig, nextType: 'donut' },
  donut: { Chart: DonutChart, icon: ChartPie, nextType: 'bar' },
};

function createEntry(dimension, { key, count }, t) {
  if (key === null) {
    return { label: t('statistics.unknown'), count };
  }
  return {
    label: dimension === 'maker' ? key : t(`paint.${dimension}.${key}`),
    hex: dimension === 'colorFamily' ? COLOR_FAMILY_HEXES[key] : undefined,
    count,
  };
}

/** Charts `counts` (`[{key, count}]`) of the dimension 'maker', 'category' or 'colorFamily'. */
export function Breakdown({ dimension, counts, initialChartType }) {
  const { t } = useTranslation();
  const [chartType, setChartType] = useState(initialChartType);
  const { Chart, nextType } = CHART_TYPES[chartType];
  const title = t(`statistics.dimension.${dimension}`);

  return (
    <View>
      <View style={styles.header}>
        <SectionHeader title={title} style={styles.title} />
        <IconButton
          icon={CHART_TYPES[nextType].icon}
          label={t(`statistics.showAs.${nextType}`, { title })}
          variant="plain"
          onPress={() => setChartType(nextType)}
        />
      </View>
      <Card isPadded>
        <Chart
          entries={counts.map(keyCount => createEntry(dimension, keyCount, t))}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
