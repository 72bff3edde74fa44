import type { Purchase } from '@city/contract';
import { defineTexts } from '@city/domain';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Badge, Column, Icon, Row, Text, Touchable } from '../../ui/index.ts';
import { useProductView } from './parts.ts';

export const lineTexts = defineTexts({
  en: { goesBack: 'Goes back to your card', done: 'Done' },
  ar: { goesBack: 'يُعاد إلى بطاقتك', done: 'تم' },
});

/** Several of one product have no one screen between them, so the payment's own shows the outcome. */
export const isBatch = ({ lines, item }: Purchase) =>
  lines.filter((line) => line.item.product === item.product).length > 1;

/** One of a payment's several lines, with its own price and fate. */
export function LineRow({ line }: { line: Purchase['lines'][number] }) {
  const t = useTexts(lineTexts);
  const { Summary, destination } = useProductView(line.item);
  const { deliveredId } = line;
  const content = (
    <Row>
      <Column gap={0} grow>
        <Summary item={line.item} />
        <Row
          wrap
          style={{ marginTop: -6, paddingBottom: 12, rowGap: 4, justifyContent: 'flex-end' }}
        >
          {line.refundReason && <Badge tone="warning" label={t.goesBack} />}
          <Text variant="strong">{useFormat().money(line.amountFils)}</Text>
        </Row>
      </Column>
      {deliveredId !== null && <Icon of={ChevronRight} size={20} directional />}
    </Row>
  );
  if (!deliveredId) return content;
  return <Touchable onPress={() => router.navigate(destination(deliveredId))}>{content}</Touchable>;
}
