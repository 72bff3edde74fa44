import { linkTo, zoneSignFileName } from '@city/domain';
import type { Context } from '../../platform/context.ts';
import { download } from '../../platform/http/raw-replies.ts';
import { renderSign } from '../documents/index.ts';
import { readZone } from './read-zones.ts';

const WORDS = {
  title: { en: 'Paid parking', ar: 'مواقف مدفوعة' },
  action: { en: 'Scan to pay', ar: 'امسح الرمز للدفع' },
  note: {
    en: 'Or type the code in the City Transport app, which shows today’s prices and hours.',
    ar: 'أو اكتب رمز المنطقة في تطبيق مواصلات المدينة، وفيه أسعار اليوم وساعات الدفع.',
  },
};

/** It names no price, so that it outlasts a change of tariff. */
export async function printSign({ db, clock, settings }: Context, typedCode: string) {
  const { id, name } = await readZone(db, typedCode, clock.now());
  const link =
    (settings.WEB_APP_URL ?? settings.PUBLIC_URL) + linkTo('/parking/start', { zone: id });
  return download({
    name: zoneSignFileName(id),
    contentType: 'application/pdf',
    bytes: await renderSign({ ...WORDS, code: id, name, link }),
  });
}
