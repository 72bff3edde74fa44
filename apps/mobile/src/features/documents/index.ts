import { DOCUMENT_KINDS, linkTo } from '@city/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Undo from 'lucide-react-native/icons/undo-2';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { defineFeature, running } from '../../define-feature.ts';
import { useDocumentsAhead } from './use-documents-ahead.ts';

export const documents = defineFeature({
  knownValues: [
    {
      'GET /v1/documents': { documents: { kind: DOCUMENT_KINDS } },
      'GET /v1/documents/:kind/:id': { kind: DOCUMENT_KINDS },
    },
  ],
  entrances: { documents: { icon: FileText, link: linkTo('/documents') } },
  offers: { documents: 'documents' },
  documents: {
    creditNote: {
      icon: Undo,
      heading: { en: 'Recent refunds', ar: 'أحدث المبالغ المستردة' },
      noneHint: {
        en: 'A credit note appears here each time money is returned to you.',
        ar: 'يظهر هنا إشعار دائن عن كل مبلغ يُعاد إليك.',
      },
    },
    receipt: {
      icon: ReceiptText,
      heading: { en: 'Recent receipts', ar: 'أحدث الإيصالات' },
      noneHint: {
        en: 'A receipt appears here each time you pay.',
        ar: 'يظهر هنا إيصال عن كل عملية دفع.',
      },
    },
  },
  background: running(useDocumentsAhead),
});
