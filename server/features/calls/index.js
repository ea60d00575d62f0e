import { z } from 'zod';
import { CALL_RESULTS } from '../../../domain/lifecycle.js';
import { id, idParams, oneOf, optionalText } from '../../../domain/schemas/fields.js';
import { findRow } from '../../platform/database/rows.js';
import { unauthorized } from '../../platform/errors.js';
import { PUBLIC } from '../../platform/http/routes.js';
import { isSignedWith } from '../../platform/signatures.js';
import { placeCalls } from './placing.js';
import { callCleansingLeads, dropAbsorbedCalls } from './queue.js';
import { takeResult } from './results.js';

const routes = [
  {
    method: 'POST',
    url: '/providers/:id/results',
    access: PUBLIC,
    summary: "A provider reports a call's result, signed with the package's secret",
    params: idParams,
    body: z.object({ callId: id, result: oneOf(CALL_RESULTS), transcriptSummary: optionalText(5000) }),
    async write(tx, { params, rawBody, headers, body }) {
      const provider = await findRow(tx, 'packages', params.id);
      if (!provider || !isSignedWith(provider.secret, rawBody, headers))
        throw unauthorized('The signature is wrong or stale');
      return takeResult(tx, provider.id, body);
    },
  },
];

export default {
  name: 'calls',
  routes,
  jobs: [placeCalls],
  subscriptions: [
    [['lead.created', 'lead.reopened'], callCleansingLeads],
    [['lead.merged'], dropAbsorbedCalls],
  ],
};
