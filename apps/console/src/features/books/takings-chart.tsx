import { useFormat, useLocale } from '@city/client';
import { TRANSACTION_KIND_NAMES, TRANSACTION_KINDS, type TransactionKind } from '@city/domain';
import { BarChart } from '@mantine/charts';
import '@mantine/charts/styles.css';

const COLORS: Record<TransactionKind, string> = {
  parking: 'var(--primary)',
  permit: 'var(--sign)',
  fine: 'red.7',
  licence: 'grape.5',
  registration: 'violet.7',
  test: 'gray.6',
  recharge: 'teal.7',
  toll: 'lime.6',
};

export default function TakingsChart({ days }: { days: Record<string, unknown>[] }) {
  const locale = useLocale();
  const { money } = useFormat();
  const series = TRANSACTION_KINDS.map((kind) => ({
    name: kind,
    label: TRANSACTION_KIND_NAMES[kind][locale],
    color: COLORS[kind],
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
