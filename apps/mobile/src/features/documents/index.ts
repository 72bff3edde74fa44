import { DOCUMENT_KINDS, linkTo } from '@city/domain';
import FileText from 'lucide-react-native/icons/file-text';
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
