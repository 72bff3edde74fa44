import { useFormat, useLocale } from '@city/client';
import { TRANSACTION_KIND_NAMES, TRANSACTION_KINDS } from '@city/domain';
import { BarChart } from '@mantine/charts';
import '@mantine/charts/styles.css';

const COLORS = ['var(--primary)', 'var(--sign)', 'teal.7', 'grape.5', 'blue.5', 'gray.6'];

export default function TakingsChart({ days }: { days: Record<string, unknown>[] }) {
  const locale = useLocale();
  const { money } = useFormat();
  const series = TRANSACTION_KINDS.map((kind, index) => ({
    name: kind,
    label: TRANSACTION_KIND_NAMES[kind][locale],
    color: COLORS[index % COLORS.length],
  }));

  return (
    <BarChart
      h="100%"
      type="stacked"
      data={days}
      dataKey="day"
      series={series}
      valueFormatter={money}
      yAxisProps={{
        tickFormatter: (fils: number) => (fils / 100).toLocaleString('en', { notation: 'compact' }),
        width: 40,
      }}
      xAxisProps={{ minTickGap: 48, direction: locale === 'ar' ? 'rtl' : 'ltr' }}
      textColor="var(--muted)"
      accessibilityLayer={false}
      withLegend
    />
  );
}
