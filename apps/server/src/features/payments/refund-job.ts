import { defineJob } from '../../platform/jobs/job.ts';

export const refundJob = defineJob<{ transactionId: string }>('refund');
